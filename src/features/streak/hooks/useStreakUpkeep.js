import { useEffect } from "react";
import { isInFront } from "../../../shared/lib/appState";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { useNow } from "../../../shared/stores/clockStore";
import { claimRewards } from "../lib/claimRewards";
import { recordOpen, useStreak } from "../stores/streakStore";

/** Counts a date that is reached with the app in front, and grants what the streak has earned. */
export function useStreakUpkeep() {
  const minute = useNow();
  const { config } = useConfigQuery();
  const best = useStreak((streak) => streak.best);

  useEffect(() => {
    if (isInFront()) recordOpen(Date.now());
  }, [minute]);
  useEffect(() => void claimRewards(config), [config, best]);
}
