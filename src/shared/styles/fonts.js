import { loadAsync } from "expo-font";

/** A release has the fonts built in (app.config.js). Expo Go does not, so development loads them. */
export async function loadFonts() {
  if (__DEV__) {
    await loadAsync({
      "PretendardStd-Regular": require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
      "PretendardStd-Medium": require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
      "PretendardStd-SemiBold": require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
      "PretendardStd-Bold": require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
    });
  }
}
