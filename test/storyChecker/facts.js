// What a snapshot says, worked out afresh: nothing here may come from the app's own reading.

const HOUR = 3_600_000;
const within = (value, low, high) => value !== null && value >= low && value <= high;
const isSnowCode = (code) => within(code, 71, 77) || within(code, 85, 86);
const isWetCode = (code) => code >= 51;
const isGlazeCode = (code) => [56, 57, 66, 67].includes(code);

/** The forms that an hour's fall may fairly be called: both, where the forecast leaves it open. */
function formsOf({ precipMm, snowCm, conditionCode, tempC }, next) {
  if (isGlazeCode(conditionCode)) return ["rain"];
  if (precipMm >= 0.1 && snowCm !== null) {
    const share = snowCm / 0.7 / precipMm;
    return share > 0.6 ? ["snow"] : share < 0.4 ? ["rain"] : ["rain", "snow"];
  }
  if (isWetCode(conditionCode)) return [isSnowCode(conditionCode) ? "snow" : "rain"];
  return tempC > 0 && !isSnowCode(next?.conditionCode ?? null) ? ["rain"] : ["rain", "snow"];
}

/** Each hour has `clock`, its hours since the place's last midnight. The snapshot is a fresh one. */
export function factsOf(snapshot, now) {
  const localOf = (at) =>
    at + snapshot.utcOffsets.findLast(({ from }) => Date.parse(from) <= at).minutes * 60_000;
  const midnight = localOf(now) - (localOf(now) % (24 * HOUR));
  const clockOf = (at) => (localOf(at) - midnight) / HOUR;

  const all = [...snapshot.pastHours, ...snapshot.hourly].map((row, index, rows) => {
    const at = Date.parse(row.time);
    const { rainChancePct: chance, precipMm, conditionCode: code } = row;
    const hasAmount = precipMm === null ? isWetCode(code) && chance !== 0 : precipMm >= 0.1;
    const isLikely = chance === null ? hasAmount : chance >= 40;
    const isPossible = isLikely || hasAmount || chance >= 25;
    const hour = {
      ...row,
      clock: clockOf(at),
      isOver: at + HOUR <= now,
      forms: formsOf(row, rows[index + 1]),
      isLikely,
      isPossible,
      isThundery: isPossible && code >= 95,
      isGlazed: isPossible && isGlazeCode(code),
    };
    if (hour.isOver || at > now) return hour;

    const { tempC, feelsLikeC, windKph, conditionCode: seen } = snapshot;
    const isFalling = isWetCode(seen) && (seen < 95 || isPossible);
    return {
      ...hour,
      tempC,
      feelsLikeC,
      windKph,
      gustKph: row.gustKph && Math.max(row.gustKph, windKph),
      conditionCode: seen,
      ...(isFalling && {
        isFalling,
        isLikely: true,
        isPossible: true,
        rainChancePct: 100,
        forms: [isSnowCode(seen) ? "snow" : "rain"],
        isThundery: hour.isThundery || seen >= 95,
        isGlazed: hour.isGlazed || isGlazeCode(seen),
        isPouring: [65, 82, 86].includes(seen),
      }),
    };
  });

  const coming = all.filter((hour) => !hour.isOver);
  return {
    all,
    clock: clockOf(now),
    present: coming[0],
    /** The coming hours that overlap `from` to `to`. */
    between: (from, to) => coming.filter(({ clock }) => clock + 1 > from && clock < to),
  };
}

export const mayBe = (form) => (hour) => hour.isLikely && hour.forms.includes(form);
export const surely = (form) => (hour) => mayBe(form)(hour) && hour.forms.length === 1;

export const figures = (hours, field) =>
  hours.map((hour) => hour[field]).filter((value) => value !== null);
export const most = (hours, field) => Math.max(...figures(hours, field));
export const least = (hours, field) => Math.min(...figures(hours, field));
export const sum = (hours, field) => figures(hours, field).reduce((a, b) => a + b, 0);

export const numberIn = (text) => Number(text.replace("−", "-"));
/** Whether a printed figure is `value`, rounded. */
export const reads = (text, value) => Math.abs(numberIn(text) - value) <= 0.5001;
