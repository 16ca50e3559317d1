import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { WORKER_FILE } from "./parserPool.js";

// The crash itself shows in about one stop of a hundred, so this looks for its cause.
test("a parser is safe to stop as it loads: it require()s no ES module", () => {
  const load = "Promise.resolve(require(process.argv[1])).then((it) => console.log(typeof it))";
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ["--trace-require-module=all", "--eval", load, WORKER_FILE],
    { encoding: "utf8" },
  );
  assert.deepEqual({ stdout, stderr }, { stdout: "function\n", stderr: "" });
});
