import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Row from "../../../shared/components/controls/Row";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { isUnlocked, rewardsOf } from "../lib/streakRules";
import { useStreak, useUnlocks } from "../stores/streakStore";

export default function StreakDetails() {
  const { t } = useLocale();
  const streak = useStreak();
  const { unlocked } = useUnlocks();
  const { config } = useConfigQuery();
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3 pb-2">
        {["current", "best"].map((which) => (
          <Card key={which} accessible className="grow basis-scaled-128">
            <Copy variant="small" tone="muted">
              {t(`streak.${which}`)}
            </Copy>
            <Copy variant="title">{t("streak.days", { count: streak[which] })}</Copy>
          </Card>
        ))}
      </View>
      {rewardsOf(config).map(({ themeId, days }) => {
        const isOpen = isUnlocked(themeId, unlocked);
        const hint = isOpen
          ? t("streak.unlocked")
          : t("streak.progress", { done: streak.current, count: days });
        return (
          <Row key={themeId} accessible label={t(`themes.${themeId}`)} hint={hint}>
            <Icon name={isOpen ? "check" : "lock"} size={20} tone={isOpen ? "accent" : "muted"} />
          </Row>
        );
      })}
    </View>
  );
}
