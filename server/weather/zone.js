import { LRUCache } from "lru-cache";
import { DAY, MINUTE } from "../../contract/time.js";

const formats = new LRUCache({
  max: 500,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat("en", { timeZone, hour: "numeric", timeZoneName: "longOffset" }),
});

/** Gives `(time) => minutes east of UTC` for an IANA zone, or null if the zone is unknown. */
export function offsetReader(timeZone) {
  let format;
  try {
    format = formats.memo(timeZone);
  } catch {
    return null;
  }
  return (time) => {
    const [, sign, hours, minutes] = /GMT([+-])(\d+):(\d+)/.exec(format.format(time)) ?? [];
    return sign ? (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) + 0 : 0;
  };
}

function firstMinuteOfChange(offsetAt, from, to) {
  const offsetBefore = offsetAt(from);
  let [before, after] = [Math.floor(from / MINUTE), Math.ceil(to / MINUTE)];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(middle * MINUTE) === offsetBefore) before = middle;
    else after = middle;
  }
  return after * MINUTE;
}

/** The offset at `from`, then each clock change up to `to`. */
export function offsetsBetween(offsetAt, from, to) {
  const offsets = [{ from, minutes: offsetAt(from) }];
  for (let start = from; start < to; start += DAY) {
    const end = Math.min(start + DAY, to);
    const minutes = offsetAt(end);
    if (minutes !== offsets.at(-1).minutes) {
      offsets.push({ from: firstMinuteOfChange(offsetAt, start, end), minutes });
    }
  }
  return offsets;
}
