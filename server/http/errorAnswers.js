import { STATUS_CODES } from "node:http";
import { ApiError, whereItFailed } from "../errors.js";
import { API_HEADERS } from "./answerCache.js";

export const notFound = () => new ApiError("not_found", "There is nothing at this address.");

// Other libraries' messages may quote the request, so none is passed on.
function describe(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 404) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const message = `The request was refused: ${STATUS_CODES[error.statusCode]}.`;
    return { statusCode: error.statusCode, code: "bad_request", message };
  }
  return new ApiError("internal_error", "The server failed. Its log says where.");
}

export const createErrorHandler = (log) => (error, request, reply) => {
  const { statusCode, code, message, details, headers } = describe(error);
  if (statusCode === 500) log(whereItFailed(error));
  reply
    .code(statusCode)
    .headers({ ...API_HEADERS, ...headers, "cache-control": "no-store" })
    .send({ code, message, ...details });
};
