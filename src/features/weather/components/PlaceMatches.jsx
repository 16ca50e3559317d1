import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useIsOnline } from "../../../shared/lib/connectivity";
import PlaceRow from "./PlaceRow";

/** The rows of a `usePlaceSearch`, or why there are none: as an error once the reader `insists`. */
export default function PlaceMatches({ search: { state, places, retry }, insists, onPick }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (state === "failed") {
    return (
      <Notice
        role="alert"
        message={t(isOnline ? "places.search.failed" : "places.search.offline")}
        action={t("common.retry")}
        onPress={retry}
      />
    );
  }
  if (state !== "found") {
    const isError = insists && state !== "searching";
    return (
      <Copy role={isError ? "alert" : "status"} variant="small" tone={isError ? "down" : "muted"}>
        {t(`places.search.${state}`)}
      </Copy>
    );
  }
  return (
    <View>
      {places.map((place, index) => (
        <PlaceRow key={index} place={place} onPick={onPick} />
      ))}
    </View>
  );
}
