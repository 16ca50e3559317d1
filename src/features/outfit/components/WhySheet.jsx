import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Icon from "../../../shared/components/basics/Icon";
import Section from "../../../shared/components/layout/Section";
import { Sheet } from "../../../shared/components/gestures";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { explainOutfit } from "../lib/explainOutfit";
import OutfitSettings from "./OutfitSettings";

export default function WhySheet({ advice, onClose }) {
  const locale = useLocale();
  return (
    <Sheet title={locale.t("outfit.why.title")} onClose={onClose}>
      {explainOutfit(advice, locale).map(({ icon, title, figure, rule }) => (
        <View key={title} accessible className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-soft">
            <Icon name={icon} size={20} tone="accent" />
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
      <Section title={locale.t("outfit.personal")}>
        <OutfitSettings />
      </Section>
    </Sheet>
  );
}
