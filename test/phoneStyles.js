import { execFileSync } from "node:child_process";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
// NativeWind registers the components that take classes by itself, except under Jest.
import "react-native-css-interop/dist/runtime/components";

export { warnings as styleWarnings } from "react-native-css-interop/dist/runtime/native/globals";

/** Compiles the classes as Metro does for a phone. Under Jest they would otherwise do nothing. */
export function loadPhoneStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "src/shared/styles/global.css"],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS, BROWSERSLIST: "last 1 chrome version" },
      stdio: "pipe",
    },
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
}
