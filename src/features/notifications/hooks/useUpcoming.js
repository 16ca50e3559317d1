import { DAY } from "../../../../contract/time";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { startOfDay } from "../../../shared/lib/wallClock";
import { useNow } from "../../../shared/stores/clockStore";
import { isEvening } from "../lib/planning/slots";
import { useStatus } from "../stores/statusStore";

/** The next `morning` and `evening` entry that the system holds. */
export function useUpcoming() {
  const now = useNow();
  const ahead = useStatus((status) => status.upcoming).filter(({ at }) => at > now);
  return { morning: ahead.find((entry) => !isEvening(entry)), evening: ahead.find(isEvening) };
}

/** "Next: tomorrow at 08:00". */
export function useDueWords(entry) {
  const { t, dayAndMonth, time } = useLocale();
  const now = useNow();
  const wallOf = useStatus((status) => status.wallOf);
  if (!entry) return null;
  const daysAhead = (startOfDay(entry.wall) - startOfDay(wallOf(now))) / DAY;
  return t(`notifications.next.${["today", "tomorrow"][daysAhead] ?? "later"}`, {
    weekday: t(`notifications.onDay.${new Date(entry.wall).getUTCDay()}`),
    date: dayAndMonth(entry.wall),
    time: time(entry.wall),
  });
}
