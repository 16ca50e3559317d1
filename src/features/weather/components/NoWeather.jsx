import Awaiting from "../../../shared/components/dataState/Awaiting";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useLocating } from "../stores/positionStore";

function whyNoPlace({ isLocating, problem }) {
  if (isLocating) return "places.locating";
  return problem ? `places.noPosition.${problem}` : "places.needsCity";
}

export default function NoWeather({ weather, onChooseCity }) {
  const { t } = useLocale();
  const reason = useLocating(whyNoPlace);
  if (weather.hasPlace) return <Awaiting status={weather} failure={t("weather.failed")} />;
  return <Notice message={t(reason)} action={t("places.chooseCity")} onPress={onChooseCity} />;
}
