import { setImmediate as nextTurn } from "node:timers/promises";
import { Clock } from "./clock.js";
import { createEngine } from "./engine.js";
import { expoModules, TASK_EVENT } from "./expoModules.js";
import { reactNativeModules } from "./reactNativeModules.js";
import { createRenderer } from "./renderer.js";

const ERROR_LEVEL = 3;

/** What outlives a process of the app. `backendUrl` answers for the address in the build. */
export const newPhone = (platform, fields) => ({
  platform,
  now: Date.now(),
  language: "en",
  isOnline: true,
  backendUrl: null,
  position: { latitude: 52.52, longitude: 13.41 },
  storage: new Map(),
  permissions: {},
  /** `{name, answer}` while the system asks for a permission. */
  prompt: null,
  scheduled: new Map(),
  task: null,
  requests: [],
  announced: [],
  errors: [],
  ...fields,
});

/** One process of a release bundle on a `phone`. Its time stands still until it is told to `run`. */
export class AppProcess {
  /** Requests that the real backend has yet to answer. */
  underWay = [];
  /** The views that were there when the splash screen went; null while it shows. */
  revealed = null;
  pageVerdicts = [];
  timeDialog = null;
  taskResult = null;
  wasLeftByBack = false;

  constructor(phone, state = "active") {
    const clock = new Clock(phone.now);
    const global = createEngine(clock);
    const { screen, uiManager } = createRenderer(global);
    Object.assign(this, { phone, state, screen, clock, global });
    const modules = reactNativeModules(phone, this);
    Object.assign(global, {
      RN$Bridgeless: true,
      RN$enableMicrotasksInReact: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({
        ViewManagerNames: [],
        genericBubblingEventTypes: {},
        genericDirectEventTypes: {},
      }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ Constants: {} }),
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: modules,
      nativeFabricUIManager: uiManager,
      nativeLoggingHook: (message, level) =>
        level >= ERROR_LEVEL && phone.errors.push(message.split("\n")[0]),
      expo: expoModules(phone, this),
    });
  }

  /** Starts the app's screens, as a tap on its icon does. */
  open(bundle) {
    bundle.runInContext(this.global);
    this.global.RN$AppRegistry.runApplication("main", {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  /** Starts the registered background task, and no screen. */
  wake(bundle) {
    bundle.runInContext(this.global);
    this.global.expo.modules.ExpoTaskManager.emit(TASK_EVENT, {
      data: {},
      error: null,
      executionInfo: { eventId: "1", taskName: this.phone.task },
    });
  }

  /** Lets `ms` pass, or less if `isDone` first. The backend answers in no time. */
  async run(ms, isDone = () => false) {
    let isOver = false;
    const end = this.clock.set(() => (isOver = true), ms);
    for (;;) {
      await Promise.all(this.underWay.splice(0));
      await nextTurn();
      if (isOver || isDone()) break;
      if (this.underWay.length === 0) this.clock.runNext();
    }
    this.clock.clear(end);
    this.phone.now = this.clock.now;
  }

  /** Native code answers in a later task. */
  soon(task) {
    this.clock.set(task, 0);
  }

  emit(name, body) {
    this.global.__rctDeviceEventEmitter.emit(name, body);
  }

  hideSplash() {
    this.revealed ??= this.screen.roots;
  }
}
