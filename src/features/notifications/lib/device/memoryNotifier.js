/**
 * The Notifier interface, kept in memory. A `delivery` says when (see planning/slots.js), a `text`
 * is `{title, body}`, and an entry is the two merged. Nothing fires until `fire` is called.
 */
export function createMemoryNotifier({ permission = "granted" } = {}) {
  const scheduled = new Map();
  const tray = new Map();
  const tapListeners = new Set();

  return {
    /** Whether an entry can be listed as pending though it will never fire. */
    mayLoseAlarms: false,

    /** Whether an entry that is not pinned keeps its wall time in another zone. */
    followsZone: false,

    /** Replaces the entry with the same id. */
    async schedule(delivery, text) {
      scheduled.set(delivery.id, { ...delivery, ...text });
    },

    /** Delivers at once. */
    async show(delivery, text) {
      tray.set(delivery.id, { ...delivery, ...text });
    },

    /** One entry, or without an id all of them. */
    async cancel(id) {
      if (id === undefined) scheduled.clear();
      else scheduled.delete(id);
    },

    /** "granted", "denied", "undetermined" or "unsupported". Prompts only with `{ask: true}`. */
    permission: async () => permission,

    pending: async () => [...scheduled.values()],

    shown: async () => [...tray.values()],

    async dismiss(id) {
      tray.delete(id);
    },

    /** When the system's own clock next reads `wall`, or null if it has no view of its own. */
    nextInstantOf: async () => null,

    /** The listener is given the entry. */
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    // The rest is what a phone's system would do.

    /** Delivers, and returns, the entries that are due at `now`. */
    fire(now) {
      const due = [...scheduled.values()].filter((entry) => entry.at <= now);
      for (const entry of due) {
        scheduled.delete(entry.id);
        tray.set(entry.id, entry);
      }
      return due;
    },

    nextDueAt: () => Math.min(...[...scheduled.values()].map((entry) => entry.at)),

    tap: (entry) => tapListeners.forEach((listener) => listener(entry)),
  };
}
