import { DAY, MINUTE } from "../../../../contract/time";
import { DEFAULT_CONFIG } from "../../../../contract/defaultConfig";
import { dateOf } from "../../../shared/lib/wallClock";

/** The streak after an open at `now`, on a device `utcOffset` minutes ahead of UTC. */
export function advanceStreak(streak, now, utcOffset) {
  const dateIn = (offset) => dateOf(now + offset * MINUTE);
  const daysSince = (date) => (Date.parse(date) - Date.parse(streak.lastOpenDate)) / DAY;
  const today = dateIn(utcOffset);
  // The same day, or a clock that moved backwards.
  if (daysSince(today) <= 0) return streak;

  // Flying east can skip a date that the reader never lived through.
  const followsOn = daysSince(today) === 1 || daysSince(dateIn(streak.utcOffset ?? utcOffset)) <= 1;
  const current = followsOn ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastOpenDate: today, utcOffset };
}

/** Every reward theme with its days; a config that leaves one out leaves it at its default. */
export const rewardsOf = ({ streakRewards }) =>
  DEFAULT_CONFIG.streakRewards
    .map(
      (fallback) => streakRewards.find(({ themeId }) => themeId === fallback.themeId) ?? fallback,
    )
    .sort((a, b) => a.days - b.days);

export const isUnlocked = (themeId, unlocked) => unlocked.some((each) => each.themeId === themeId);

export const newlyEarned = (rewards, best, unlocked) =>
  rewards.filter(({ themeId, days }) => best >= days && !isUnlocked(themeId, unlocked));
