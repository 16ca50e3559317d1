import { configQuery } from "../../../shared/queries/configQuery";
import { queryClient } from "../../../shared/queries/queryClient";
import { currentQueries } from "./savedBriefing";

async function fetchAnew(query) {
  // A request from before the process was frozen is dead, and would otherwise be joined.
  await queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
  return queryClient.fetchQuery({ ...query, staleTime: 0 });
}

/**
 * Fetches the data of `widgets` with no screen, all at once and in that order. `onAnswer(widget)`
 * follows each answer. Resolves once every request has ended, and never rejects.
 */
export function fetchBriefing(widgets, onAnswer) {
  const queries = currentQueries();
  const requests = widgets.flatMap((widget) =>
    queries[widget]
      .filter((query) => query.enabled !== false)
      .map((query) => fetchAnew(query).then(() => onAnswer(widget))),
  );
  // The operator's lists decide which assets and feeds the next fetch asks for.
  if (widgets.some((widget) => widget !== "weather")) requests.push(fetchAnew(configQuery));
  return Promise.allSettled(requests);
}
