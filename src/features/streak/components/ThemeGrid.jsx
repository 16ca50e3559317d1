import { LinearGradient } from "expo-linear-gradient";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import { showToast } from "../../../shared/stores/toastStore";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { paletteOf, THEME_IDS } from "../../../shared/styles/themes";
import { isUnlocked, rewardsOf } from "../lib/streakRules";
import { useUnlocks } from "../stores/streakStore";

const SWATCH = {
  width: 44,
  height: 44,
  borderRadius: 22,
  alignItems: "center",
  justifyContent: "center",
};

function Swatch({ themeId, reward, isLocked }) {
  const { t } = useLocale();
  const { scheme } = useTheme();
  const isChosen = useSettings((settings) => settings.themeId === themeId);
  // A reward is shown at its brightest, which is by night.
  const palette = paletteOf(themeId, reward ? "dark" : scheme);
  const choose = () =>
    isLocked
      ? showToast({
          key: "streak.lockedToast",
          values: () => ({ theme: t(`themes.${themeId}`), count: reward.days }),
        })
      : changeSettings({ themeId });
  return (
    <Touch
      role="radio"
      aria-checked={isChosen}
      onPress={choose}
      className="w-1/4 min-w-scaled-80 max-w-[33%] grow items-center gap-1 px-0.5 py-2"
    >
      <LinearGradient
        colors={[palette.accentFill, palette.glow]}
        start={[0, 0]}
        end={[1, 1]}
        style={SWATCH}
      >
        {(isLocked || isChosen) && (
          <Icon name={isLocked ? "lock" : "check"} size={22} colour={palette.onAccent} />
        )}
      </LinearGradient>
      <Copy variant="caption" tone={isChosen ? "accent" : "ink"} className="text-center">
        {t(`themes.${themeId}`)}
      </Copy>
      {isLocked && (
        <Copy variant="caption" tone="muted" className="text-center">
          {t("streak.keep", { count: reward.days })}
        </Copy>
      )}
    </Touch>
  );
}

export default function ThemeGrid() {
  const { t } = useLocale();
  const { unlocked } = useUnlocks();
  const rewards = rewardsOf(useConfigQuery().config);
  const baseThemes = THEME_IDS.filter((id) => !rewards.some(({ themeId }) => themeId === id));
  return (
    <View
      role="radiogroup"
      aria-label={t("settings.theme")}
      className="flex-row flex-wrap justify-center"
    >
      {baseThemes.map((themeId) => (
        <Swatch key={themeId} themeId={themeId} />
      ))}
      {rewards.map((reward) => (
        <Swatch
          key={reward.themeId}
          themeId={reward.themeId}
          reward={reward}
          isLocked={!isUnlocked(reward.themeId, unlocked)}
        />
      ))}
    </View>
  );
}
