import { HOUR, SECOND } from "../../../../../contract/time";
import { dateOf } from "../../../../shared/lib/wallClock";
import { spentEntries } from "./spentEntries";

/** iOS keeps no more, and has been seen to drop them all. */
const MAX_PENDING = 64;

/** This near its time, writing an entry again could lose it or deliver it twice. */
export const FIRING_MS = 2 * SECOND;
// An inexact alarm holds an entry back for about an hour.
const OVERDUE_MS = 2 * HOUR;

const isOnItsWay = ({ at }, now) => at - FIRING_MS <= now && now <= at + OVERDUE_MS;

// A time that the reader has just changed starts afresh, even after today's delivery.
const isFor = (slot) => (entry) => entry.id === slot.id && entry.time === slot.time;

const isSame = (held, entry) =>
  ["at", "isPinned", "madeFor", "title", "body"].every((field) => held?.[field] === entry[field]);

/** An entry on its way stays, unless it is late and the reader has since changed what it says. */
function isUntouchable(held, { madeFor, now }) {
  if (!held || !isOnItsWay(held, now)) return false;
  return now <= held.at + FIRING_MS || (held.madeFor ?? madeFor) === madeFor;
}

/** The delivery that a slot is still owed, or null if its time has gone. */
function stillDue(slot, held, { wallOf, today, now }) {
  if (slot.at > now) return slot;
  if (!held) return null;
  const atHeldTime = { ...slot, wall: wallOf(held.at), at: held.at, isPinned: true };
  if (isOnItsWay(held, now)) return { ...atHeldTime, isOverdue: true };
  // Travel east skipped today's time, but the old zone's is still to come.
  const isDelayed = slot.date === today && held.at > now && dateOf(atHeldTime.wall) === today;
  return isDelayed ? atHeldTime : null;
}

/** One `{action, entry}` for each of the slots, mornings or evenings, that is to be delivered. */
function planSeries(slots, context) {
  const { pending, spent, textFor, madeFor, rearm, now } = context;
  const steps = [];
  let ahead = 0;
  for (const slot of slots) {
    const held = pending.find(isFor(slot));
    if (isUntouchable(held, context)) {
      steps.push({ action: "keep", entry: { ...held, ...(slot.at > now && slot) } });
      continue;
    }
    const delivery = stillDue(slot, held, context);
    if (!delivery || spent.some(isFor(slot))) continue;
    const text = textFor(delivery, { isNext: ahead === 0, isLast: slot === slots.at(-1) });
    if (!text) continue;

    const { isOverdue, ...timing } = delivery;
    const { title, body, hasFigures } = text;
    // Figures are true for one instant, so they must not follow the reader into another zone.
    const entry = { ...timing, isPinned: timing.isPinned || hasFigures, madeFor, title, body };
    const isRight = ahead >= rearm && isSame(held, entry);
    steps.push({ action: isOverdue ? "show" : isRight ? "keep" : "write", entry });
    if (!isOverdue) ahead += 1;
  }
  return steps;
}

/**
 * What must change for the system to hold one entry for each slot that has a text.
 *
 * `textFor(delivery, {isNext, isLast})` gives `{title, body, hasFigures}` or null. `madeFor` names
 * the reader's choices that the texts follow. `rearm` is how many of the nearest mornings, and
 * evenings, to write even if they look right.
 */
export function planSchedule({ mornings, evenings, ...given }, now) {
  const { pending, wallOf } = given;
  const today = dateOf(wallOf(now));
  const spent = spentEntries(given, today, now);
  const steps = [mornings, evenings]
    .flatMap((slots) => planSeries(slots, { ...given, spent, today, now }))
    // The farthest evenings give way.
    .slice(0, MAX_PENDING)
    .sort((a, b) => a.entry.at - b.entry.at);
  const entriesTo = (...actions) =>
    steps.filter(({ action }) => actions.includes(action)).map(({ entry }) => entry);
  const held = entriesTo("keep", "write");
  const stays = ({ id }) => held.some((entry) => entry.id === id);

  return {
    spent,
    kept: pending.filter(stays),
    cancel: pending.filter((entry) => !stays(entry)).map(({ id }) => id),
    show: entriesTo("show"),
    write: entriesTo("write"),
    upcoming: held.filter(({ at }) => at > now),
  };
}

/** Entries of other days. One from just before midnight stays until it has had time to be seen. */
export const outdatedEntries = (shown, wallOf, now) =>
  shown.filter((entry) => entry.date !== dateOf(wallOf(now)) && !isOnItsWay(entry, now));
