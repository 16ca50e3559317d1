import * as v from "valibot";
import { WEEKDAYS } from "../../../shared/lib/wallClock";
import { createRecordStore, movedFromSettings } from "../../../shared/storage/createRecordStore";
import { someOf, wallTime } from "../../../shared/storage/fieldRules";
import { useSettings } from "../../../shared/stores/settingsStore";

/** When the reader wants the notifications. `notifyEnabled` switches the evening's off too. */
export const useSchedule = createRecordStore(
  "schedule",
  {
    notifyEnabled: [v.boolean(), true],
    notifyTime: [wallTime, "08:00"],
    notifyDays: [someOf(WEEKDAYS), WEEKDAYS],
    weekendTime: [v.nullable(wallTime), null],
    // What `weekendTime` was before it was switched off.
    lastWeekendTime: [v.nullable(wallTime), null],
    eveningEnabled: [v.boolean(), false],
    eveningTime: [wallTime, "21:00"],
  },
  movedFromSettings(),
);

export const changeSchedule = (changes) => useSchedule.setState(changes);

export const switchWeekendTime = (isOn) =>
  useSchedule.setState(({ notifyTime, weekendTime, lastWeekendTime }) =>
    isOn
      ? { weekendTime: weekendTime ?? lastWeekendTime ?? notifyTime }
      : { weekendTime: null, lastWeekendTime: weekendTime ?? lastWeekendTime },
  );

export const isNotifying = () =>
  useSettings.getState().onboarded && useSchedule.getState().notifyEnabled;
