import * as v from "valibot";
import { createRecordStore, movedFromSettings } from "../storage/createRecordStore";

export const TEMP_UNITS = ["C", "F"];

export const useUnits = createRecordStore(
  "units",
  { tempUnit: [v.picklist(TEMP_UNITS), "C"] },
  movedFromSettings(),
);
