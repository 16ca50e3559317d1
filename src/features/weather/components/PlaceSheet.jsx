import { useEffect } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import { Sheet } from "../../../shared/components/gestures";
import { useUnhurried } from "../../../shared/hooks/useUnhurried";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { restoreQueries } from "../../../shared/queries/savedQueries";
import { placeArea } from "../lib/placeShown";
import { useFollowsReader, useWeather } from "../queries/useWeather";
import { keptWeatherQueries } from "../queries/weatherQuery";
import { chosenPlaces, MAX_RECENT_PLACES, usePlace } from "../stores/placeStore";
import { usePosition } from "../stores/positionStore";
import PlacePicker from "./PlacePicker";
import PlaceRow from "./PlaceRow";

function Group({ title, children, ...rest }) {
  return (
    <View className="gap-1.5 pt-2" {...rest}>
      <Copy role="heading" aria-level={2} variant="small" tone="muted">
        {title}
      </Copy>
      {children}
    </View>
  );
}

function CurrentChoice({ manualPlace, follows }) {
  const { t, language } = useLocale();
  const { placeName } = useWeather();
  if (!placeName || !(follows || manualPlace)) return null;
  const detail = follows ? t("places.mode.follows") : placeArea(manualPlace, language);
  return (
    <Group title={t("places.current")} testID="place-current">
      <View className="flex-row items-center justify-between gap-3 rounded-button bg-soft px-gutter py-3">
        <View className="shrink">
          <Copy variant="heading">{placeName}</Copy>
          {detail ? <Copy variant="small">{detail}</Copy> : null}
        </View>
        <Icon name="check" tone="accent" />
      </View>
    </Group>
  );
}

function SavedPlaces({ onPick }) {
  const { t } = useLocale();
  const choice = useUnhurried(usePlace);
  const follows = useFollowsReader();
  const recent = follows ? chosenPlaces(choice).slice(0, MAX_RECENT_PLACES) : choice.earlierPlaces;
  return (
    <>
      <CurrentChoice manualPlace={choice.manualPlace} follows={follows} />
      {recent.length > 0 && (
        <Group title={t("places.recent")} testID="places-recent">
          {recent.map((place) => (
            <PlaceRow key={`${place.lat},${place.lon}`} place={place} onPick={onPick} />
          ))}
        </Group>
      )}
    </>
  );
}

export default function PlaceSheet({ onClose }) {
  const { t } = useLocale();
  // Read ahead, so that a tap shows the saved weather at once.
  useEffect(() => {
    restoreQueries(keptWeatherQueries(usePlace.getState(), usePosition.getState()));
  }, []);
  return (
    <Sheet title={t("places.chooseCity")} onClose={onClose}>
      <PlacePicker onChosen={onClose} Suggestions={SavedPlaces} />
    </Sheet>
  );
}
