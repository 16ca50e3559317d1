import { once } from "node:events";

/** Runs `work(signal)` and aborts it after `ms`. Unlike AbortSignal.timeout, it frees its timer. */
export async function withDeadline(ms, work) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ms);
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

/** What `promise` gives within `ms`, or else undefined. The work behind it goes on. */
export const settledWithin = (ms, promise) =>
  withDeadline(ms, (signal) => Promise.race([promise, once(signal, "abort").then(() => {})]));
