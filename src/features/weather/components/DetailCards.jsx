import { memo } from "react";
import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { gustWords } from "../lib/words";

function sunTimes(today, { t, time }) {
  if (today?.polar) return t(`weather.polar.${today.polar}`);
  return today?.sunrise && today.sunset ? `${time(today.sunrise)} – ${time(today.sunset)}` : null;
}

function DetailCards({ reading: { current, today } }) {
  const locale = useLocale();
  const { t, wind, percent, number } = locale;
  const known = (value, format) => (value === null || value === undefined ? null : format(value));
  const gusts = (kph) => capitalise(gustWords(kph, locale));
  const details = [
    ["wind", "wind", known(current.windKph, wind), known(current.gustKph, gusts)],
    ["humidity", "drop", known(current.humidity, percent)],
    ["uv", "sun", known(today?.uvIndexMax, (index) => number(index))],
    ["sun", "briefing", sunTimes(today, locale)],
  ];
  return (
    <View className="flex-row flex-wrap gap-3">
      {details.map(([name, icon, value, note]) => (
        <Card
          key={name}
          accessible
          className="min-w-[45%] grow basis-scaled-128 justify-between gap-2"
        >
          <View className="flex-row justify-between gap-1">
            <Copy variant="small" tone="muted" className="shrink">
              {t(`weather.detail.${name}`)}
            </Copy>
            <Icon name={icon} size={20} tone="muted" />
          </View>
          <View>
            <Copy variant="heading">{value ?? t("common.unknown")}</Copy>
            {note && (
              <Copy variant="caption" tone="muted">
                {note}
              </Copy>
            )}
          </View>
        </Card>
      ))}
    </View>
  );
}

export default memo(DetailCards);
