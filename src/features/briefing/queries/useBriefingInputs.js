import { useMemo } from "react";
import { useStable } from "../../../shared/hooks/useStable";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { briefingInputs, briefingQueries, mapWidgets } from "../lib/briefingInputs";
import { useRecords } from "../stores/briefingRecords";

/** The briefing's `inputs`, kept current, and the query results that they came from. */
export function useBriefingInputs() {
  const records = useRecords();
  const configResult = useConfigQuery();
  const { config, isSettled } = configResult;
  const queries = useMemo(() => briefingQueries(records, config), [records, config]);
  const results = {
    weather: useSavedQueries(queries.weather),
    markets: useSavedQueries(queries.markets),
    // The bundled lists are only for when the operator's cannot be had.
    news: useSavedQueries(queries.news, { active: isSettled }),
  };
  const answers = useStable(mapWidgets(results, (result) => result.data));
  const inputs = useMemo(
    () => briefingInputs(records, config, answers),
    [records, config, answers],
  );
  return { inputs, widgets: records.widgets, results, configResult };
}
