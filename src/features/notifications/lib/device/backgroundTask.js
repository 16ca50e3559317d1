import {
  BackgroundFetchResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-fetch";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { Platform } from "react-native";
import { SECOND } from "../../../../../contract/time";
import { RUN_EVERY_MS, runInBackground } from "../backgroundRun";

// All that knows of expo-background-fetch, which is deprecated.

const TASK = "briefing-refresh";
const RESULTS = { newData: "NewData", noData: "NoData", failed: "Failed" };

// iOS allows 30 s. Android starts the task from a bare broadcast receiver, so the process counts as
// cached at once, and from version 14 is frozen about 10 s later.
const RUN_LIMIT_MS = (Platform.OS === "android" ? 8 : 24) * SECOND;

// At import, from the entry file: a task that fires while undefined is unregistered for good.
defineTask(TASK, async () => BackgroundFetchResult[RESULTS[await runInBackground(RUN_LIMIT_MS)]]);

export async function setBackgroundRuns(areWanted) {
  if ((await isTaskRegisteredAsync(TASK)) === areWanted) return;
  if (!areWanted) return unregisterTaskAsync(TASK);
  return registerTaskAsync(TASK, {
    minimumInterval: RUN_EVERY_MS / SECOND,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
