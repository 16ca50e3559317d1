import { Sheet } from "../../../shared/components/gestures";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import PlacePicker from "./PlacePicker";

export default function PlaceSheet({ onClose }) {
  const { t } = useLocale();
  return (
    <Sheet title={t("places.chooseCity")} onClose={onClose}>
      <PlacePicker onChosen={onClose} />
    </Sheet>
  );
}
