import { create as createClient } from "axios";
import { SECOND } from "../../contract/time.js";
import { ApiError, SourceDownError } from "../errors.js";
import { MEGABYTE } from "./units.js";

const client = createClient({
  responseType: "stream",
  validateStatus: null,
  // A proxy would connect on our behalf, past the check for private addresses.
  proxy: false,
  headers: { "User-Agent": "DailyBriefing/1.0" },
});

export const timedOut = (name) =>
  new SourceDownError("source_timed_out", `${name} did not answer in time.`);

function statusFailure(name, { status, headers }) {
  const message = `${name} answered with status ${status}.`;
  if (status < 500 && status !== 429) return new ApiError("source_failed", message);
  const requestedMs = Number(headers["retry-after"]) * SECOND;
  // A 429 asks for a pause even when it names none.
  const retryAfterMs = requestedMs > 0 ? requestedMs : status === 429 ? 0 : undefined;
  return new SourceDownError("source_failed", message, retryAfterMs);
}

// Only the code of a network error is passed on: its message names the address.
function asApiError(error, { name, explain }, signal) {
  if (signal.aborted) return timedOut(name);
  for (let cause = error; cause; cause = cause.cause) {
    if (cause instanceof ApiError) return cause;
  }
  return (
    explain?.({ errorCode: error.code }) ??
    new SourceDownError("source_failed", `${name} could not be read (${error.code ?? error.name}).`)
  );
}

async function readBody(response, source, onBytes) {
  const tooLarge = () =>
    new ApiError(
      source.overLimitCode ?? "source_failed",
      `${source.name} sent more than ${source.maxBytes / MEGABYTE} MB.`,
    );
  if (Number(response.headers["content-length"]) > source.maxBytes) throw tooLarge();
  const chunks = [];
  let size = 0;
  // The stream is already decompressed, so a gzip bomb stops at the same limit.
  for await (const chunk of response.data) {
    size += chunk.length;
    if (size > source.maxBytes) throw tooLarge();
    onBytes?.(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
}

/**
 * One bounded GET, whose every failure is an ApiError. `source` is `{name, maxBytes, request}`,
 * where `request` holds axios options; its optional `explain` words particular failures.
 */
export async function download(url, source, signal, onBytes) {
  let response;
  try {
    response = await client.get(url, { ...source.request, signal });
    if (response.status >= 300) {
      throw source.explain?.({ status: response.status }) ?? statusFailure(source.name, response);
    }
    return {
      bytes: await readBody(response, source, onBytes),
      contentType: response.headers["content-type"] ?? "",
      finalUrl: response.request.res.responseUrl ?? url,
    };
  } catch (error) {
    response?.request.destroy();
    throw asApiError(error, source, signal);
  }
}

/** For the operator's sources. They get no redirects, which could carry a key to another host. */
export async function downloadJson(url, { name, maxBytes, headers }, signal) {
  const request = { maxRedirects: 0, headers: { Accept: "application/json", ...headers } };
  const { bytes } = await download(url, { name, maxBytes, request }, signal);
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new ApiError("source_failed", `${name} sent invalid JSON.`);
  }
}
