import { useMemo } from "react";
import { MINUTE } from "../../../../contract/time";
import { useUnhurried } from "../../../shared/hooks/useUnhurried";
import { startOfDay } from "../../../shared/lib/wallClock";
import { useNow } from "../../../shared/stores/clockStore";
import { adviseTomorrow } from "../lib/adviseOutfit";
import { useOutfit } from "../stores/outfitStore";
import { useShownDay } from "../stores/shownDayStore";

const CHOICE_LASTS_MS = 30 * MINUTE;

/** A choice lapses, and never outlives midnight: no morning may open on the wrong day. */
function chosenDay(choice, now, wall) {
  if (!choice) return null;
  const age = Math.max(0, now - choice.at);
  const isCurrent = age < CHOICE_LASTS_MS && startOfDay(wall - age) === startOfDay(wall);
  return isCurrent ? choice.day : null;
}

/**
 * `{day, advice}` as the Briefing shows it: the day that the reader chose, else tomorrow once their
 * last outing is over. Tomorrow's advice is null where the forecast does not reach it.
 */
export function useShownAdvice({ reading, advice: today }) {
  const now = useNow();
  const { choice } = useUnhurried(useShownDay);
  const record = useUnhurried(useOutfit);
  const chosen = reading && chosenDay(choice, now, reading.wall);
  const wantsTomorrow = chosen ? chosen === "tomorrow" : today?.occasion === "back";

  return useMemo(() => {
    const tomorrow = wantsTomorrow ? adviseTomorrow(reading, record) : null;
    const showsTomorrow = wantsTomorrow && (tomorrow || chosen);
    return showsTomorrow ? { day: "tomorrow", advice: tomorrow } : { day: "today", advice: today };
  }, [wantsTomorrow, chosen, reading, record, today]);
}
