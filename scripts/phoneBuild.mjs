import { requireApiUrl } from "./lib/apiUrl.cjs";
import { installPackages } from "./lib/install.mjs";
import { generateNativeProject } from "./lib/nativeProject.mjs";
import { announce, run } from "./lib/run.mjs";

const RELEASE_FLAGS = { ios: ["--configuration", "Release"], android: ["--variant", "release"] };
const [platform, ...flags] = process.argv.slice(2);

try {
  if (!Object.hasOwn(RELEASE_FLAGS, platform)) {
    throw new Error("Name the platform: npm run build:phone -- ios (or android)");
  }
  requireApiUrl();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

installPackages();
announce(`Writing the ${platform} project`);
if (!generateNativeProject(platform)) process.exit(1);
announce("Building and installing the release");
run("npx", ["expo", `run:${platform}`, ...RELEASE_FLAGS[platform], "--no-bundler", ...flags]);
