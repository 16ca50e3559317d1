import { MAX_CUSTOM_FEEDS, MAX_URL_LENGTH } from "../../../../contract/limits";

/** The causes that the backend may name and the app has words for. */
export const CAUSES = [
  "access_refused",
  "gone",
  "address_refused",
  "too_large",
  "too_many_redirects",
  "undeclared_encoding",
  "unsupported_encoding",
  "too_many_requests",
];

const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

export const isOffline = ({ response, code }) => !response && !TIMEOUT_CODES.includes(code);

/** A failed request for a feed as `{problem, cause}`. */
export function fetchProblem(error) {
  if (isOffline(error)) return { problem: "offline", cause: null };
  const { status, data } = error.response ?? {};
  const named = data?.cause ?? data?.code;
  return {
    problem: status >= 400 && status < 500 && status !== 429 ? "notFeed" : "noResponse",
    cause: CAUSES.includes(named) ? named : null,
  };
}

/** The message, and on a second line its cause where one is known. */
export function describeProblem({ problem, cause }, { t, number }) {
  const limits = { feeds: MAX_CUSTOM_FEEDS, length: number(MAX_URL_LENGTH) };
  const message = t(`feeds.problem.${problem}`, limits);
  return cause ? `${message}\n${t(`feeds.cause.${cause}`)}` : message;
}
