import { setImmediate as nextTurn } from "node:timers/promises";
import {
  circuitBreaker,
  CircuitState,
  CountBreaker,
  ExponentialBackoff,
  handleAll,
  isBrokenCircuitError,
  noJitterGenerator,
} from "cockatiel";
import { SECOND } from "../../contract/time.js";
import { NotAskedError } from "../errors.js";
import { withDeadline } from "./deadline.js";
import { FIRST_PAUSE_MS, LONGEST_PAUSE_MS, requestedPauseMs } from "./pauses.js";
import { createQueue } from "./queue.js";

const MAX_WAITING = 256;
const MAX_WAIT_MS = 1.5 * SECOND;

const createBreaker = () =>
  circuitBreaker(handleAll, {
    breaker: new CountBreaker({ threshold: 0.8, size: 20, minimumNumberOfCalls: 8 }),
    halfOpenAfter: new ExponentialBackoff({
      initialDelay: FIRST_PAUSE_MS,
      maxDelay: LONGEST_PAUSE_MS,
      generator: noJitterGenerator,
    }),
  });

/**
 * Protects one source that answers for many keys: `limit` calls at a time, none while it has asked
 * for a pause, and only a rare probe while nearly all calls fail.
 */
export function createSourceGuard({ limit, now }) {
  const busyMessage = `The source is busy: ${limit} calls are under way, and more are waiting.`;
  const enter = createQueue({ limit, waiting: MAX_WAITING, busyMessage });
  const breaker = createBreaker();
  let pause = { until: -Infinity };
  let lastTurn = Promise.resolve();

  const circuitIsOpen = () => new NotAskedError(breaker.lastFailure.error.message);

  function refuseIfResting() {
    if (now() < pause.until) throw new NotAskedError(pause.message);
    // The breaker would have every reader wait for its probe, which may hang.
    if (breaker.state === CircuitState.HalfOpen) throw circuitIsOpen();
  }

  function heedPause(error) {
    const pauseMs = requestedPauseMs(error, now());
    const until = now() + pauseMs;
    if (pauseMs > 0 && until > pause.until) pause = { until, message: error.message };
  }

  /** `isRetry` marks a key that failed last time. Failing again, it says nothing of the others. */
  return async function guarded(call, { isRetry }) {
    refuseIfResting();
    const leave = await withDeadline(MAX_WAIT_MS, enter);
    try {
      // One call for each turn of the event loop. When the processor is the limit, the queue then
      // fills and refuses, and readers whose answer is ready are still served between calls.
      await (lastTurn = lastTurn.then(() => nextTurn()));
      refuseIfResting();
      const isCounted = !isRetry || breaker.state !== CircuitState.Closed;
      return await (isCounted ? breaker.execute(call) : call());
    } catch (error) {
      heedPause(error);
      throw isBrokenCircuitError(error) ? circuitIsOpen() : error;
    } finally {
      leave();
    }
  };
}
