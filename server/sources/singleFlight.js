/** Gives `(key, work) => promise`, where callers with one key share the work that is under way. */
export function createSingleFlight() {
  const pending = new Map();
  return (key, work) => {
    if (!pending.has(key))
      pending.set(
        key,
        work().finally(() => pending.delete(key)),
      );
    return pending.get(key);
  };
}
