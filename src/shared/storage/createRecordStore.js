import * as v from "valibot";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { RECORD_FORMAT, recordStorage } from "./recordStorage";

/** A list that keeps its good entries when others are damaged. */
export const salvagedList = (entry) =>
  v.pipe(
    v.array(v.fallback(entry, null)),
    v.transform((entries) => entries.filter((value) => value !== null)),
  );

/**
 * A zustand store kept under its own key. `fields` maps each name to `[schema, default]`, and a
 * damaged field costs only itself. Nothing is read until `loadRecords`.
 */
export function createRecordStore(name, fields) {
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
      name: `record:${name}`,
      version: RECORD_FORMAT,
      storage: recordStorage,
      skipHydration: true,
      merge: (saved, defaults) => v.parse(v.fallback(schema, defaults), saved),
    }),
  );
}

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
