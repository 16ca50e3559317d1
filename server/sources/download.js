import { create as createClient } from "axios";
import { ApiError, PauseRequestedError } from "../errors.js";
import { release } from "./release.js";
import { MEGABYTE } from "./units.js";

export const PRODUCT = "DailyBriefing/1.0";
const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;

const client = createClient({
  responseType: "stream",
  validateStatus: null,
  // A proxy would connect on our behalf, past the check for private addresses.
  proxy: false,
  headers: { "User-Agent": PRODUCT },
});

const failed = (message) => new ApiError("source_failed", message);
export const timedOut = (name) =>
  new ApiError("source_timed_out", `${name} did not answer in time.`);

function statusFailure(name, { status, headers: { "retry-after": retryAfter } }) {
  const message = `${name} answered with status ${status}.`;
  // A 429 asks for a pause even when it names none.
  const wantsPause = status === TOO_MANY_REQUESTS || retryAfter;
  return wantsPause ? new PauseRequestedError(message, retryAfter) : failed(message);
}

// Only the code of a network error is passed on: its message names the address.
function asApiError(error, { name, explain }, signal) {
  if (signal.aborted) return timedOut(name);
  for (let cause = error; cause; cause = cause.cause) {
    if (cause instanceof ApiError) return cause;
  }
  return (
    explain({ errorCode: error.code }) ??
    failed(`${name} could not be read (${error.code ?? error.name}).`)
  );
}

async function readBody(response, body, { name, maxBytes, tooLarge = failed, makeRoom }) {
  async function allow(size) {
    if (size > maxBytes) throw tooLarge(`${name} sent more than ${maxBytes / MEGABYTE} MB.`);
    await makeRoom?.(size);
  }
  await allow(Number(response.headers["content-length"] ?? 0));
  // The stream is already decompressed, so a gzip bomb stops at the same limit.
  for await (const chunk of response.data) {
    const size = body.byteLength;
    await allow(size + chunk.length);
    body.resize(size + chunk.length);
    new Uint8Array(body).set(chunk, size);
  }
}

async function receive(url, body, source, signal) {
  let response;
  try {
    response = await client.get(url, { ...source.request, signal });
    const { status, headers, request } = response;
    const isUnchanged = status === NOT_MODIFIED && source.isConditional;
    if (status >= 300 && !isUnchanged) {
      throw source.explain({ status }) ?? statusFailure(source.name, response);
    }
    await readBody(response, body, source);
    return { isUnchanged, headers, finalUrl: request.res.responseUrl ?? url };
  } catch (error) {
    response?.request.destroy();
    throw asApiError(error, source, signal);
  }
}

/**
 * One bounded GET, whose every failure is an ApiError. `source` is `{name, maxBytes, request}`,
 * where `request` holds axios options, with `explain` and `tooLarge` to word particular failures.
 * The download waits for `source.makeRoom(size)` as it grows. Its `bytes` last until `digest` ends.
 */
export async function download(url, source, signal, digest) {
  const body = new ArrayBuffer(0, { maxByteLength: source.maxBytes });
  try {
    const answer = await receive(url, body, source, signal);
    return await digest({ ...answer, bytes: new Uint8Array(body, 0, body.byteLength) });
  } finally {
    release(body);
  }
}

function adviceOn(status) {
  if (status === 401 || status === 403) return "Check the key, and the host that it is for.";
  if (status === 404 || status < 400) return "Check its address.";
  return undefined;
}

/** For the operator's sources. They get no redirects, which could carry a key to another host. */
export async function downloadJson(url, { name, maxBytes, headers }, signal) {
  const request = { maxRedirects: 0, headers: { Accept: "application/json", ...headers } };
  const explain = ({ status }) =>
    adviceOn(status) && failed(`${name} answered with status ${status}. ${adviceOn(status)}`);
  const decode = ({ bytes }) => new TextDecoder().decode(bytes);
  const text = await download(url, { name, maxBytes, request, explain }, signal, decode);
  try {
    return JSON.parse(text);
  } catch {
    const isPage = text.trimStart().startsWith("<");
    throw failed(`${name} sent ${isPage ? "HTML, not JSON. Check its address" : "invalid JSON"}.`);
  }
}
