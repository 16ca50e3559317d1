import { bulkhead } from "cockatiel";
import { NotAskedError } from "../errors.js";

/**
 * Lets `limit` tasks in and `waiting` more wait. It gives `enter(signal)`, which resolves to the
 * function that leaves again, and is refused when the queue is full or the signal ends the wait.
 */
export function createQueue({ limit, waiting, busyMessage }) {
  const policy = bulkhead(limit, waiting);
  return (signal) =>
    new Promise((admit, reject) => {
      const refuse = () => reject(new NotAskedError(busyMessage));
      if (signal.aborted) return refuse();
      signal.addEventListener("abort", refuse);
      // The bulkhead is not given the signal: it stalls on a task that was cancelled in its queue.
      policy
        .execute(() => {
          signal.removeEventListener("abort", refuse);
          return signal.aborted ? undefined : new Promise((leave) => admit(leave));
        })
        .catch(refuse);
    });
}

/** The same as `enter(client, signal)`, where one client holds at most `limitEach` places. */
export function createFairQueue({ limitEach, ...options }) {
  const enterShared = createQueue(options);
  const clients = new Map();

  return async function enter(client, signal) {
    const own = clients.get(client) ?? {
      enter: createQueue({ ...options, limit: limitEach }),
      tasks: 0,
    };
    clients.set(client, own);
    own.tasks += 1;
    const exits = [];
    function leave() {
      for (const exit of exits) exit();
      own.tasks -= 1;
      if (own.tasks === 0) clients.delete(client);
    }
    try {
      exits.push(await own.enter(signal));
      exits.push(await enterShared(signal));
      return leave;
    } catch (error) {
      leave();
      throw error;
    }
  };
}
