import * as v from "valibot";
import { LANGUAGES } from "../../../contract/records/fields";
import { deviceLanguage } from "../lib/device";
import { createRecordStore, movedFromSettings } from "../storage/createRecordStore";
import { THEME_IDS } from "../styles/themes";

export const APPEARANCES = ["light", "dark", "system"];

/** What every screen goes by. Each feature keeps its own settings in a record of its own. */
export const useSettings = createRecordStore(
  "general",
  {
    language: [v.picklist(LANGUAGES), deviceLanguage],
    appearance: [v.picklist(APPEARANCES), "system"],
    themeId: [v.picklist(THEME_IDS), "blue"],
    onboarded: [v.boolean(), false],
  },
  movedFromSettings(),
);

export const changeSettings = (changes) => useSettings.setState(changes);
