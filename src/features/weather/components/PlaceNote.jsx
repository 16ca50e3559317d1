import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";
import { usePlace } from "../stores/placeStore";
import { useLocating, usePosition } from "../stores/positionStore";

/** Says which place is on show, and why, when that may not be where the reader is. */
export default function PlaceNote({ weather: { snapshot, placeName, isFormerPlace } }) {
  const { t, moment } = useLocale();
  const now = useNow();
  const followsReader = usePlace((place) => place.locationMode === "gps");
  const problem = useLocating((state) => state.problem);
  const { position, locatedAt } = usePosition();
  if (!snapshot || !followsReader || !(problem || isFormerPlace)) return null;

  const lastKnown = locatedAt ? "lastKnownAt" : "lastKnown";
  const reason = isFormerPlace ? "moved" : position ? lastKnown : problem;
  return (
    <Copy role="status" variant="small" tone="muted">
      {t(`places.note.${reason}`, { place: placeName, time: locatedAt && moment(locatedAt, now) })}
    </Copy>
  );
}
