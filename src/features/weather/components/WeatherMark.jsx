import DataMark from "../../../shared/components/dataState/DataMark";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function WeatherMark({ weather, reading, tone }) {
  const { t } = useLocale();
  if (!reading) return null;
  const also = reading.current.isForecast && t("weather.forecastNow");
  return <DataMark status={weather} tone={tone} also={also} />;
}
