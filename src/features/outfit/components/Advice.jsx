import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Icon from "../../../shared/components/basics/Icon";
import Sentence from "../../../shared/components/basics/Sentence";
import Touch from "../../../shared/components/basics/Touch";
import { useSheet } from "../../../shared/hooks/useSheet";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { outfitHeadline, outfitLines } from "../lib/describeOutfit";
import WhySheet from "./WhySheet";

export default function Advice({ advice, mark, testID }) {
  const locale = useLocale();
  const [whySheet, openWhy] = useSheet(WhySheet, { advice });
  return (
    <>
      <Touch testID={testID} onPress={openWhy} className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Copy variant="small" tone="muted">
              {locale.t("outfit.title")}
            </Copy>
            {mark}
          </View>
          <View className="flex-row items-center">
            <Copy variant="label" tone="accent">
              {locale.t("outfit.why.open")}
            </Copy>
            <Icon name="forward" size={16} tone="accent" />
          </View>
        </View>
        <Copy variant="display">{outfitHeadline(advice, locale)}</Copy>
        {outfitLines(advice, locale).map(({ icon, text }) => (
          <View key={text} className="flex-row gap-2">
            <View className="h-scaled-23 justify-center">
              <Icon name={icon} size={18} tone="muted" />
            </View>
            <Sentence className="shrink">{text}</Sentence>
          </View>
        ))}
      </Touch>
      {whySheet}
    </>
  );
}
