const hasHoursAfter = ({ hourly }, at) => hourly.some(({ time }) => Date.parse(time) > at);

/** Throws for an answer without hours while the `saved` one has some left, so that it stays. */
export function unlessPoorer(answer, saved) {
  const at = Date.parse(answer.fetchedAt);
  if (saved && hasHoursAfter(saved, at) && !hasHoursAfter(answer, at)) {
    throw new Error("The weather came without its hours.");
  }
  return answer;
}
