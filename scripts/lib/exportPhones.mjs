import { join } from "node:path";
import { API_URL } from "../../test/releaseHost/network.js";
import { APP_INPUTS } from "./appInputs.mjs";
import { filesUnder, unlessUnchanged } from "./files.mjs";
import { announce, ROOT, run } from "./run.mjs";

export const PHONE_BUNDLES = ".cache/phones";
export const PLATFORMS = ["ios", "android"];
/** The JavaScript that a release build hands to Hermes' compiler. */
export const AS_SOURCE = ["--no-bytecode", "--no-minify"];

export const bundlePath = (platform, output = PHONE_BUNDLES) =>
  join(ROOT, filesUnder(`${output}/_expo/static/js/${platform}`)[0]);

export const exportPhones = () =>
  unlessUnchanged(`${PHONE_BUNDLES}/.built`, APP_INPUTS, () => {
    announce("Exporting the iOS and Android bundles");
    const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
    run("npx", ["expo", "export", ...platforms, ...AS_SOURCE, "--output-dir", PHONE_BUNDLES], {
      env: { API_URL },
    });
  });
