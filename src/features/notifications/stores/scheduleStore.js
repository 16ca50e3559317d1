import * as v from "valibot";
import { WEEKDAYS } from "../../../shared/lib/wallClock";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { someOf, wallTime } from "../../../shared/storage/fieldRules";

/** When the reader wants the notification. */
export const useSchedule = createRecordStore(
  "schedule",
  {
    notifyEnabled: [v.boolean(), true],
    notifyTime: [wallTime, "08:00"],
    notifyDays: [someOf(WEEKDAYS), WEEKDAYS],
    weekendTime: [v.nullable(wallTime), null],
  },
  movedFromSettings(),
);

export const changeSchedule = (changes) => useSchedule.setState(changes);
