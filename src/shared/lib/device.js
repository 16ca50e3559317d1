import { getCalendars, getLocales } from "expo-localization";

export const deviceLanguage = () => (getLocales()[0]?.languageCode === "ru" ? "ru" : "en");

export const deviceRegion = () => getLocales()[0]?.regionCode ?? null;

export const deviceUses24Hours = () => getCalendars()[0]?.uses24hourClock ?? true;
