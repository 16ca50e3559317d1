import { MAX_PLACE_RESULTS } from "../../../../contract/records/place";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Notice from "../../../shared/components/dataState/Notice";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useIsOnline } from "../../../shared/lib/connectivity";
import PlaceRow from "./PlaceRow";

const ANSWERS = ["found", "none", "failed"];

/** The rows of a `usePlaceSearch`, or why there are none: as an error once the reader `insists`. */
export default function PlaceMatches({ search: { state, places, retry }, insists, onPick }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const isCut = places.length === MAX_PLACE_RESULTS;
  const key = isCut ? "many" : state === "failed" && !isOnline ? "offline" : state;
  const message = t(`places.search.${key}`, { total: places.length });
  const isError = insists && state !== "searching";
  useAnnouncement(isError || ANSWERS.includes(state) ? message : null);

  if (state === "failed") {
    return <Notice role="alert" message={message} action={t("common.retry")} onPress={retry} />;
  }
  if (state !== "found") {
    return (
      <Copy role={isError ? "alert" : "status"} variant="small" tone={isError ? "down" : "muted"}>
        {message}
      </Copy>
    );
  }
  return (
    <View>
      <Copy role="status" variant="small" tone="muted" className="pb-1.5">
        {message}
      </Copy>
      {places.map((place, index) => (
        <PlaceRow key={index} place={place} onPick={onPick} />
      ))}
    </View>
  );
}
