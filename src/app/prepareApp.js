import { loadSavedBriefing } from "../features/briefing/queries/savedBriefing";
import { recordOpen } from "../features/streak/stores/streakStore";
import { isInFront } from "../shared/lib/appState";
import { tickClock } from "../shared/stores/clockStore";
import { loadRecords } from "../shared/storage/createRecordStore";
import { loadFonts } from "../shared/styles/fonts";
import { SCREEN_RECORDS } from "./records";

/** All that the first screen waits for. None of it touches the network. */
export async function prepareApp() {
  await Promise.allSettled([loadSavedBriefing(), loadRecords(SCREEN_RECORDS), loadFonts()]);
  // A background run may have started this process hours ago.
  tickClock();
  // Before the first frame, which would otherwise show yesterday's streak.
  if (isInFront()) recordOpen(Date.now());
}
