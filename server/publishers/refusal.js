import { ApiError } from "../errors.js";

const CODE_BY_CAUSE = {
  access_refused: "feed_unavailable",
  gone: "feed_unavailable",
  address_refused: "address_refused",
  too_large: "feed_over_limit",
  too_many_redirects: "feed_over_limit",
  undeclared_encoding: "not_a_feed",
  unsupported_encoding: "not_a_feed",
  not_a_feed: "not_a_feed",
  not_a_picture: "not_a_picture",
};

/** A 422: asking for this address again will not help. The app words its `cause` for the reader. */
export const refusal = (cause, message) => new ApiError(CODE_BY_CAUSE[cause], message, { cause });
