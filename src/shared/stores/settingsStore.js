import * as v from "valibot";
import { CATEGORIES } from "../../../contract/records/config";
import { LANGUAGES } from "../../../contract/records/fields";
import { place } from "../../../contract/records/place";
import { deviceLanguage } from "../lib/device";
import { THEME_IDS } from "../styles/themes";
import { createRecordStore, salvagedList } from "../storage/createRecordStore";

export const WIDGETS = ["weather", "markets", "news"];
export const APPEARANCES = ["light", "dark", "system"];
export const TEMP_UNITS = ["C", "F"];
export const COMFORTS = ["runsCold", "neutral", "runsWarm"];
/** Monday first, numbered as `Date.getDay` does. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const wallTime = v.pipe(v.string(), v.isoTime());
const someOf = (options) =>
  v.pipe(
    salvagedList(v.picklist(options)),
    v.transform((chosen) => options.filter((option) => chosen.includes(option))),
    v.nonEmpty(),
  );
const perWidget = (value) => Object.fromEntries(WIDGETS.map((widget) => [widget, value]));

export const useSettings = createRecordStore("settings", {
  language: [v.picklist(LANGUAGES), deviceLanguage],
  appearance: [v.picklist(APPEARANCES), "system"],
  themeId: [v.picklist(THEME_IDS), "blue"],
  tempUnit: [v.picklist(TEMP_UNITS), "C"],
  widgets: [v.object(perWidget(v.fallback(v.boolean(), true))), perWidget(true)],
  favouriteCategories: [someOf(CATEGORIES), ["world"]],
  notifyEnabled: [v.boolean(), true],
  notifyTime: [wallTime, "08:00"],
  notifyDays: [someOf(WEEKDAYS), WEEKDAYS],
  weekendTime: [v.nullable(wallTime), null],
  locationMode: [v.picklist(["gps", "manual"]), "gps"],
  manualPlace: [v.nullable(place), null],
  hoursOut: [v.object({ from: wallTime, to: wallTime }), { from: "08:00", to: "20:00" }],
  comfort: [v.picklist(COMFORTS), "neutral"],
  onboarded: [v.boolean(), false],
});

export const changeSettings = (changes) => useSettings.setState(changes);

/** `chosen` with `option` switched, in the order of `options`; null where none would be left. */
export function toggledKeepingOne(options, chosen, option) {
  const next = options.filter((each) => chosen.includes(each) !== (each === option));
  return next.length ? next : null;
}
