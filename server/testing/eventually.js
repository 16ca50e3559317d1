import { setTimeout as sleep } from "node:timers/promises";

const ATTEMPTS = 400;

/** Repeats `check` until it stops throwing, and throws its last error if it never does. */
export async function eventually(check) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await check();
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      await sleep(50);
    }
  }
}
