import Copy from "../../../shared/components/basics/Copy";
import Sentence from "../../../shared/components/basics/Sentence";
import { Sheet } from "../../../shared/components/gestures";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { describeDay } from "../lib/describeWeather";
import { dayName } from "../lib/words";
import DayChart from "./DayChart";
import HourTable from "./HourTable";

function Hours({ reading, day, DayOutfit }) {
  const locale = useLocale();
  const spells = describeDay(day, reading, locale) || null;
  return (
    <>
      {spells && <Sentence testID="day-spells">{spells}</Sentence>}
      {DayOutfit && <DayOutfit reading={reading} day={day} />}
      {day.hours.length > 1 && <DayChart hours={day.hours} />}
      <Section title={locale.t("weather.day.hours")}>
        <HourTable hours={day.hours} />
      </Section>
    </>
  );
}

export default function DaySheet({ onClose, ...props }) {
  const locale = useLocale();
  const { day } = props;
  return (
    <Sheet title={`${dayName(day, locale)}, ${locale.dayAndMonth(day.wall)}`} onClose={onClose}>
      {day.hours.length > 0 ? (
        <Hours {...props} />
      ) : (
        <Copy tone="muted">{locale.t("weather.day.noHours")}</Copy>
      )}
    </Sheet>
  );
}
