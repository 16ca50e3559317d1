import { useNavigation } from "@react-navigation/native";
import { memo, useEffect, useState } from "react";
import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import IconButton from "../../../shared/components/controls/IconButton";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useIsLaunched } from "../../../shared/stores/launchStore";
import { showToast } from "../../../shared/stores/toastStore";
import { useToday } from "../hooks/useToday";
import { isTimeToAsk } from "../lib/learning";
import { useOutfit } from "../stores/outfitStore";
import Learned from "./Learned";
import PresetButtons from "./PresetButtons";
import VerdictChips from "./VerdictChips";

function Invitation() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openDay = () => navigation.navigate("Day");
  const choose = (outings) => {
    useOutfit.setState({ outings, wasInvited: true });
    showToast({ key: "outfit.invite.done", action: { key: "outfit.invite.adjust", run: openDay } });
  };
  return (
    <Card testID="advice-invitation" className="gap-3">
      <View className="flex-row items-start">
        <View className="flex-1">
          <Copy variant="heading">{t("outfit.invite.title")}</Copy>
          <Copy variant="small" tone="muted">
            {t("outfit.invite.text")}
          </Copy>
        </View>
        <View className="-mr-2.5 -mt-2.5">
          <IconButton
            icon="close"
            tone="muted"
            label={t("outfit.invite.dismiss")}
            onPress={() => useOutfit.setState({ wasInvited: true })}
          />
        </View>
      </View>
      <PresetButtons onPreset={choose} onOther={openDay} />
    </Card>
  );
}

/**
 * The one thing that the Briefing may ask: the reader's hours on the first day of advice, and how
 * the last outfit felt on the rest of that week.
 */
function AdviceQuestion() {
  const today = useToday();
  const isLaunched = useIsLaunched();
  const record = useOutfit();
  const { firstAdvisedOn, outings, wasInvited } = record;
  // Once asked, the question stays for this visit, so that an answer can be seen and changed.
  const [askedOn, setAskedOn] = useState(null);
  if (askedOn !== today && isTimeToAsk(record, today)) setAskedOn(today);

  useEffect(() => {
    if (isLaunched && !firstAdvisedOn) useOutfit.setState({ firstAdvisedOn: today });
  }, [isLaunched, firstAdvisedOn, today]);

  if (askedOn === today) {
    return (
      <View testID="advice-question" className="-mb-3">
        <VerdictChips />
        <Learned />
      </View>
    );
  }
  const isFirstDay = (firstAdvisedOn ?? today) === today;
  return isFirstDay && !outings && !wasInvited ? <Invitation /> : null;
}

export default memo(AdviceQuestion);
