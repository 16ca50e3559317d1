import { DAY, HOUR, MINUTE } from "../../contract/time";
import { formatWall, instantIn, instantsIn, wallIn } from "./timeZones";

const IOS_PENDING_LIMIT = 64;

/**
 * The part of iOS or Android that keeps and delivers notifications, written from the native sources
 * of expo-notifications 57. Where a system's behaviour is unknown, it does what is worst for the app.
 */
export class SimulatedOs {
  requests = new Map();
  tray = new Map();
  /** All that the reader was shown: `{id, title, body, data, at, realAt, when}`. */
  delivered = [];
  mostPending = 0;
  /** "undetermined", "granted", "denied" or "provisional". */
  permission = "undetermined";
  promptAnswer = Promise.resolve("granted");
  prompts = 0;
  channel = null;
  allowsExactAlarms = true;
  inexactDelay = 59 * MINUTE;
  /** How far the clock has been set from the true time. */
  clockError = 0;
  /** Set while the app is in front; answers whether to show a notification. */
  askApp = null;

  constructor(platform, zone) {
    this.isAndroid = platform === "android";
    this.zone = zone;
  }

  /** The next time after now that a trigger matches, or null if there is none. */
  nextMatch({ type, date, year, month, day, hour, minute }) {
    const now = Date.now();
    const today = new Date(wallIn(this.zone, now));
    const firstAhead = (walls) =>
      walls.map((wall) => instantIn(this.zone, wall)).find((at) => at > now);
    if (type === "date") return date > now ? date : null;
    if (type === "calendar") {
      const wall = Date.UTC(year, month - 1, day, hour, minute);
      return instantsIn(this.zone, wall).find((at) => at > now) ?? null;
    }
    if (type === "yearly") {
      const years = [0, 1].map((ahead) => today.getUTCFullYear() + ahead);
      return firstAhead(years.map((each) => Date.UTC(each, month, day, hour, minute)));
    }
    const wall = today - (today % DAY) + hour * HOUR + minute * MINUTE;
    return firstAhead([wall, wall + DAY]);
  }

  arm(request) {
    const at = this.nextMatch(request.trigger);
    request.isExact = !this.isAndroid || this.allowsExactAlarms;
    request.firesAt = at === null ? null : at + (request.isExact ? 0 : this.inexactDelay);
    if (at === null && this.isAndroid) this.requests.delete(request.identifier);
  }

  async add(request) {
    const { trigger, identifier } = request;
    if (!trigger?.type) return this.present(request);
    if (this.isAndroid && trigger.type === "calendar") {
      throw new Error("Trigger of type: calendar is not supported on Android.");
    }
    if (!this.isAndroid && trigger.type === "date" && trigger.date <= Date.now()) {
      throw new Error("time interval must be greater than 0");
    }
    this.requests.set(identifier, request);
    this.arm(request);
    this.mostPending = Math.max(this.mostPending, this.requests.size);
    if (!this.isAndroid && this.requests.size > IOS_PENDING_LIMIT) this.requests.clear();
  }

  async present(request) {
    const { identifier: id, content, trigger } = request;
    const at = Date.now();
    if (!["granted", "provisional"].includes(this.permission) || this.channel?.isMuted) return;
    if (this.askApp && !(await this.askApp(request))) return;
    this.tray.set(id, request);
    this.delivered.push({
      id,
      ...content,
      channelId: trigger?.channelId,
      at,
      realAt: at - this.clockError,
      when: formatWall(wallIn(this.zone, at)),
    });
  }

  nextFiring() {
    const armed = [...this.requests.values()].filter(({ firesAt }) => firesAt !== null);
    return armed.reduce((a, b) => (a && a.firesAt <= b.firesAt ? a : b), null);
  }

  /** Moves the clock on to `end`, delivering on the way. */
  async runUntil(end) {
    for (let next; (next = this.nextFiring()) && next.firesAt <= end;) {
      jest.setSystemTime(Math.max(next.firesAt, Date.now()));
      if (next.trigger.type === "daily") this.arm(next);
      else this.requests.delete(next.identifier);
      await this.present(next);
    }
    jest.setSystemTime(Math.max(end, Date.now()));
  }

  /** iOS matches wall times afresh, and never fires one that was jumped over. */
  rematchWallTimes() {
    if (this.isAndroid) return;
    for (const request of this.requests.values()) {
      if (request.trigger.type !== "date") this.arm(request);
    }
  }

  setZone(zone) {
    this.zone = zone;
    this.rematchWallTimes();
  }

  /** Android fires all that a jump forward skips; on iOS a date trigger is a countdown. */
  async shiftClock(ms) {
    this.clockError += ms;
    jest.setSystemTime(Date.now() + ms);
    for (const request of this.requests.values()) {
      if (!this.isAndroid && request.trigger.type === "date") request.firesAt += ms;
    }
    this.rematchWallTimes();
    await this.runUntil(Date.now());
  }

  /** After a reboot or an update. What fell due in the meantime is dropped. */
  restart(downMs) {
    jest.setSystemTime(Date.now() + downMs);
    for (const request of [...this.requests.values()]) {
      if (this.isAndroid) this.arm(request);
      else if (request.firesAt !== null && request.firesAt <= Date.now()) {
        if (request.trigger.type === "daily") this.arm(request);
        else this.requests.delete(request.identifier);
      }
    }
  }

  /** Android's alarms go, while the library goes on listing their requests. */
  dropAlarms(which = () => true) {
    if (!this.isAndroid) return;
    for (const request of this.requests.values()) if (which(request)) request.firesAt = null;
  }
}
