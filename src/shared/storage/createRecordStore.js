import * as v from "valibot";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { recordStorage, versionAfter } from "./recordStorage";

const keyOf = (name) => `record:${name}`;

/**
 * A zustand store kept under its own key. `fields` maps each name to `[schema, default]`, and a
 * damaged field costs only itself. Nothing is read until `loadRecords`.
 *
 * `migrations[n]` turns version n + 1 into the next. A record that was once part of another names
 * it as `formerly`, and starts from that one until it is first saved.
 */
export function createRecordStore(name, fields, { migrations = [], formerly } = {}) {
  const schema = v.object(
    Object.fromEntries(
      Object.entries(fields).map(([field, [rule, fallback]]) => [
        field,
        v.fallback(rule, fallback),
      ]),
    ),
  );
  return create(
    persist(() => v.parse(schema, {}), {
      name: keyOf(name),
      version: versionAfter(migrations),
      storage: recordStorage({ migrations, formerKey: formerly && keyOf(formerly) }),
      skipHydration: true,
      merge: (saved, defaults) => v.parse(v.fallback(schema, defaults), saved),
    }),
  );
}

/** For a record whose fields stood in format 1's `record:settings`, which is read but never written. */
export const movedFromSettings = (convert = (settings) => settings) => ({
  formerly: "settings",
  migrations: [convert],
});

const loads = new WeakMap();

/** Resolves to whether every record could be read. One that could not is tried again next time. */
export async function loadRecords(stores) {
  await Promise.all(
    stores.map(async (store) => {
      if (!loads.has(store)) loads.set(store, store.persist.rehydrate());
      await loads.get(store);
      if (!store.persist.hasHydrated()) loads.delete(store);
    }),
  );
  return stores.every((store) => store.persist.hasHydrated());
}
