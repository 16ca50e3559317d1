import { DAY } from "../../../../contract/time";
import { clamp, COMFORT_SHIFT_C, MOST_SHIFT_C } from "./bands";

const STEP_C = { tooCold: 1, justRight: 0, tooWarm: -1 };
const ASKS_FOR_DAYS = 7;

export const VERDICTS = Object.keys(STEP_C);

export const NOTHING_LEARNED = { learnedC: 0, answer: null };

/** What the reader said of the last advice on `date`, if anything. */
export const verdictOn = ({ answer }, date) => (answer?.date === date ? answer.verdict : null);

/** The fields that a verdict changes. A second one on the same day replaces the first. */
export function withVerdict(record, verdict, date) {
  const learnedBeforeC = verdictOn(record, date) ? record.answer.learnedBeforeC : record.learnedC;
  const comfortC = COMFORT_SHIFT_C[record.comfort];
  const limited = (learnedC) => clamp(comfortC + learnedC, -MOST_SHIFT_C, MOST_SHIFT_C) - comfortC;
  return {
    learnedC: limited(limited(learnedBeforeC) + STEP_C[verdict]),
    answer: { date, verdict, learnedBeforeC },
  };
}

/** The Briefing asks once a day, from the day after the first advice to the end of that week. */
export function isTimeToAsk(record, date) {
  if (!record.firstAdvisedOn || verdictOn(record, date)) return false;
  const days = (Date.parse(date) - Date.parse(record.firstAdvisedOn)) / DAY;
  return days >= 1 && days < ASKS_FOR_DAYS;
}
