import { DAY, HOUR, MINUTE } from "../../contract/time";
import { buildSnapshot } from "../builders";
import { setBackend } from "./fixedBackend";
import { formatWall, instantIn, parseWall, wallIn } from "./timeZones";

const PROMISED_DAYS = 60;
// Each temperature is this plus five times its fetch's number, which survives conversion to °F.
const FIRST_CELSIUS = 100_000;

const dateIn = (zone, at) => formatWall(wallIn(zone, at)).slice(0, 10);

/**
 * Judges a simulated phone against docs/notifications.md, from outside: it knows what the reader
 * chose and did, what the backend served and when, and what was shown. Each excuse is a limit there.
 */
export class PromiseWatch {
  fetches = [];
  /** Each time the clock reached the reader's chosen time. */
  owed = [];
  /** Why the schedule is out of date until the app next runs, by what it takes to mend it. */
  unmended = { run: null, launch: null };
  upsets = [];
  lastRunAt = Date.now();

  constructor(phone, settings) {
    this.phone = phone;
    this.settings = settings;
    this.countedTo = Date.now();
  }

  get realNow() {
    return Date.now() - this.phone.os.clockError;
  }

  /** A backend whose every figure tells which fetch it came from. `down` lists routes that fail. */
  serve(down = []) {
    const note = (route) => this.fetches.push({ route, at: Date.now(), realAt: this.realNow });
    const fetchedAt = () => new Date().toISOString();
    const answers = {
      weather() {
        const tempC = FIRST_CELSIUS + 5 * note("weather");
        return buildSnapshot({ now: Date.now(), hour: () => ({ tempC }) });
      },
      quotes: () => [
        { symbol: "BTC", priceUsd: 1, change24hPct: note("quotes"), fetchedAt: fetchedAt() },
      ],
      feed(url) {
        const link = `${url}#${note("feed")}`;
        return { title: "", items: [{ title: "", link, publishedAt: fetchedAt() }] };
      },
    };
    const behaviour = ([route, answer]) => [
      route,
      down.includes(route) ? { fail: 404 } : { answer },
    ];
    setBackend(Object.fromEntries(Object.entries(answers).map(behaviour)));
  }

  /** The reader's chosen times after `from`, for the next `days`. */
  chosenTimes(from, days) {
    const { notifyEnabled, notifyTime, notifyDays, weekendTime } = this.settings;
    const { zone } = this.phone.os;
    const midnight = parseWall(`${dateIn(zone, from)} 00:00`);
    return Array.from({ length: notifyEnabled ? days + 2 : 0 }, (_, index) => {
      const day = new Date(midnight + index * DAY);
      const date = day.toISOString().slice(0, 10);
      const time = (day.getUTCDay() % 6 === 0 && weekendTime) || notifyTime;
      const at = instantIn(zone, parseWall(`${date} ${time}`));
      return notifyDays.includes(day.getUTCDay()) && at > from ? { date, time, at } : [];
    }).flat();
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
      this.owed.push({ ...due, realAt: due.at - os.clockError, excuse });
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

  /** Whether a delivery holds a figure that was fetched too long before it. */
  isStale({ body, at, realAt }, lateness) {
    const isOld = (fetch, limit) =>
      Math.min(Math.abs(at - fetch.at), realAt - fetch.realAt) > limit + lateness;
    const digits = (pattern) => Number(pattern.exec(body)?.[1].replace(/\D/g, ""));
    const degrees = digits(/([\d,\u00a0]+)°/);
    const celsius = degrees > 1.8 * FIRST_CELSIUS ? Math.round((degrees - 32) / 1.8) : degrees;
    const weather = this.fetches[(celsius - FIRST_CELSIUS) / 5 - 1];
    const quote = this.fetches[digits(/BTC \+([\d,\u00a0]+)[.,]0%/) - 1];
    const hasFreshFeed = () =>
      this.fetches.some(
        (each) => each.route === "feed" && each.realAt <= realAt && !isOld(each, 90 * MINUTE),
      );
    return (
      (body.includes("°") && isOld(weather, 8 * HOUR)) ||
      (body.includes("BTC") && isOld(quote, 90 * MINUTE)) ||
      (/stor|новост/.test(body) && !hasFreshFeed())
    );
  }

  /** Lists of breaches, and counts that show how much was really judged. */
  verdict() {
    const { delivered, os } = this.phone;
    const lateness = os.isAndroid && !os.allowsExactAlarms ? os.inexactDelay : 0;
    const dateOf = ({ data, when }) => data?.date ?? when.slice(0, 10);
    const isOnTime = (due, { realAt }) =>
      realAt >= due.realAt && realAt <= due.realAt + lateness + MINUTE;
    const isMoved = ({ realAt }) =>
      this.wasUpset(["travel", "clock"], realAt - 2 * DAY, realAt + 2 * DAY);

    const duplicates = delivered.filter((second, index) =>
      delivered
        .slice(0, index)
        .some(
          (first) =>
            dateOf(first) === dateOf(second) &&
            !this.wasUpset(["newTime"], first.realAt - lateness - MINUTE, second.realAt) &&
            !this.wasUpset(["newDate"], first.realAt, second.realAt),
        ),
    );

    const judged = this.owed.filter(
      ({ excuse, realAt }) =>
        !excuse &&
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
        !delivered.some(
          (each) => isOnTime(due, each) || (isMoved(due) && dateOf(each) === due.date),
        ),
    );

    const isAstray = this.owed.filter(({ excuse }) => ["travel", "clock"].includes(excuse));
    const unasked = delivered.filter(
      (each) =>
        !this.owed.some((due) => isOnTime(due, each)) &&
        !isMoved(each) &&
        !isAstray.some(({ date }) => date === dateOf(each)),
    );

    return {
      duplicates,
      missed,
      unasked,
      stale: delivered.filter((each) => this.isStale(each, lateness)),
      owed: this.owed.length,
      judged: judged.length,
      withFigures: delivered.filter(({ body }) => /\d/.test(body)).length,
    };
  }
}
