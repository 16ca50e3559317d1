import * as v from "valibot";
import { calendarDate } from "../../../../contract/records/fields";
import { WEEKDAYS } from "../../../shared/lib/wallClock";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { salvagedList, someOf, wallTime } from "../../../shared/storage/fieldRules";
import { areSoundEdges, COMFORT_SHIFT_C } from "../lib/bands";
import { VERDICTS } from "../lib/learning";
import { MOST_OUTINGS, USUAL_HOURS } from "../lib/outings";
import { USUAL_READER } from "../lib/reader";

export const COMFORTS = Object.keys(COMFORT_SHIFT_C);
export const TRAVELS = ["foot", "bike"];
export const RAIN_GEAR = ["umbrella", "raincoat"];

const degrees = v.pipe(v.number(), v.integer());
const outingList = v.pipe(
  salvagedList(v.object({ from: wallTime, to: wallTime })),
  v.transform((outings) => outings.slice(0, MOST_OUTINGS)),
);
const answer = v.object({
  date: calendarDate,
  verdict: v.picklist(VERDICTS),
  learnedBeforeC: degrees,
});

// Format 1 stored the usual hours for everyone, so only other hours are the reader's own.
function fromSettings({ hoursOut, comfort }) {
  const isUsual = hoursOut?.from === USUAL_HOURS.from && hoursOut?.to === USUAL_HOURS.to;
  const isOwn = !isUsual && v.is(wallTime, hoursOut?.from) && v.is(wallTime, hoursOut?.to);
  return { outings: isOwn ? { workday: [hoursOut], dayOff: [hoursOut] } : null, comfort };
}

/** `outings` is null until the reader states them. */
export const useOutfit = createRecordStore(
  "outfit",
  {
    outings: [
      v.nullable(v.object({ workday: outingList, dayOff: outingList })),
      USUAL_READER.outings,
    ],
    workdays: [someOf(WEEKDAYS), USUAL_READER.workdays],
    travel: [v.picklist(TRAVELS), USUAL_READER.travel],
    rainGear: [v.picklist(RAIN_GEAR), USUAL_READER.rainGear],
    wasInvited: [v.boolean(), false],
    comfort: [v.picklist(COMFORTS), USUAL_READER.comfort],
    edges: [v.pipe(v.array(degrees), v.check(areSoundEdges)), USUAL_READER.edges],
    itemsOff: [salvagedList(v.string()), USUAL_READER.itemsOff],
    learnedC: [degrees, USUAL_READER.learnedC],
    answer: [v.nullable(answer), null],
    firstAdvisedOn: [v.nullable(calendarDate), null],
  },
  movedFromSettings(fromSettings),
);
