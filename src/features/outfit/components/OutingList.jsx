import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import IconButton from "../../../shared/components/controls/IconButton";
import TimePicker from "../../../shared/components/controls/TimePicker";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { endsNextDay, MOST_OUTINGS, outingAfter } from "../lib/outings";

function Outing({ outing, names, onChange, onRemove }) {
  const { t } = useLocale();
  const picker = (edge) => (
    <TimePicker
      label={t(`outfit.day.${edge}`, names)}
      value={outing[edge]}
      onChange={(time) => onChange({ ...outing, [edge]: time })}
    />
  );
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          {picker("from")}
          <Copy aria-hidden tone="muted">
            –
          </Copy>
          {picker("to")}
        </View>
        <View className="-mr-2.5">
          <IconButton
            icon="trash"
            tone="muted"
            label={t("outfit.day.remove", names)}
            onPress={onRemove}
          />
        </View>
      </View>
      {endsNextDay(outing) && (
        <Copy variant="small" tone="muted">
          {t("outfit.day.nextDay")}
        </Copy>
      )}
    </View>
  );
}

/** The outings of one kind of day. */
export default function OutingList({ title, outings, onChange }) {
  const { t } = useLocale();
  return (
    <Section title={title}>
      {outings.map((outing, index) => (
        <Outing
          key={index}
          outing={outing}
          names={{ list: title, number: index + 1 }}
          onChange={(changed) => onChange(outings.map((each, n) => (n === index ? changed : each)))}
          onRemove={() => onChange(outings.filter((_, n) => n !== index))}
        />
      ))}
      {!outings.length && <Copy variant="lead">{t("outfit.day.none")}</Copy>}
      {outings.length < MOST_OUTINGS && (
        <Button
          kind="outline"
          icon="plus"
          label={t("outfit.day.add")}
          aria-label={`${title}: ${t("outfit.day.add")}`}
          onPress={() => onChange([...outings, outingAfter(outings.at(-1))])}
        />
      )}
    </Section>
  );
}
