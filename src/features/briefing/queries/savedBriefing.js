import { configQuery, currentConfig } from "../../../shared/queries/configQuery";
import { queryClient } from "../../../shared/queries/queryClient";
import { answerOf, restoreQueries } from "../../../shared/queries/savedQueries";
import { loadRecords } from "../../../shared/storage/createRecordStore";
import { briefingInputs, briefingQueries, mapWidgets } from "../lib/briefingInputs";
import { BRIEFING_RECORDS, currentRecords, watchRecords } from "../stores/briefingRecords";

// The briefing's inputs outside React: for start-up, the notification and the background task.

export const currentQueries = () => briefingQueries(currentRecords(), currentConfig());

/** Reads from the device only what the briefing shows. False if a record could not be read. */
export async function loadSavedBriefing() {
  const [isWhole] = await Promise.all([
    loadRecords(BRIEFING_RECORDS),
    restoreQueries([configQuery]),
  ]);
  await restoreQueries(Object.values(currentQueries()).flat());
  return isWhole;
}

/** From memory, so `loadSavedBriefing` comes first. */
export const currentInputs = () =>
  briefingInputs(currentRecords(), currentConfig(), mapWidgets(currentQueries(), answerOf));

/** Calls `listener` when a record or an answer has changed. */
export function watchInputs(listener) {
  const stops = [
    watchRecords(listener),
    queryClient.getQueryCache().subscribe(({ type, action }) => {
      if (type === "removed" || action?.type === "success") listener();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
