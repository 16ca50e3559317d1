import { CONDITION_CODES, conditionText } from "./conditions";

test.each(["en", "ru"])(
  "all 28 codes and an unknown one have their own words in %s",
  (language) => {
    const texts = [...CONDITION_CODES, 1234].map((code) => conditionText(code, language, true));
    expect(new Set(texts).size).toBe(29);
  },
);
