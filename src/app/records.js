import { BRIEFING_RECORDS } from "../features/briefing/stores/briefingRecords";
import { useFeeds } from "../features/news/stores/feedsStore";
import { useSchedule } from "../features/notifications/stores/scheduleStore";
import { useStreak, useUnlocks } from "../features/streak/stores/streakStore";

/** Every record that a screen reads or writes. They are opened before the first screen. */
export const SCREEN_RECORDS = [...BRIEFING_RECORDS, useFeeds, useSchedule, useStreak, useUnlocks];
