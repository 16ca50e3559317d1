import { buildWeb } from "./lib/buildWeb.mjs";
import { exportPhones } from "./lib/exportPhones.mjs";
import { filesUnder } from "./lib/files.mjs";
import { installPackages } from "./lib/install.mjs";
import { installBrowser, installNginx } from "./lib/programs.mjs";
import { announce, run } from "./lib/run.mjs";

function nodeTests(folders, ...flags) {
  const tests = filesUnder(...folders).filter((file) => /\.test\.m?js$/.test(file));
  run(process.execPath, ["--test", "--test-reporter=spec", ...flags, ...tests]);
}

installPackages();
await installBrowser();
installNginx();

announce("ESLint and formatting");
run("npx", ["eslint", "--max-warnings", "0", "."]);
run("npx", ["prettier", "--check", "."]);

announce("Jest, with the iOS and Android presets");
run("npx", ["jest"]);

announce("The backend, over HTTP");
nodeTests(["server", "deploy"]);

buildWeb();
announce("The app in a browser, the phone config and the installed command");
nodeTests(["e2e"], "--test-concurrency=2");

exportPhones();
console.log("\nAll checks passed.");
