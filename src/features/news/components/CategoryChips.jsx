import { CATEGORIES } from "../../../../contract/records/config";
import Chips from "../../../shared/components/controls/Chips";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { toggledKeepingOne } from "../../../shared/storage/fieldRules";
import { showToast } from "../../../shared/stores/toastStore";
import { useCategories } from "../stores/categoriesStore";

/** Chooses the favourite categories. */
export default function CategoryChips() {
  const { t } = useLocale();
  const chosen = useCategories((record) => record.favouriteCategories);
  const toggle = (category) => {
    const favouriteCategories = toggledKeepingOne(CATEGORIES, chosen, category);
    if (favouriteCategories) useCategories.setState({ favouriteCategories });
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
