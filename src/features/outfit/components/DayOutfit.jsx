import { useMemo } from "react";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { adviseDay } from "../lib/adviseOutfit";
import { occasionWords } from "../lib/describeOutfit";
import { useOutfit } from "../stores/outfitStore";
import AdviceBody from "./AdviceBody";

/** The outfit for one `day` of a reading. It stands beside that day's hours, so needs no picture. */
export default function DayOutfit({ reading, day }) {
  const locale = useLocale();
  const record = useOutfit();
  const advice = useMemo(() => adviseDay(reading, record, day.wall), [reading, record, day.wall]);
  if (!advice) return null;
  // The sheet's own sentence has just given the hours of rain and snow.
  const notes = advice.notes.filter(({ kind }) => kind !== "rain" && kind !== "snow");
  return (
    <Section testID="day-outfit" title={occasionWords(advice, locale) ?? locale.t("outfit.title")}>
      <AdviceBody advice={{ ...advice, notes }} headline="title" hasPicture={false} />
    </Section>
  );
}
