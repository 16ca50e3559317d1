import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

const COMPILERS = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

// Hermes ships no compiler for Linux on Arm.
export const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

/** What Hermes makes of the bundle at `path`. Throws if it cannot read it. */
export function compileBytecode(path, ...flags) {
  const compiler = join(ROOT, "node_modules/hermes-compiler/hermesc", COMPILERS[process.platform]);
  return execFileSync(compiler, ["-emit-binary", "-w", ...flags, path], { maxBuffer: Infinity });
}
