import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { test } from "node:test";
import { requireApiUrl } from "../scripts/lib/apiUrl.cjs";
import { generateNativeProject } from "../scripts/lib/nativeProject.mjs";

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

test("articles may be http://, while iOS holds the app's own requests to https", () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoadsInWebContent: true,
    NSAllowsLocalNetworking: true,
  });
  assert.equal(android.manifest.manifest.application[0].$["android:usesCleartextTraffic"], "true");
});

test("the iOS project has a scene and the fonts, and writing it leaves package.json alone", (t) => {
  const cwd = mkdtempSync(join(tmpdir(), "native-project-"));
  t.after(() => rmSync(cwd, { recursive: true }));
  for (const path of ["package.json", "app.config.js", "plugins", "src/shared/assets"]) {
    cpSync(path, join(cwd, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(cwd, "node_modules"));
  const read = (path) => readFileSync(join(cwd, path), "utf8");

  assert.ok(generateNativeProject("ios", { cwd, stdio: "ignore" }));
  assert.match(read("ios/DailyBriefing/Info.plist"), /EXExpoAppSceneDelegate/);
  assert.match(read("ios/DailyBriefing/AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
  assert.match(read("ios/DailyBriefing/Info.plist"), /PretendardStd-SemiBold\.otf/);
  assert.equal(read("package.json"), readFileSync("package.json", "utf8"));
});

test("a release is bundled only with an https address for the backend", () => {
  const args = ["expo", "export", "--platform", "android", "--output-dir", ".cache/refused"];
  const { status, stderr } = spawnSync("npx", args, { env: { ...env, API_URL: "" } });
  assert.equal(status, 1);
  assert.match(`${stderr}`, /needs API_URL.+not set/);

  for (const address of ["http://a.example", "a.example", "https://", "https://a.example?key=1"]) {
    assert.throws(() => requireApiUrl(address), /needs API_URL/);
  }
  requireApiUrl("https://a.example:8443/briefing/");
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
