import { en, ru } from "make-plural/cardinals";

// Only what i18next calls. A full polyfill also starts Intl.NumberFormat, which delays the launch.
// eslint-disable-next-line no-restricted-properties -- This supplies what Hermes lacks.
Intl.PluralRules ??= class {
  constructor(language) {
    this.select = { en, ru }[language];
  }
};
