import { createLocale } from "../../../../shared/i18n/createLocale";
import { deviceUses24Hours } from "../../../../shared/lib/device";
import { useSettings } from "../../../../shared/stores/settingsStore";
import { useUnits } from "../../../../shared/stores/unitsStore";
import { buildBriefing } from "../../../briefing/lib/buildBriefing";
import { currentInputs } from "../../../briefing/queries/savedBriefing";
import { useLedger } from "../../stores/ledgerStore";
import { freshData } from "./freshData";
import { notificationText } from "./notificationText";

export const currentLocale = () =>
  createLocale({
    ...useSettings.getState(),
    ...useUnits.getState(),
    uses24Hours: deviceUses24Hours(),
  });

export const dataFor = (at) => freshData(currentInputs(), at, useLedger.getState().forecastAt);

/** The text for a delivery at `at`, from what is in memory. */
export const textAt = (at, locale) => notificationText(buildBriefing(dataFor(at), at), locale);
