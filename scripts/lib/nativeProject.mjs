import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, succeeds } from "./run.mjs";

/**
 * Writes ios/ or android/ anew, and says whether it could. Expo also copies React Native into
 * `dependencies`, which every backend would then install, so package.json is put back.
 */
export function generateNativeProject(platform, { cwd = ROOT, ...options } = {}) {
  const manifest = join(cwd, "package.json");
  const before = readFileSync(manifest);
  const args = ["expo", "prebuild", "--clean", "--no-install", "--platform", platform];
  const isDone = succeeds("npx", args, { cwd, env: { EXPO_NO_GIT_STATUS: "1" }, ...options });
  writeFileSync(manifest, before);
  return isDone;
}
