import { DAY } from "../../../../contract/time";
import { useLocale } from "../../i18n/LocaleProvider";
import { WEEKDAYS } from "../../lib/wallClock";
import Chips from "./Chips";

const A_SUNDAY = Date.UTC(2026, 0, 4);

/** A round chip for each of `days`, numbered as in `WEEKDAYS`. The rest is as for `Chips`. */
export default function WeekdayChips({ days = WEEKDAYS, ...rest }) {
  const { weekday, shortWeekday } = useLocale();
  const options = days.map((value) => ({
    value,
    label: shortWeekday(A_SUNDAY + value * DAY),
    spoken: weekday(A_SUNDAY + value * DAY),
  }));
  return <Chips options={options} layout="round" {...rest} />;
}
