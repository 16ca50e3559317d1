import { View } from "react-native";
import Copy from "../../../shared/components/Copy";
import Icon from "../../../shared/components/Icon";
import Touch from "../../../shared/components/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useStreak } from "../stores/streakStore";

export default function StreakBadge(props) {
  const { t } = useLocale();
  const count = useStreak((streak) => streak.current);
  return (
    <Touch aria-label={t("streak.badge", { count })} className="mr-2.5 justify-center" {...props}>
      <View className="flex-row items-center gap-1 rounded-chip bg-soft py-1.5 pl-2 pr-3">
        <Icon name="flame" size={18} tone="accent" filled />
        <Copy variant="label">{count}</Copy>
      </View>
    </Touch>
  );
}
