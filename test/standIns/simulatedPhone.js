import { setImmediate } from "node:timers/promises";
import { Platform } from "react-native";
import { SECOND } from "../../contract/time";
import { AppProcess } from "./appProcess";
import { setBackend } from "./fixedBackend";
import { SimulatedOs } from "./simulatedOs";
import { instantIn, offsetIn, parseWall } from "./timeZones";

/** Jest runs every test under both phone presets. */
export const PLATFORM = Platform.OS;

export const BERLIN = { name: "Berlin", lat: 52.52, lon: 13.41 };

const STEP_MS = SECOND / 2;
const IOS_TASK_BUDGET_MS = 30 * SECOND;
const RealDate = Date;
const { getTimezoneOffset } = RealDate.prototype;

afterEach(() => {
  jest.useRealTimers();
  Object.assign(RealDate.prototype, { getTimezoneOffset });
});

/**
 * A phone with the app installed and set up, and its reader. Times are the phone's own, as in
 * "2027-03-03 07:30". `replaced` maps a path under src/ to a function that makes its stand-in.
 */
export class SimulatedPhone {
  platform = PLATFORM;
  storage = new Map();
  unreadable = new Set();
  task = null;
  app = null;
  isInFront = false;
  isForceStopped = false;
  taps = 0;
  /** The name of every native call, and a hook that runs before each. */
  calls = [];
  beforeCall = null;

  constructor({ at = "2027-03-03 05:00", zone = "Europe/Berlin", settings, replaced = {} } = {}) {
    jest.useFakeTimers({ now: instantIn(zone, parseWall(at)) });
    setBackend();
    this.replaced = replaced;
    this.os = new SimulatedOs(PLATFORM, zone);
    const phone = this;
    Object.assign(RealDate.prototype, {
      getTimezoneOffset() {
        return -offsetIn(phone.app?.zone ?? phone.os.zone, this.getTime());
      },
    });
    const state = { onboarded: true, locationMode: "manual", manualPlace: BERLIN, ...settings };
    this.save("settings", state);
    if (state.onboarded) this.os.permission = "granted";
  }

  get delivered() {
    return this.os.delivered;
  }

  /** When each notification came. */
  get times() {
    return this.delivered.map(({ when }) => when);
  }

  save(name, state) {
    this.storage.set(`record:${name}`, JSON.stringify({ version: 1, state }));
  }

  record(name) {
    return JSON.parse(this.storage.get(`record:${name}`) ?? "{}").state;
  }

  /** A module of the running app, by its path under src/. */
  load(path) {
    this.app ??= new AppProcess(this);
    return this.app.load(path);
  }

  /** Time passes with the app's JavaScript running, until `isDone` or for `ms`. */
  async run(ms = SECOND, isDone = () => false) {
    await setImmediate();
    for (let passed = 0; passed < ms && !isDone(); passed += STEP_MS) {
      jest.advanceTimersByTime(STEP_MS);
      await this.os.runUntil(Date.now());
      await setImmediate();
    }
  }

  /** Time passes with no JavaScript running. */
  wait(ms) {
    return this.os.runUntil(Date.now() + ms);
  }

  waitUntil(time) {
    return this.os.runUntil(instantIn(this.os.zone, parseWall(time)));
  }

  /** Starts or resumes the app, doing what its root and its Briefing screen do. */
  async open() {
    const { loadSavedBriefing } = this.load("features/briefing/queries/savedBriefing");
    const { app } = this;
    this.isInFront = true;
    this.isForceStopped = false;
    this.os.askApp = async (request) =>
      (await app.handler?.handleNotification({ request }))?.shouldShowBanner;
    loadSavedBriefing().then(() => {
      this.recordVisit();
      if (app.isMounted) app.emit("state", "active");
      else {
        const { startNotifications } = this.load("features/notifications/lib/startNotifications");
        app.stop = startNotifications({ onTap: () => (this.taps += 1) });
      }
      app.isMounted = true;
      this.showBriefing();
    });
    await this.run();
  }

  recordVisit() {
    this.load("features/news/stores/visitStore").recordVisit(Date.now());
  }

  showBriefing() {
    const { queryClient } = this.load("shared/queries/queryClient");
    const { currentQueries } = this.load("features/briefing/queries/savedBriefing");
    Object.values(currentQueries())
      .flat()
      .forEach((query) => queryClient.prefetchQuery(query));
  }

  /** The app is suspended as soon as it has answered: its timers do not run. */
  async leave() {
    if (this.app) this.recordVisit();
    this.isInFront = false;
    this.os.askApp = null;
    this.app?.emit("state", "background");
    await setImmediate();
  }

  /** Opens the app, makes any `changes` to the settings, and leaves. */
  async visit(changes) {
    await this.open();
    if (changes) {
      this.load("shared/stores/settingsStore").changeSettings(changes);
      this.showBriefing();
    }
    await this.leave();
  }

  /** Gives `{result, tookMs}`, or null if the system would not run the task. */
  async runInBackground() {
    if (!this.task || this.isInFront || this.isForceStopped) return null;
    this.app ??= new AppProcess(this);
    const start = Date.now();
    let result;
    this.app.tasks
      .get(this.task.name)()
      .then((answer) => (result = answer));
    await this.run(IOS_TASK_BUDGET_MS, () => result !== undefined || !this.app);
    return { result, tookMs: Date.now() - start };
  }

  async tap(id) {
    const response = { notification: { request: this.os.tray.get(id) } };
    this.os.tray.delete(id);
    this.app ??= new AppProcess(this);
    this.app.lastResponse = response;
    this.app.emit("tap", response);
    await this.open();
  }

  /** The system ends the process, as it may at any time. */
  kill() {
    if (this.app) this.app.isDead = true;
    this.app = null;
    this.isInFront = false;
    this.os.askApp = null;
    // Clearing the timers also winds Jest's clock back.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  }

  /** Force-stop on Android, swiping away on iOS. */
  forceStop() {
    this.kill();
    this.isForceStopped = true;
    this.os.dropAlarms();
  }

  reboot(downMs = 0) {
    this.kill();
    this.os.restart(downMs);
    // A force-stopped app hears nothing of a boot.
    if (this.isForceStopped) this.os.dropAlarms();
  }

  revokeExactAlarms() {
    if (!this.os.isAndroid) return;
    this.kill();
    this.os.allowsExactAlarms = false;
    this.os.dropAlarms((request) => request.isExact);
  }
}
