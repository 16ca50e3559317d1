import Row from "../../../shared/components/controls/Row";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { placeArea, placeName } from "../lib/placeShown";

export default function PlaceRow({ place, onPick }) {
  const locale = useLocale();
  return (
    <Row
      testID="place"
      label={placeName({ place }, locale)}
      hint={placeArea(place, locale.language)}
      onPress={() => onPick(place)}
    />
  );
}
