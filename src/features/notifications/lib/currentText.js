import { createLocale } from "../../../shared/i18n/createLocale";
import { isInFront } from "../../../shared/lib/appState";
import { deviceUses24Hours } from "../../../shared/lib/device";
import { useSettings } from "../../../shared/stores/settingsStore";
import { useUnits } from "../../../shared/stores/unitsStore";
import { currentInputs } from "../../briefing/queries/savedBriefing";
import { useWidgets } from "../../briefing/stores/widgetsStore";
import { useLedger } from "../stores/ledgerStore";
import { deliveryText } from "./wording/deliveryText";

export const currentLocale = () =>
  createLocale({
    ...useSettings.getState(),
    ...useUnits.getState(),
    uses24Hours: deviceUses24Hours(),
  });

/** The choices that would make a text wrong for the reader, were they to change. */
function choicesBehind({ place, isFormerPlace }, { language }) {
  const where = isFormerPlace ? "moved" : [place?.lat, place?.lon];
  return JSON.stringify([language, useUnits.getState(), useWidgets.getState(), where]);
}

/** `textFor` and `madeFor`, as `planSchedule` takes them, from what is in memory. */
export function currentWriter(wallOf) {
  const inputs = currentInputs();
  const locale = currentLocale();
  const { forecastAt } = useLedger.getState();
  const context = { now: Date.now(), isReading: isInFront(), forecastAt, wallOf, locale };
  return {
    textFor: (delivery, position) => deliveryText(inputs, delivery, { ...context, ...position }),
    madeFor: choicesBehind(inputs, locale),
  };
}
