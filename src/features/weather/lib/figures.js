// Over the hours that know a figure. Where none does, it is unknown, which is never 0.

function over(hours, field, combine) {
  const known = hours.map((hour) => hour[field]).filter((value) => value !== null);
  return known.length ? combine(known) : null;
}

export const highest = (hours, field) => over(hours, field, (values) => Math.max(...values));

export const lowest = (hours, field) => over(hours, field, (values) => Math.min(...values));

/** To a hundredth, as the figures come, so that a sum meets a threshold exactly. */
export const total = (hours, field) =>
  over(hours, field, (values) => Math.round(values.reduce((a, b) => a + b) * 100) / 100);

/** The first hour with the highest figure. */
export const topOf = (hours, field) =>
  hours.reduce((top, hour) => (hour[field] > top[field] ? hour : top));
