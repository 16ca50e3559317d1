import { announce, run } from "./run.mjs";

export const PHONE_BUNDLES = ".cache/phones";
// Hermes ships no compiler for Linux on Arm.
export const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

export function exportPhones() {
  announce("Exporting the iOS and Android bundles");
  run("npx", [
    ...["expo", "export", "--platform", "ios", "--platform", "android"],
    ...["--output-dir", PHONE_BUNDLES, ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"])],
  ]);
}
