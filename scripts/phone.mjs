import { spawn } from "node:child_process";
import { installPackages } from "./lib/install.mjs";
import { announce, ROOT, succeeds } from "./lib/run.mjs";

installPackages();
announce("Starting the backend on port 8080, open to your network so that the phone can reach it");
const backend = spawn(process.execPath, ["bin/daily-briefing.mjs"], {
  cwd: ROOT,
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: "0.0.0.0", PORT: "8080" },
});
succeeds("npx", ["expo", "start", ...process.argv.slice(2)]);
backend.kill();
