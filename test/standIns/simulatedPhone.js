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

// Android 15 cuts a background run's network after a few seconds, and 14 freezes its process.
const BACKGROUND_RULES = {
  ios: { networkMs: Infinity, runMs: 30 * SECOND },
  android: { networkMs: 4 * SECOND, runMs: 10 * SECOND },
};

const STEP_MS = 50;
const RealDate = Date;
const { getTimezoneOffset } = RealDate.prototype;

let latestPhone = null;

// React runs as it does in the app, not step by step under `act`.
beforeEach(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(() => {
  latestPhone?.kill();
  latestPhone = null;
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
  mountsInBackground = PLATFORM === "ios";
  networkEndsAt = Infinity;
  /** What the GPS answers: `{lat, lon}`, or null for no fix. */
  position = null;
  /** Where the app has navigated to, and the last system page that it opened. */
  navigations = [];
  intent = null;
  /** The name of every native call, and a hook that runs before each. */
  calls = [];
  beforeCall = null;

  constructor({ at = "2027-03-03 05:00", zone = "Europe/Berlin", settings, replaced = {} } = {}) {
    latestPhone?.kill();
    latestPhone = this;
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

  get isCutOff() {
    return Date.now() >= this.networkEndsAt;
  }

  /** When each notification came. */
  get times() {
    return this.delivered.map(({ when }) => when);
  }

  /** Stores a record as the first release did. */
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

  /** The reader starts or resumes the app, and looks at it for a second. */
  async open() {
    const wasInFront = this.isInFront;
    this.isInFront = true;
    this.isForceStopped = false;
    const app = (this.app ??= new AppProcess(this));
    this.os.askApp = async (request) =>
      (await app.handler?.handleNotification({ request }))?.shouldShowBanner;
    if (!wasInFront) app.emit("state", "active");
    app.mount();
    await this.run();
  }

  /** The app is suspended as soon as it has answered: its timers do not run. */
  async leave() {
    this.isInFront = false;
    this.os.askApp = null;
    this.app?.emit("state", "background");
    await setImmediate();
  }

  /** Sets each field in the record that has it. `widgets` is the whole record of that name. */
  change({ widgets, ...fields }) {
    const { SCREEN_RECORDS } = this.load("app/records");
    for (const [field, value] of Object.entries({ ...widgets, ...fields })) {
      SCREEN_RECORDS.find((record) => field in record.getState()).setState({ [field]: value });
    }
  }

  /** Opens the app, makes any `changes` to the settings, and leaves at once. */
  async visit(changes) {
    await this.open();
    if (changes) this.change(changes);
    await this.leave();
  }

  /** Gives `{result, tookMs}`, or null if the system would not run the task. */
  async runInBackground() {
    if (!this.task || this.isInFront || this.isForceStopped) return null;
    const app = (this.app ??= new AppProcess(this));
    const { networkMs, runMs } = BACKGROUND_RULES[PLATFORM];
    const start = Date.now();
    this.networkEndsAt = start + networkMs;
    let result;
    if (this.mountsInBackground) app.mount();
    app.tasks
      .get(this.task.name)()
      .then((answer) => (result = answer));
    await this.run(runMs, () => result !== undefined || !this.app);
    this.networkEndsAt = Infinity;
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
    this.app?.end();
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
