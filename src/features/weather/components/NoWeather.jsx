import Awaiting from "../../../shared/components/dataState/Awaiting";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function NoWeather({ weather, onChooseCity }) {
  const { t } = useLocale();
  if (!weather.needsPlace) return <Awaiting status={weather} failure={t("weather.failed")} />;
  return (
    <Notice
      message={t("places.needsCity")}
      action={t("places.chooseCity")}
      onPress={onChooseCity}
    />
  );
}
