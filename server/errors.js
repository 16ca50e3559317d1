const STATUS_BY_CODE = {
  bad_query: 400,
  not_found: 404,
  not_a_feed: 422,
  address_refused: 422,
  feed_over_limit: 422,
  feed_unavailable: 422,
  too_many_requests: 429,
  internal_error: 500,
  source_failed: 502,
  not_configured: 503,
  source_timed_out: 504,
};

/** A failure whose message is safe to send and to log: it quotes no request, answer or key. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}

/** A source as a whole is down or overloaded, whatever it was asked for. */
export class SourceDownError extends ApiError {
  constructor(code, message, retryAfterMs) {
    super(code, message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** A mistake in the environment or the config file, worded for the operator. */
export class SetupError extends Error {}

/** An unexpected error for the log: where it happened, without a message that may quote a request. */
export function whereItFailed(error) {
  const frames = String(error.stack)
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return [`Unexpected ${error.name}`, ...frames].join("\n");
}
