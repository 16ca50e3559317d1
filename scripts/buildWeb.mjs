import { buildWeb } from "./lib/buildWeb.mjs";

// As npm's "prepare" step this builds for a tarball or a git install, but need not after `npm ci`.
if (process.env.npm_command !== "ci") buildWeb(process.argv[2]);
