// Hermes has no Intl.PluralRules, without which Russian counts are silently wrong.
import "./pluralRules";
import { createInstance } from "i18next";
import en from "./en";
import ru from "./ru";

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  // React Native draws strings as text, and a value is never searched for more placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
