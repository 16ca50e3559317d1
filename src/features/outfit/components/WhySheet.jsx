import { useNavigation } from "@react-navigation/native";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import { Sheet } from "../../../shared/components/gestures";
import InSlices from "../../../shared/components/layout/InSlices";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { explainOutfit } from "../lib/explainOutfit";
import { iconOf } from "./icons";
import Learned from "./Learned";
import OutfitSettings from "./OutfitSettings";
import VerdictChips from "./VerdictChips";

function Reasons({ advice, day }) {
  const locale = useLocale();
  return (
    <Section title={locale.t(`outfit.${day}`)}>
      <View className="gap-4">
        {explainOutfit(advice, locale).map(({ id, title, figure, rule }) => (
          <View key={id} accessible className="flex-row gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-full bg-soft">
              <Icon paths={iconOf(id)} size={22} tone="accent" />
            </View>
            <View className="shrink">
              <Copy variant="heading">{title}</Copy>
              <Copy variant="small">{figure}</Copy>
              <Copy variant="small" tone="muted">
                {rule}
              </Copy>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

/** The controls stand above the reasons, so that they keep their place when the reasons change. */
export default function WhySheet({ advice, day, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const leaveFor = (screen) => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet title={t("outfit.why.title")} onClose={onClose}>
      <InSlices>
        <View className="-mb-3">
          <VerdictChips />
          <Learned />
        </View>
        <Reasons advice={advice} day={day} />
        <OutfitSettings onOpen={leaveFor} />
      </InSlices>
    </Sheet>
  );
}
