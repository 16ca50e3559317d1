import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time";
import { MarkedBackend } from "./markedBackend";
import { formatWall, instantIn, parseWall, wallIn } from "./timeZones";

const PROMISED_DAYS = 60;
// The marked backend's forecast ends with its fourth day.
const SURELY_COVERED_MS = 40 * HOUR;

// The weather as observed stands for this long, though the marked day has changed.
const OBSERVED_MS = HOUR;
const FIRING_MS = 3 * SECOND;

const isEvening = (id) => id.startsWith("evening");
const dateIn = (zone, at) => formatWall(wallIn(zone, at)).slice(0, 10);

/**
 * Judges a simulated phone against docs/notifications.md, from outside: it knows what the reader
 * chose and did, what the backend served and when, and what was shown. Each excuse is a limit there.
 */
export class PromiseWatch {
  backend = new MarkedBackend(() => this.realNow);
  /** Each time the clock reached the reader's chosen time. */
  owed = [];
  /** Why the schedule is out of date until the app next runs, by what it takes to mend it. */
  unmended = { run: null, launch: null };
  upsets = [];
  lastRunAt = Date.now();

  constructor(phone, settings) {
    this.phone = phone;
    this.settings = settings;
    this.places = [{ place: settings.manualPlace, from: -Infinity }];
    this.countedTo = Date.now();
  }

  get realNow() {
    return Date.now() - this.phone.os.clockError;
  }

  /** The reader's chosen times after `from`, for the next `days`, in order. */
  chosenTimes(from, days) {
    const { notifyEnabled, notifyTime, notifyDays, weekendTime } = this.settings;
    const { eveningEnabled, eveningTime } = this.settings;
    const { zone } = this.phone.os;
    const midnight = parseWall(`${dateIn(zone, from)} 00:00`);
    return Array.from({ length: notifyEnabled ? days + 2 : 0 }, (_, index) => {
      const day = new Date(midnight + index * DAY);
      const date = day.toISOString().slice(0, 10);
      const weekday = day.getUTCDay();
      const due = (name, time) => ({
        id: `${name}-${date}`,
        date,
        at: instantIn(zone, parseWall(`${date} ${time}`)),
      });
      return [
        notifyDays.includes(weekday) &&
          due("briefing", (weekday % 6 === 0 && weekendTime) || notifyTime),
        eveningEnabled && notifyDays.includes((weekday + 1) % 7) && due("evening", eveningTime),
      ];
    })
      .flat()
      .filter((due) => due && due.at > from)
      .sort((a, b) => a.at - b.at);
  }

  /** The reader has just changed these settings. */
  choose(changes) {
    const has = (...fields) => fields.some((field) => field in changes);
    this.settings = { ...this.settings, ...changes };
    if (has("notifyTime", "weekendTime", "eveningTime")) this.upset("newTime");
    if (has("notifyDays", "notifyEnabled", "eveningEnabled")) this.upset("newDays");
    if (has("manualPlace")) this.places.push({ place: changes.manualPlace, from: this.realNow });
    if (has("manualPlace", "widgets")) this.upset("newSource");
  }

  /** Whether the phone surely holds a forecast of the day after `at`, for the reader's place. */
  hasForecastFor(at) {
    const fetch = this.backend.fetches.findLast(
      (each) => each.route === "weather" && each.at < at - FIRING_MS,
    );
    return (
      this.settings.widgets.weather &&
      at - fetch?.at < SURELY_COVERED_MS &&
      !this.wasUpset(["newSource", "clock"], fetch.realAt, this.realNow)
    );
  }

  /** Notes what has fallen due since the last call. Call it before anything changes. */
  count() {
    const { os } = this.phone;
    const days = Math.ceil((Date.now() - this.countedTo) / DAY);
    const lastPromised = dateIn(os.zone, this.lastRunAt + PROMISED_DAYS * DAY - HOUR);
    for (const due of this.chosenTimes(this.countedTo, days)) {
      if (due.at > Date.now()) break;
      const excuse =
        this.unmended.launch ?? this.unmended.run ?? (due.date > lastPromised ? "expired" : null);
      const isCovered = this.hasForecastFor(due.at);
      this.owed.push({ ...due, realAt: due.at - os.clockError, excuse, isCovered });
    }
    this.countedTo = Date.now();
  }

  /** Something outside the app has just happened. `mendedBy` is "run", "launch" or nothing. */
  upset(kind, mendedBy, since = this.realNow) {
    this.upsets.push({ kind, from: since, to: this.realNow });
    if (mendedBy) this.unmended[mendedBy] = kind;
    this.countedTo = Date.now();
  }

