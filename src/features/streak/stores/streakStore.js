import * as v from "valibot";
import { calendarDate, instant } from "../../../../contract/records/fields";
import { deviceOffset } from "../../../shared/lib/wallClock";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";
import { showToast } from "../../../shared/stores/toastStore";
import { advanceStreak, newlyEarned, rewardsOf } from "../lib/streakRules";

const days = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const useStreak = createRecordStore("streak", {
  current: [days, 0],
  best: [days, 0],
  lastOpenDate: [v.nullable(calendarDate), null],
  utcOffset: [v.nullable(v.pipe(v.number(), v.minValue(-900), v.maxValue(900))), null],
  // The date of an open that lay over a week before `lastOpenDate`.
  setBackTo: [v.nullable(calendarDate), null],
});

/** Apart from the streak, so that nothing that befalls it can take a theme back. */
export const useUnlocks = createRecordStore("unlocks", {
  unlocked: [salvagedList(v.object({ themeId: v.string(), unlockedAt: instant })), []],
});

export function recordOpen(now) {
  const streak = useStreak.getState();
  const next = advanceStreak(streak, now, deviceOffset(now));
  if (next !== streak) useStreak.setState(next);
}

export const rewardsDue = (config) =>
  newlyEarned(rewardsOf(config), useStreak.getState().best, useUnlocks.getState().unlocked);

export function grantRewards(config, now) {
  const { unlocked } = useUnlocks.getState();
  const earned = rewardsDue(config);
  if (!earned.length) return;
  const unlockedAt = new Date(now).toISOString();
  useUnlocks.setState({
    unlocked: [...unlocked, ...earned.map(({ themeId }) => ({ themeId, unlockedAt }))],
  });
  showToast({
    key: "streak.unlockedToast",
    values: (t) => ({ theme: t(`themes.${earned.at(-1).themeId}`) }),
  });
}
