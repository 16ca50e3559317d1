import { DAY, HOUR, MINUTE } from "../../../../../contract/time";
import { deviceOffset, deviceWall, startOfDay } from "../../../../shared/lib/wallClock";
import { notifier } from "./notifier";
import { WIDEST_OFFSET_MS } from "../planning/slots";

// A clock has `wallOf(at)`, and `deliveryOf(slot)`, which gives a slot its instant.

// Noon on these days is still ahead in every zone. The far one tells apart zones that agree today.
const PROBE_DAYS = [2, 58];

/** The first time the clock reads `wall`; 03:30 for a 02:30 that a clock change skips. */
function instantOf(wall) {
  const [before, after] = [wall - DAY, wall + DAY].map((at) => wall - deviceOffset(at) * MINUTE);
  return [before, after].find((at) => deviceWall(at) === wall) ?? before;
}

const engineClock = {
  wallOf: deviceWall,
  deliveryOf(slot) {
    const at = instantOf(slot.wall);
    const wall = deviceWall(at);
    // A wall time that never comes might never fire.
    return { ...slot, wall, at, isPinned: wall !== slot.wall };
  },
};

const systemClock = (offset) => ({
  wallOf: (at) => at + offset,
  async deliveryOf(slot) {
    const next = await notifier.nextInstantOf(slot.wall);
    // For a time that has passed, the system answers with next year's.
    const isThisYear = Math.abs(next - slot.wall) <= WIDEST_OFFSET_MS;
    return { ...slot, at: isThisYear ? next : slot.wall - offset, isPinned: false };
  },
});

/** Hermes keeps its time zone until the process restarts, so the system is asked as a check. */
export async function readPhoneClock(now) {
  const probes = PROBE_DAYS.map((days) => startOfDay(now) + days * DAY + 12 * HOUR);
  const answers = await Promise.all(probes.map((wall) => notifier.nextInstantOf(wall)));
  const isStale = !answers.includes(null) && answers.some((at, i) => at !== instantOf(probes[i]));
  return isStale ? systemClock(probes[0] - answers[0]) : engineClock;
}
