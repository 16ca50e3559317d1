import assert from "node:assert/strict";
import { after } from "node:test";
import { setTimeout } from "node:timers/promises";
import { launchBrowser } from "../scripts/lib/programs.mjs";
import { newDevice, savedState } from "./readers.js";
import { startWorld } from "./world.js";

const PATIENCE_MS = 20_000;

let browser;
after(async () => (await browser)?.close());

/** Waits until no request has been under way for a moment, or gives up on one that hangs. */
async function untilQuiet(underWay) {
  const deadline = Date.now() + PATIENCE_MS / 2;
  for (let quietFor = 0; quietFor < 4 && Date.now() < deadline;) {
    await setTimeout(50);
    quietFor = underWay.size ? 0 : quietFor + 1;
  }
}

/**
 * Opens the web build against its own backend, and closes both with the test, which fails on any
 * uncaught error in the page. The reader has been through setup unless `fresh`. `device` takes
 * Playwright's context options; the rest goes to `savedState` and `startWorld`.
 */
export async function openApp(test, { fresh = false, device, ...options } = {}) {
  browser ??= launchBrowser();
  const world = await startWorld(options);
  const storage = fresh ? {} : savedState(options);
  const context = await newDevice(await browser, world.url, storage, device);
  context.setDefaultTimeout(PATIENCE_MS);
  await context.clock.install({ time: world.now() });
  const requests = [];
  context.on("request", (request) => requests.push(new URL(request.url())));
  const underWay = new Set();
  context.on("request", (request) => underWay.add(request));
  for (const end of ["requestfinished", "requestfailed"]) {
    context.on(end, (request) => underWay.delete(request));
  }
  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error));
  test.after(async () => {
    await context.close();
    await world.close();
    assert.deepEqual(errors, []);
  });
  await page.goto(world.url);

  return {
    page,
    context,
    world,
    requests,
    openTab: (name) => page.getByTestId(`tab-${name}`).click(),
    /** A stored record's state. */
    record: (name) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.state, `record:${name}`),
    /** Moves the backend's clock and the page's on together, firing the page's timers. */
    async skip(ms) {
      // A request that is under way would time out with the jump.
      await untilQuiet(underWay);
      world.skip(ms);
      await context.clock.fastForward(ms);
    },
  };
}

/** Waits for visible text in a page or a part of it. */
export const sees = (scope, text) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor();

/** Waits for text to be gone, so call it after something that proves the screen has drawn. */
export const seesNo = (scope, text) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor({ state: "detached" });

/** Retries `check` until it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(50);
    }
  }
}
