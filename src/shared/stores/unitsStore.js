import * as v from "valibot";
import { deviceLanguage, deviceRegion } from "../lib/device";
import { createRecordStore, movedFromSettings } from "../storage/createRecordStore";

export const TEMP_UNITS = ["C", "F"];
export const WIND_UNITS = ["kph", "mps", "mph"];

const FAHRENHEIT_REGIONS = ["US", "PR", "GU", "VI", "BS", "BZ", "KY"];
const MPH_REGIONS = [...FAHRENHEIT_REGIONS, "GB", "IM", "JE", "GG"];
const MPS_REGIONS = [
  "RU",
  "BY",
  "KZ",
  "UA",
  "EE",
  "LV",
  "LT",
  "FI",
  "SE",
  "NO",
  "DK",
  "IS",
  "JP",
  "KR",
];

/** The units of the forecasts that a reader is used to. */
export function usualUnits(language = deviceLanguage(), region = deviceRegion()) {
  const tempUnit = FAHRENHEIT_REGIONS.includes(region) ? "F" : "C";
  if (language === "ru" || MPS_REGIONS.includes(region)) return { tempUnit, windUnit: "mps" };
  return { tempUnit, windUnit: MPH_REGIONS.includes(region) ? "mph" : "kph" };
}

export const useUnits = createRecordStore(
  "units",
  {
    tempUnit: [v.picklist(TEMP_UNITS), () => usualUnits().tempUnit],
    windUnit: [v.picklist(WIND_UNITS), () => usualUnits().windUnit],
  },
  // Format 1 had one choice for both.
  movedFromSettings(({ tempUnit }) =>
    tempUnit === "F" ? { tempUnit, windUnit: "mph" } : { tempUnit: "C", windUnit: "kph" },
  ),
);

/** Saved at the end of setup, so that a later change of language or region leaves them alone. */
export const adoptUsualUnits = (language) => useUnits.setState(usualUnits(language));
