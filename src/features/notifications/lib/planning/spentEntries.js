import { DAY, HOUR } from "../../../../../contract/time";
import { WIDEST_OFFSET_MS } from "./slots";

// A clock set back by less than this does not bring a delivery back.
const SMALL_CLOCK_CHANGE_MS = 12 * HOUR;
// Longer than any journey can repeat a date.
const SPENT_KEPT_MS = 3 * DAY;

/**
 * The system never says what it delivered: what was written and is gone must have been. `written`
 * is the ledger, oldest first.
 */
export function spentEntries({ written, pending, followsZone }, today, now) {
  const pendingIds = new Set(pending.map(({ id }) => id));
  // If the farthest is gone too, the schedule was wiped, not delivered.
  const isWiped = !pendingIds.has(written.at(-1)?.id);
  return written.filter(({ id, date, time, at }) => {
    if (pendingIds.has(id) || now - at > SPENT_KEPT_MS) return false;
    if (at <= now || isWiped) return at <= now;
    // The reader may have been further east since it was written.
    const hasComeSomewhere = Date.parse(`${date}T${time}Z`) - WIDEST_OFFSET_MS <= now;
    return date === today || at - now < SMALL_CLOCK_CHANGE_MS || (followsZone && hasComeSomewhere);
  });
}
