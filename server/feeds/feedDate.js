import { MINUTE } from "../../contract/time.js";

// Publishers write month names in their own language more often than the standards allow.
const MONTH_LANGUAGES = ["en", "ru", "de", "fr", "es", "it", "pt", "nl", "pl", "uk", "sv", "tr"];

// Hours east of UTC. A name with several meanings takes the one most common in feeds.
// prettier-ignore
const ZONE_HOURS = {
  WEST: 1, BST: 1, CET: 1, MET: 1, MEZ: 1, WAT: 1, CEST: 2, MEST: 2, MESZ: 2, EET: 2, SAST: 2,
  CAT: 2, EEST: 3, MSK: 3, МСК: 3, EAT: 3, TRT: 3, IDT: 3, MSD: 4, SAMT: 4, GST: 4, YEKT: 5, PKT: 5,
  IST: 5.5, OMST: 6, NOVT: 7, KRAT: 7, ICT: 7, WIB: 7, IRKT: 8, HKT: 8, SGT: 8, PHT: 8, AWST: 8,
  JST: 9, KST: 9, YAKT: 9, ACST: 9.5, VLAT: 10, AEST: 10, ACDT: 10.5, AEDT: 11, NZST: 12, NZDT: 13,
  NDT: -2.5, BRT: -3, ART: -3, ADT: -3, NST: -3.5, AST: -4, EDT: -4, EST: -5, CDT: -5, CST: -6,
  MDT: -6, MST: -7, PDT: -7, PST: -8, AKDT: -8, AKST: -9, HST: -10,
};

const CLOCK =
  /(?<!\d)(?<hour>\d{1,2}):(?<minute>\d{1,2})(?::(?<second>\d{1,2})(?<fraction>\.\d+)?)?/;
const CLOCK_SUFFIX =
  /^\s*(?:(?<half>[ap])\.?m\b\.?)?\s*(?<zone>\p{L}{1,5}(?!\p{L}))?\s*(?:(?<sign>[+\-−])(?<hours>\d{1,2}):?(?<minutes>\d{2})?(?!\d))?/iu;
const CALENDAR_FORMS = [
  /(?<!\d)(?<year>\d{4})[-/.年](?<month>\d{1,2})[-/.月](?<day>\d{1,2})(?!\d)/u,
  // With dots the day always leads. With slashes, only a day over 12 tells the order.
  /(?<!\d)(?<day>1[3-9]|[23]\d)\/(?<month>\d{1,2})\/(?<year>\d{4})/u,
  /(?<!\d)(?<month>\d{1,2})\/(?<day>1[3-9]|[23]\d)\/(?<year>\d{4})/u,
  /(?<!\d)(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4})/u,
  /(?<!\d)(?<day>\d{1,2})(?:st|nd|rd|th|er)?[\s.-]*(?:de )?(?<month>\p{L}{3,})[\s.,-]*(?:de )?(?<year>\d{4}|\d{2})(?!\d)/u,
  /(?<month>\p{L}{3,})\.?\s+(?<day>\d{1,2})(?:st|nd|rd|th)?[\s,]+(?<year>\d{4})/u,
];

const plainWord = (word) => word.toLowerCase().normalize("NFD").replace(/\P{L}/gu, "");

let monthNames;

/** Long and short, standing alone and inside a date: январь, января, янв. */
function listMonthNames() {
  const styles = [{ month: "long" }, { month: "long", day: "numeric" }, { month: "short" }];
  return MONTH_LANGUAGES.flatMap((language) =>
    styles.flatMap((style) => {
      const format = new Intl.DateTimeFormat(language, { ...style, timeZone: "UTC" });
      return Array.from({ length: 12 }, (_, index) => {
        const parts = format.formatToParts(Date.UTC(2001, index));
        return [plainWord(parts.find(({ type }) => type === "month").value), index + 1];
      });
    }),
  );
}

function monthNumber(written) {
  if (/^\d+$/.test(written)) return Number(written);
  monthNames ??= [...listMonthNames(), ["mrz", 3]];
  const word = plainWord(written);
  return monthNames.find(([name]) => name.startsWith(word))?.[1];
}

function readMidnight(text) {
  for (const form of CALENDAR_FORMS) {
    const { day, month, year } = form.exec(text)?.groups ?? {};
    const monthIndex = day ? monthNumber(month) - 1 : NaN;
    if (Number.isNaN(monthIndex)) continue;
    const century = year.length === 4 ? 0 : year < 70 ? 2000 : 1900;
    const midnight = Date.UTC(century + Number(year), monthIndex, day);
    // Date.UTC would roll 31 February over into March.
    return new Date(midnight).getUTCMonth() === monthIndex ? midnight : NaN;
  }
  return NaN;
}

function readClock({ hour, minute, second = 0, fraction = 0 }, suffix) {
  if (hour > 24 || minute > 59 || second > 60) return NaN;
  const { half, zone = "", sign, hours, minutes = 0 } = suffix;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  const minutesEast = sign
    ? (sign === "+" ? 1 : -1) * (hours * 60 + Number(minutes))
    : (ZONE_HOURS[zone.toUpperCase()] ?? 0) * 60;
  return Date.UTC(1970, 0, 1, hourOfDay, minute, second, fraction * 1000) - minutesEast * MINUTE;
}

function readTime(text) {
  if (/^\d{10}$/.test(text)) return text * 1000;
  const clock = CLOCK.exec(text);
  if (!clock) return readMidnight(text);
  const after = text.slice(clock.index + clock[0].length);
  const suffix = CLOCK_SUFFIX.exec(after);
  const before = text.slice(0, clock.index);
  // The date stands before the clock, around it ("Oct 4 10:00 UTC 2018") or after it.
  const midnight = [before, `${before} ${after.slice(suffix[0].length)}`, after]
    .map(readMidnight)
    .find((time) => !Number.isNaN(time));
  return midnight + readClock(clock.groups, suffix.groups);
}

/**
 * A feed's date in milliseconds, or null. Date.parse will not do: it reads a date without a zone
 * in the server's own, knows only American zone names, and finds a date in "Issue 12".
 */
export function parseFeedDate(written) {
  const time = written ? readTime(written.trim().slice(0, 100)) : NaN;
  // Generators write 1970 or year 1 for "no date".
  return time >= Date.UTC(1971) ? time : null;
}
