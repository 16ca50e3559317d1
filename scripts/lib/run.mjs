import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

// The Expo CLI otherwise goes online and sends telemetry.
const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Runs a command in view of the user, and says whether it succeeded. */
export function succeeds(command, args, { env, ...options } = {}) {
  return (
    spawnSync(command, args, {
      cwd: ROOT,
      stdio: "inherit",
      env: { ...process.env, ...QUIET_EXPO, ...env },
      // On Windows npm and npx are batch files.
      shell: process.platform === "win32" && /^np[mx]$/.test(command),
      ...options,
    }).status === 0
  );
}

export function run(command, args, options) {
  if (succeeds(command, args, options)) return;
  console.error(`\nFailed: ${command} ${args.join(" ")}`);
  process.exit(1);
}
