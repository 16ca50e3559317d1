import { DAY, MINUTE } from "../../../../contract/time";
import { DEFAULT_CONFIG } from "../../../../contract/defaultConfig";
import { dateOf } from "../../../shared/lib/wallClock";

const WRONG_BEYOND_DAYS = 7;
// In minutes. With the longest flights, a smaller change of clocks cannot swallow a whole date.
const FAR_EAST = 5 * 60;

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The streak after an open at `now`, on a device `utcOffset` minutes ahead of UTC. */
export function advanceStreak(streak, now, utcOffset) {
  const dateIn = (offset) => dateOf(now + offset * MINUTE);
  const today = dateIn(utcOffset);

  // Either the stored date was wrong or the clock is now. The streak is left whole until the clock
  // has run on into another day, so that putting it right again costs nothing.
  const isFarBack = daysBetween(today, streak.lastOpenDate) > WRONG_BEYOND_DAYS;
  if (isFarBack && (!streak.setBackTo || today < streak.setBackTo)) {
    return { ...streak, setBackTo: today };
  }
  const since = isFarBack ? streak.setBackTo : streak.lastOpenDate;

  const days = daysBetween(since, today);
  // The same day, or a clock that moved backwards.
  if (days <= 0) return isFarBack || !streak.setBackTo ? streak : { ...streak, setBackTo: null };

  // Flying east can skip a date that the reader never lived through.
  const flewEast = utcOffset - (streak.utcOffset ?? utcOffset) >= FAR_EAST;
  const followsOn = days === 1 || (flewEast && daysBetween(since, dateIn(streak.utcOffset)) <= 1);
  const current = followsOn ? streak.current + 1 : 1;
  const best = Math.max(streak.best, current);
  return { current, best, lastOpenDate: today, utcOffset, setBackTo: null };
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
