import { buildWeb } from "./lib/buildWeb.mjs";
import { installPackages } from "./lib/install.mjs";

installPackages();
buildWeb();
await import("../bin/daily-briefing.mjs");
