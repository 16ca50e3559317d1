import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { scratchFolder } from "../server/testing/scratch.js";
import { startProcess } from "../server/testing/serverProcess.js";

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, maxBuffer: 1e8 });

async function servesOnceInstalled(t, source) {
  const folder = scratchFolder({ "package.json": "{}" });
  await npm(folder, "install", "--prefer-offline", source);
  const server = await startProcess(
    {},
    pathToFileURL(join(folder, "node_modules/.bin/daily-briefing")),
  );
  t.after(() => server.stop());

  const page = await (await fetch(server.url)).text();
  const script = await fetch(server.url + /src="([^"]*index-[^"]*)"/.exec(page)[1]);
  assert.match(await script.text(), /briefing-outfit/);
  const weather = await (await fetch(`${server.url}/weather?lat=52.52&lon=13.41&lang=ru`)).json();
  assert.deepEqual([weather.placeName, weather.sample], ["Берлин", true]);
}

test("installed from the tarball, daily-briefing serves the app and the backend", async (t) => {
  const folder = scratchFolder();
  const { stdout } = await npm(".", "pack", "--pack-destination", folder);
  await servesOnceInstalled(t, join(folder, stdout.trim().split("\n").at(-1)));
});

test(
  "installed from a git URL, it builds itself and does the same",
  { skip: !existsSync(".git") && "not a git clone" },
  (t) => servesOnceInstalled(t, `git+${pathToFileURL(".")}`),
);
