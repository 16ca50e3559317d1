import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { bundlePath } from "../scripts/lib/exportPhones.mjs";
import { AppProcess, newPhone } from "../test/releaseHost/appProcess.js";
import { loadBundle } from "../test/releaseHost/engine.js";
import { readerOf } from "../test/releaseHost/reader.js";
import { savedState } from "./readers.js";
import { startWorld } from "./world.js";

// The zone of world.js' morning.
process.env.TZ = "Europe/Berlin";

/** The app's own words in `language`, by their keys. */
export function wordsIn(language) {
  const folder = new URL(`../src/shared/i18n/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith(".json"));
  return Object.assign({}, ...files.map((file) => JSON.parse(readFileSync(new URL(file, folder)))));
}

const bundles = {};

/**
 * Installs a release bundle on a phone with its own backend. The test fails on any error that the
 * app reports. The reader has been through setup unless `fresh`; `device` sets the phone's fields,
 * and the rest goes to `savedState` and `startWorld`.
 */
export async function install(test, platform, { fresh = false, device, ...options } = {}) {
  const bundle = (bundles[platform] ??= loadBundle(bundlePath(platform)));
  const world = await startWorld(options);
  const phone = newPhone(platform, {
    now: world.now(),
    backendUrl: world.url,
    storage: new Map(Object.entries(fresh ? {} : savedState(options))),
    ...device,
  });
  test.after(async () => {
    await world.close();
    assert.deepEqual(phone.errors, []);
  });

  return {
    phone,
    world,
    /** Each call starts a new process, as after the system has ended the last one. */
    async open() {
      const app = new AppProcess(phone);
      const reader = readerOf(app);
      app.open(bundle);
      await reader.pause();
      return { app, reader };
    },
    async runInBackground() {
      const app = new AppProcess(phone, "background");
      app.wake(bundle);
      await app.run(30_000, () => app.taskResult !== null);
      return app;
    },
    /** Moves the phone's clock and the backend's on, between processes. */
    skip(ms) {
      phone.now += ms;
      world.skip(ms);
    },
  };
}
