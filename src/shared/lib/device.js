import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

export const deviceLanguage = () => (getLocales()[0]?.languageCode === "ru" ? "ru" : "en");

export function deviceUses24Hours() {
  // expo-localization answers null in browsers.
  if (Platform.OS === "web") {
    return !new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions()
      .hour12;
  }
  return getCalendars()[0]?.uses24hourClock ?? true;
}
