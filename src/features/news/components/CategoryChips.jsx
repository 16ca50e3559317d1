import { CATEGORIES } from "../../../../contract/records/config";
import Chips from "../../../shared/components/controls/Chips";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import {
  changeSettings,
  toggledKeepingOne,
  useSettings,
} from "../../../shared/stores/settingsStore";
import { showToast } from "../../../shared/stores/toastStore";

/** Chooses the favourite categories. */
export default function CategoryChips() {
  const { t } = useLocale();
  const chosen = useSettings((settings) => settings.favouriteCategories);
  const toggle = (category) => {
    const favouriteCategories = toggledKeepingOne(CATEGORIES, chosen, category);
    if (favouriteCategories) changeSettings({ favouriteCategories });
    else showToast({ key: "news.keepOne" });
  };
  return (
    <Chips
      label={t("news.favourites")}
      options={CATEGORIES.map((value) => ({ value, label: t(`news.category.${value}`) }))}
      chosen={chosen}
      onPress={toggle}
    />
  );
}
