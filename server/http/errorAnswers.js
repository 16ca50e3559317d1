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

const STATUS_BY_PARSER_ERROR = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** Answers a request that Node could not read, and that so never became one. */
export function refuseUnreadableRequest(error, socket) {
  const { statusCode, ...answer } = describe({
    statusCode: STATUS_BY_PARSER_ERROR[error.code] ?? 400,
  });
  const headers = Object.entries({ ...API_HEADERS, connection: "close" });
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    ...headers.map((header) => header.join(": ")),
  ];
  if (socket.writable) socket.write(`${head.join("\r\n")}\r\n\r\n${JSON.stringify(answer)}`);
  socket.destroy();
}
