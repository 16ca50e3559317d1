import { DAY, HOUR } from "../../../../contract/time";
import { startOfDay } from "../../../shared/lib/wallClock";
import { overlap } from "./outings";

const PARTS_OF_DAY = ["night", "morning", "afternoon", "evening"];
const PART_MS = 6 * HOUR;

/** "a", "a and b", "a, b and c". */
export function listOf(parts, { t }) {
  if (parts.length < 2) return parts.join("");
  return t("outfit.and", { first: parts.slice(0, -1).join(", "), last: parts.at(-1) });
}

/** The stretch of time that an advice speaks of. A spell's hours outside it go unsaid. */
const horizonOf = ({ now, day, outings }) => ({
  start: Math.max(now, day),
  end: Math.max(day + DAY, outings.at(-1).end),
});

function periodWords({ start, end, isOpenEnded }, advice, { t, hour }) {
  const horizon = horizonOf(advice);
  const [hasBegun, goesOn] = [start <= horizon.start, end >= horizon.end];
  if (!goesOn && !isOpenEnded) {
    return t(`outfit.when.${hasBegun ? "until" : "between"}`, { from: hour(start), to: hour(end) });
  }
  if (!hasBegun) return t("outfit.when.from", { from: hour(start) });
  if (!goesOn) return t(advice.day > advice.now ? "outfit.part.night" : "outfit.when.now");
  if (horizon.end > advice.day + DAY) return t("outfit.when.atLeast", { to: hour(horizon.end) });
  return t(advice.day > advice.now ? "outfit.when.allDay" : "outfit.when.restOfDay");
}

/** "now" or "at 14:00"; `key` chooses another preposition. */
export const momentWords = ({ wall, isNow }, { t, hour }, key = "at") =>
  isNow ? t("outfit.when.now") : t(`outfit.when.${key}`, { from: hour(wall) });

const PREPOSITIONS = { colder: "by", warmer: "by", hotter: "by", ice: "from", glaze: "from" };

/** "around 14:00", "until 11:00", "from 08:00 to 09:00 and from 18:00", "on and off from 09:00". */
export function findingTime({ kind, periods, at, mmAnHour }, advice, locale) {
  // An amount is the whole hour's, and may not be falling this minute.
  if (mmAnHour && at?.isNow) return locale.t("outfit.when.thisHour");
  if (!periods) return momentWords(at, locale, PREPOSITIONS[kind] ?? "around");
  if (periods.length <= 2) {
    return listOf(
      periods.map((period) => periodWords(period, advice, locale)),
      locale,
    );
  }
  const whole = { ...periods.at(-1), start: periods[0].start };
  return locale.t("outfit.when.onAndOff", { when: periodWords(whole, advice, locale) });
}

function partsOfDay({ start, end }) {
  const parts = [];
  for (let wall = Math.floor(start / PART_MS) * PART_MS; wall < end; wall += PART_MS) {
    parts.push(PARTS_OF_DAY[(wall - startOfDay(wall)) / PART_MS]);
  }
  return parts;
}

/** The same with no digit: "in the afternoon", "in the morning and evening". */
export function findingPartOfDay({ periods, at }, advice, locale) {
  const { t } = locale;
  const limits = advice.occasion === "usual" ? [horizonOf(advice)] : advice.outings;
  const met = periods?.flatMap((period) =>
    limits
      .filter((limit) => overlap(limit, period))
      .map(({ start, end }) => ({
        start: Math.max(start, period.start),
        end: Math.min(end, period.end),
      })),
  );
  const parts = [...new Set((met ?? [{ start: at.wall, end: at.wall + 1 }]).flatMap(partsOfDay))];
  if (parts.length > 2 && parts.includes("afternoon")) return t("outfit.part.day");
  const whole = listOf(
    parts.map((part) => t(`outfit.part.${part}`)),
    locale,
  );
  return t(`outfit.part.${parts.join("+")}`, { defaultValue: whole });
}
