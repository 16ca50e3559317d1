// In browsers expo-localization does not know the clock's style.

export const deviceLanguage = () => (/^ru\b/i.test(navigator.language) ? "ru" : "en");

export const deviceRegion = () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null;

export const deviceUses24Hours = () =>
  !new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12;
