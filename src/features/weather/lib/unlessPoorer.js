const hasHoursAfter = ({ hourly }, at) => hourly.some(({ time }) => Date.parse(time) > at);

/** The `answer`, or the `saved` forecast marked as old where only that one has hours left. */
export function unlessPoorer(answer, saved) {
  const at = Date.parse(answer.fetchedAt);
  const isPoorer = saved && hasHoursAfter(saved, at) && !hasHoursAfter(answer, at);
  return isPoorer ? { ...saved, stale: true } : answer;
}
