import { readFileSync } from "node:fs";
import { constants, createContext, runInContext, Script } from "node:vm";

const FRAME_MS = 16;
const LACKS = JSON.parse(readFileSync(new URL("hermesLacks.json", import.meta.url)));

/** Compiled once and run in many processes, as a phone's bytecode is. */
export const loadBundle = (path) => new Script(readFileSync(path, "utf8"), { filename: path });

function removeWhatHermesLacks(global) {
  for (const name of LACKS.globals) delete global[name];
  for (const [owner, names] of Object.entries(LACKS.statics)) {
    for (const name of names) delete global[owner][name];
  }
  for (const [owner, names] of Object.entries(LACKS.methods)) {
    for (const name of names) delete global[owner].prototype[name];
  }
}

const dateOn = (clock, RealDate) =>
  class Date extends RealDate {
    constructor(...args) {
      super(...(args.length ? args : [clock.now]));
    }

    static now = () => clock.now;
  };

/** A new global object with the built-ins that Hermes has, and timers that run on `clock`. */
export function createEngine(clock) {
  const global = createContext(constants.DONT_CONTEXTIFY);
  removeWhatHermesLacks(global);
  const startedAt = clock.now;
  const uptime = () => clock.now - startedAt;
  Object.assign(global, {
    global,
    window: global,
    TextEncoder,
    atob,
    btoa,
    Date: dateOn(clock, global.Date),
    nativePerformanceNow: uptime,
    setTimeout: (task, ms, ...args) => clock.set(() => task(...args), ms),
    setInterval: (task, ms) => clock.set(task, ms, { repeats: true }),
    requestAnimationFrame: (task) => clock.set(() => task(uptime()), FRAME_MS),
    clearTimeout: clock.clear,
    clearInterval: clock.clear,
    cancelAnimationFrame: clock.clear,
    HermesInternal: {
      hasPromise: () => true,
      useEngineQueue: () => true,
      enablePromiseRejectionTracker() {},
    },
  });
  runInContext("Error.stackTraceLimit = 40", global);
  return global;
}
