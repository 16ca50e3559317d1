import { useNavigation } from "@react-navigation/native";
import { View } from "../../../shared/components/basics/elements";
import Row from "../../../shared/components/controls/Row";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { timeOfDay } from "../../../shared/lib/wallClock";
import { useOutfit } from "../stores/outfitStore";

function hoursWords(outings, { t, hour }) {
  if (!outings) return t("outfit.day.unstated");
  const spans = outings.workday.map(({ from, to }) =>
    [from, to].map((time) => hour(timeOfDay(time))).join("–"),
  );
  return spans.join(", ") || t("outfit.day.none");
}

/** The two rows that lead to the advice's own screens. */
export default function OutfitSettings({ onOpen }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const outings = useOutfit((record) => record.outings);
  const open = onOpen ?? navigation.navigate;
  return (
    <View>
      <Row
        label={locale.t("outfit.day.title")}
        hint={hoursWords(outings, locale)}
        onPress={() => open("Day")}
      />
      <Row
        label={locale.t("outfit.wardrobe.title")}
        hint={locale.t("outfit.wardrobe.hint")}
        onPress={() => open("Wardrobe")}
      />
    </View>
  );
}