  ran({ isLaunch }) {
    this.count();
    for (const mend of isLaunch ? ["run", "launch"] : ["run"]) {
      if (this.unmended[mend]) this.upset(this.unmended[mend]);
      this.unmended[mend] = null;
    }
    this.lastRunAt = Date.now();
  }

  wasUpset(kinds, from, to) {
    return this.upsets.some(
      (each) => kinds.includes(each.kind) && each.to >= from && each.from <= to,
    );
  }

  /** Lists of breaches, and counts that show how much was really judged. */
  verdict() {
    const { delivered, os } = this.phone;
    const lateness = os.isAndroid && !os.allowsExactAlarms ? os.inexactDelay : 0;
    const isOnTime = (due, { id, realAt }) =>
      id === due.id && realAt >= due.realAt && realAt <= due.realAt + lateness + MINUTE;
    const isMoved = ({ realAt }) =>
      this.wasUpset(["travel", "clock"], realAt - 2 * DAY, realAt + 2 * DAY);

    const duplicates = delivered.filter((second, index) =>
      delivered
        .slice(0, index)
        .some(
          (first) =>
            first.id === second.id &&
            !this.wasUpset(["newTime"], first.realAt - lateness - MINUTE, second.realAt) &&
            !this.wasUpset(["newDate"], first.realAt, second.realAt),
        ),
    );

    const judged = this.owed.filter(
      ({ id, excuse, realAt, isCovered }) =>
        !excuse &&
        (!isEvening(id) ||
          (isCovered && !this.wasUpset(["newSource"], realAt, realAt + lateness))) &&
        realAt < this.realNow - lateness &&
        !this.wasUpset(
          ["off", "stopped", "newTime", "newDays"],
          realAt - MINUTE,
          realAt + lateness,
        ) &&
        !this.wasUpset(["newDate"], realAt - DAY, realAt) &&
        // After a journey, the minute that the phone was off for may be the old zone's.
        !(isMoved({ realAt }) && this.wasUpset(["off"], realAt - 26 * HOUR, realAt)),
    );
    // Around a journey or a reset clock, a day's one delivery may keep the old time.
    const missed = judged.filter(
      (due) =>
        !delivered.some((each) => isOnTime(due, each) || (isMoved(due) && each.id === due.id)),
    );

    const isAstray = this.owed.filter(({ excuse }) => ["travel", "clock"].includes(excuse));
    // The app cannot tell an alarm that a force-stop dropped from a late one, and may show it.
    const isMadeUp = ({ id, realAt }) =>
      this.owed.some(
        (due) => due.id === id && due.excuse === "stopped" && realAt - due.realAt <= 2 * HOUR,
      );
    const unasked = delivered.filter(
      (each) =>
        !isMadeUp(each) &&
        !this.owed.some((due) => isOnTime(due, each)) &&
        !isMoved(each) &&
        !isAstray.some(({ id }) => id === each.id),
    );

    const dressed = delivered.filter((each) => this.backend.namesOutfit(each));
    const misfits = dressed.filter((each) => {
      const at = each.at + (isEvening(each.id) ? DAY : 0);
      // A text is of its own date, which a journey or a reset clock puts up to a day from the place's.
      const instants = isMoved(each) ? [at - DAY, at, at + DAY] : [at - lateness - OBSERVED_MS, at];
      // iOS keeps an entry's time on the clock through a journey made days before.
      if (this.wasUpset(["travel"], each.realAt - 4 * DAY, each.realAt)) {
        instants.push(at - each.at + each.data?.at);
      }
      // One that is already firing cannot be called back.
      const placesThen = [each.realAt - FIRING_MS, each.realAt].map(
        (realAt) => this.places.findLast(({ from }) => from <= realAt).place,
      );
      return !placesThen.some((place) => this.backend.fits(each, place, instants));
    });

    return {
      duplicates,
      missed,
      unasked,
      stale: delivered.filter((each) => this.backend.isStale(each, lateness)),
      misfits,
      owed: this.owed.filter(({ id, isCovered }) => !isEvening(id) || isCovered).length,
      judged: judged.length,
      delivered: delivered.length,
      evenings: delivered.filter(({ id }) => isEvening(id)).length,
      withOutfit: dressed.length,
      withFigures: delivered.filter(({ body }) => /\d/.test(body)).length,
    };
  }
}
