import Copy from "../../../shared/components/basics/Copy";
import { Path, Svg, View } from "../../../shared/components/basics/elements";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useStreak } from "../stores/streakStore";

// In its own colours in every theme: a blue flame reads as a raindrop.
const Flame = () => (
  <Svg width={20} height={20} viewBox="0 0 24 24" aria-hidden>
    <Path
      d="M11 1.5c3.5 2 5 4.8 5 7.5 1-.4 1.7-1.3 2-2.3 1.6 2 2.5 4.5 2.5 7.3a8.5 8.5 0 0 1-17 0c0-2.6 1.2-4.6 3-6.2C8.7 5.9 10.7 4.5 11 1.5z"
      fill="#FF6A2B"
    />
    <Path d="M12 11.5c2.5 1.8 4 3.7 4 6a4 4 0 0 1-8 0c0-2.3 2.2-3.4 4-6z" fill="#FFD23F" />
  </Svg>
);

export default function StreakBadge(props) {
  const { t } = useLocale();
  const count = useStreak((streak) => streak.current);
  return (
    <Touch aria-label={t("streak.badge", { count })} className="mr-2.5 justify-center" {...props}>
      <View className="flex-row items-center gap-1 rounded-chip bg-soft py-1.5 pl-2 pr-3">
        <Flame />
        <Copy variant="label">{count}</Copy>
      </View>
    </Touch>
  );
}
