import * as v from "valibot";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { wallTime } from "../../../shared/storage/fieldRules";
import { USUAL_HOURS } from "../lib/hoursOut";

export const COMFORTS = ["runsCold", "neutral", "runsWarm"];

// Format 1 stored the usual hours for everyone, so only other hours are the reader's own.
function fromSettings({ hoursOut, comfort }) {
  const isUsual = hoursOut?.from === USUAL_HOURS.from && hoursOut?.to === USUAL_HOURS.to;
  return { hoursOut: isUsual ? null : hoursOut, comfort };
}

/** `hoursOut` is null until the reader states them. */
export const useOutfit = createRecordStore(
  "outfit",
  {
    hoursOut: [v.nullable(v.object({ from: wallTime, to: wallTime })), null],
    comfort: [v.picklist(COMFORTS), "neutral"],
  },
  movedFromSettings(fromSettings),
);
