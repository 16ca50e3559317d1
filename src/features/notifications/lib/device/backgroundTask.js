import {
  BackgroundFetchResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-fetch";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { SECOND } from "../../../../../contract/time";
import { refreshInBackground, RUN_EVERY_MS } from "../backgroundRefresh";

// All that knows of expo-background-fetch, which is deprecated.

const TASK = "briefing-refresh";
const RESULTS = { newData: "NewData", noData: "NoData", failed: "Failed" };

// At import, from the entry file: a task that fires while undefined is unregistered for good.
defineTask(TASK, async () => BackgroundFetchResult[RESULTS[await refreshInBackground()]]);

export async function setBackgroundRuns(areWanted) {
  if ((await isTaskRegisteredAsync(TASK)) === areWanted) return;
  if (!areWanted) return unregisterTaskAsync(TASK);
  return registerTaskAsync(TASK, {
    minimumInterval: RUN_EVERY_MS / SECOND,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
