import { ApiError } from "../errors.js";
import { release } from "../sources/release.js";
import { parseFeed } from "./parseFeed.js";

/** Returns refusals as data, since an error loses its class and code between threads. */
export function parseTask(task) {
  try {
    return { feed: parseFeed(task) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refused: [error.details.cause, error.message] };
  } finally {
    release(task.bytes.buffer);
  }
}
