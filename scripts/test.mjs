import { buildWeb } from "./lib/buildWeb.mjs";
import { exportPhones } from "./lib/exportPhones.mjs";
import { filesUnder } from "./lib/files.mjs";
import { installPackages } from "./lib/install.mjs";
import { installBrowser, installNginx } from "./lib/programs.mjs";
import { announce, run } from "./lib/run.mjs";

// Where the outside recordings are known to be present, a skip means that a check was lost.
const refusesSkips = process.argv.includes("--no-skips");
const NODE_REPORTERS = ["spec", ...(refusesSkips ? ["./scripts/lib/noSkipsInNode.mjs"] : [])];
const JEST_REPORTERS = ["default", ...(refusesSkips ? ["./scripts/lib/noSkipsInJest.cjs"] : [])];

function nodeTests(folders, ...flags) {
  const tests = filesUnder(...folders).filter((file) => /\.test\.m?js$/.test(file));
  const reporters = NODE_REPORTERS.flatMap((name) => [
    `--test-reporter=${name}`,
    "--test-reporter-destination=stdout",
  ]);
  run(process.execPath, ["--test", ...reporters, ...flags, ...tests]);
}

installPackages();
await installBrowser();
installNginx();

announce("ESLint and formatting");
run("npx", ["eslint", "--max-warnings", "0", "."]);
run("npx", ["prettier", "--check", "."]);

announce("Jest, with the iOS and Android presets");
// Shuffled, so that no test can lean on the one before; seeded, so that a failure repeats.
run("npx", [
  "jest",
  "--randomize",
  "--seed=1",
  ...JEST_REPORTERS.map((name) => `--reporters=${name}`),
]);

announce("The backend, over HTTP");
nodeTests(["server", "deploy"]);

buildWeb();
exportPhones();
announce("The app in a browser, both phone bundles, the phone config and the installed command");
nodeTests(["e2e"], "--test-concurrency=2");

console.log("\nAll checks passed.");
