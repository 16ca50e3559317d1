import { createLocale } from "../../../../shared/i18n/createLocale";
import { deviceUses24Hours } from "../../../../shared/lib/device";
import { queryClient } from "../../../../shared/queries/queryClient";
import { useSettings } from "../../../../shared/stores/settingsStore";
import { buildBriefing } from "../../../briefing/lib/buildBriefing";
import { BRIEFING_RECORDS, briefingData } from "../../../briefing/lib/savedBriefing";
import { useLedger } from "../../stores/ledgerStore";
import { freshData } from "./freshData";
import { notificationText } from "./notificationText";

export const currentLocale = () =>
  createLocale({ ...useSettings.getState(), uses24Hours: deviceUses24Hours() });

export const dataFor = (at) => freshData(briefingData(), at, useLedger.getState().forecastAt);

/** The text for a delivery at `at`, from what is in memory. */
export const textAt = (at, locale) =>
  notificationText(buildBriefing(useSettings.getState(), dataFor(at), at), locale);

/** Calls `listener` when anything that the text or the schedule is made from has changed. */
export function watchInputs(listener) {
  const stops = [
    ...BRIEFING_RECORDS.map((store) => store.subscribe(() => listener())),
    queryClient.getQueryCache().subscribe(({ type, action }) => {
      if (type === "removed" || action?.type === "success") listener();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
