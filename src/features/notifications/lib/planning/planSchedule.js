import { DAY, HOUR, MINUTE } from "../../../../../contract/time";
import { dateOf } from "../../../../shared/lib/wallClock";
import { WIDEST_OFFSET_MS } from "./slots";

// Around its time an entry may be firing, or held back by an inexact alarm, so it is left alone.
const HANDS_OFF_BEFORE_MS = MINUTE;
const HANDS_OFF_AFTER_MS = 2 * HOUR;
// A clock set back by less than this does not bring a delivery back.
const SMALL_CLOCK_CHANGE_MS = 12 * HOUR;
// Longer than any journey can repeat a date.
const SPENT_KEPT_MS = 3 * DAY;

const isFiring = ({ at }, now) => at - HANDS_OFF_BEFORE_MS <= now && now <= at + HANDS_OFF_AFTER_MS;

/** The system never says what it delivered: what was written and is gone must have been. */
function spentEntries({ written, followsZone }, pendingById, today, now) {
  // If the farthest is gone too, the schedule was wiped, not delivered.
  const isWiped = !pendingById.has(written.at(-1)?.id);
  return written.filter(({ id, date, time, at }) => {
    if (pendingById.has(id) || now - at > SPENT_KEPT_MS) return false;
    if (at <= now || isWiped) return at <= now;
    // The reader may have been further east since it was written.
    const hasComeSomewhere = Date.parse(`${date}T${time}Z`) - WIDEST_OFFSET_MS <= now;
    return date === today || at - now < SMALL_CLOCK_CHANGE_MS || (followsZone && hasComeSomewhere);
  });
}

const isSame = (entry, time, text) =>
  ["time", "at", "isPinned"].every((field) => entry?.[field] === time[field]) &&
  entry.title === text.title &&
  entry.body === text.body;

/**
 * What must change for the system to hold exactly one entry for each of `slots`. `written` is the
 * ledger, oldest first. `textFor(slot, isNext)` gives `{title, body, hasFigures}`, and `rearm` is
 * how many of the nearest entries to write even if they look right.
 */
export function planSchedule({ slots, pending, textFor, wallOf, rearm, ...history }, now) {
  const today = dateOf(wallOf(now));
  const pendingById = new Map(pending.map((entry) => [entry.id, entry]));
  const spent = spentEntries(history, pendingById, today, now);
  const keep = new Set();
  const upcoming = [];
  const write = [];

  for (const slot of slots) {
    // A time that the reader has just changed starts afresh, even after today's delivery.
    const isThisSlot = (entry) => entry?.id === slot.id && entry.time === slot.time;
    const entry = pendingById.get(slot.id);
    const held = isThisSlot(entry) ? entry : null;
    if (held && isFiring(held, now)) {
      keep.add(slot.id);
      if (slot.at > now) upcoming.push(slot);
      continue;
    }
    // Travel east skipped today's time, but the old zone's is still to come.
    const isDelayed = slot.date === today && held?.at > now && dateOf(wallOf(held.at)) === today;
    const due =
      slot.at > now
        ? slot
        : isDelayed && { ...slot, wall: wallOf(held.at), at: held.at, isPinned: true };
    if (!due || spent.some(isThisSlot)) continue;

    const { hasFigures, ...text } = textFor(due, upcoming.length === 0);
    // Figures are true for one instant, so they must not follow the reader into another zone.
    const time = { ...due, isPinned: due.isPinned || hasFigures };
    if (upcoming.length < rearm || !isSame(entry, time, text)) write.push({ time, text });
    keep.add(slot.id);
    upcoming.push(time);
  }

  return {
    spent,
    kept: pending.filter(({ id }) => keep.has(id)),
    cancel: pending.filter(({ id }) => !keep.has(id)).map(({ id }) => id),
    write,
    upcoming,
  };
}

/** Entries of other days. One from just before midnight stays until it has had time to be seen. */
export const outdatedEntries = (shown, wallOf, now) =>
  shown.filter((entry) => entry.date !== dateOf(wallOf(now)) && !isFiring(entry, now));
