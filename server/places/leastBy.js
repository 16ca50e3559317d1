/** The first item with the lowest measure, or undefined for none. */
export function leastBy(items, measure) {
  let [least, lowest] = [undefined, Infinity];
  for (const item of items) {
    const value = measure(item);
    if (value < lowest) [least, lowest] = [item, value];
  }
  return least;
}
