const STATUS_BY_CODE = {
  bad_query: 400,
  not_found: 404,
  not_a_feed: 422,
  not_a_picture: 422,
  address_refused: 422,
  feed_over_limit: 422,
  feed_unavailable: 422,
  too_many_requests: 429,
  internal_error: 500,
  source_failed: 502,
  not_configured: 503,
  source_timed_out: 504,
};

/**
 * A failure whose message is safe to send and to log: it quotes no request, answer or key.
 * `details` are further fields of the answer.
 */
export class ApiError extends Error {
  constructor(code, message, details) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.details = details;
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(message, seconds) {
    super("too_many_requests", `${message} Try again in ${seconds} s.`);
    this.headers = { "retry-after": seconds };
  }
}

/** A source has asked to be left alone, whatever it was asked for. */
export class PauseRequestedError extends ApiError {
  /** `retryAfter` is the header as it came, if there was one. */
  constructor(message, retryAfter) {
    super("source_failed", message);
    this.retryAfter = retryAfter;
  }
}

/** The backend chose not to ask a source, so this says nothing about what was wanted from it. */
export class NotAskedError extends ApiError {
  constructor(message) {
    super("source_failed", message);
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
