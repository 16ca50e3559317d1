import { DAY, MINUTE } from "../../contract/time";

// Zone rules from Node's own database, so that the simulated system shares no sums with the app.

const formats = new Map();
const dayOffsets = new Map();

function lookUp(timeZone, at) {
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" }));
  }
  const [, sign, hours = 0, minutes = 0] = /GMT(?:(.)(\d\d):(\d\d))?/.exec(
    formats.get(timeZone).format(at),
  );
  return (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes));
}

function offsetOnDay(zone, day) {
  const key = `${zone} ${day}`;
  if (!dayOffsets.has(key)) dayOffsets.set(key, lookUp(zone, day * DAY));
  return dayOffsets.get(key);
}

/** Minutes ahead of UTC. */
export function offsetIn(zone, at) {
  const day = Math.floor(at / DAY);
  const offset = offsetOnDay(zone, day);
  return offset === offsetOnDay(zone, day + 1) ? offset : lookUp(zone, at);
}

export const wallIn = (zone, at) => at + offsetIn(zone, at) * MINUTE;

/** Every instant at which the zone's clocks read `wall`: none in a gap, two in an overlap. */
export function instantsIn(zone, wall) {
  const offsets = new Set([wall - DAY, wall + DAY].map((at) => offsetIn(zone, at)));
  return [...offsets].map((each) => wall - each * MINUTE).filter((at) => wallIn(zone, at) === wall);
}

/** The first of them, or in a gap the instant by the offset before it. */
export const instantIn = (zone, wall) =>
  instantsIn(zone, wall)[0] ?? wall - offsetIn(zone, wall - DAY) * MINUTE;

/** "2027-03-03 08:00" as a wall value, and back. */
export const parseWall = (text) => Date.parse(`${text.replace(" ", "T")}Z`);
export const formatWall = (wall) => new Date(wall).toISOString().slice(0, 16).replace("T", " ");
