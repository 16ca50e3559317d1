/**
 * What screens need to know of the queries behind a block. `answers` are the records on show,
 * each with its `fetchedAt`, `sample` and `stale`.
 */
export function describeSource({ results, answers, currentForMs }) {
  const times = answers.map((answer) => Date.parse(answer.fetchedAt));
  return {
    currentForMs,
    fetchedAt: times.length ? Math.min(...times) : null,
    sample: answers.some((answer) => answer.sample),
    isLoading: results.some((result) => result.isPending || result.isFetching),
    // One dead feed among live ones is no outage.
    isFailing:
      results.length > 0 &&
      (results.every((result) => result.isError) ||
        (answers.length > 0 && answers.every((answer) => answer.stale))),
    refresh: () => Promise.all(results.map((result) => result.refetch())),
  };
}
