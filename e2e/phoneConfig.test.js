import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const json = (...args) =>
  JSON.parse(execFileSync("npx", [...args, "--json"], { env, maxBuffer: 1e8 }));
const { ios, android } = json("expo", "config", "--type", "introspect")._internal.modResults;

test("iOS asks only for location in use, and has no push entitlement", () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(prompts, ["NSLocationWhenInUseUsageDescription"]);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ["fetch"]);
  assert.deepEqual(ios.entitlements, {});
});

test("Android holds only the permissions it needs, and is not backed up", () => {
  const { "uses-permission": permissions, application } = android.manifest.manifest;
  const held = permissions
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].split(".").at(-1));
  assert.deepEqual(held.sort(), [
    "ACCESS_COARSE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  assert.equal(application[0].$["android:allowBackup"], "false");
});

test("native modules are linked, though they are development dependencies", () => {
  const { modules } = json("expo-modules-autolinking", "resolve", "--platform", "android");
  assert.ok(modules.some(({ packageName }) => packageName === "expo-notifications"));
  const { dependencies } = json(
    "expo-modules-autolinking",
    "react-native-config",
    "--platform",
    "android",
  );
  assert.ok("react-native-svg" in dependencies);
});
