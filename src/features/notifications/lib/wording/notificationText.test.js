import * as fc from "fast-check";
import { HOUR } from "../../../../../contract/time";
import { buildSnapshot, localeOf } from "../../../../../test/builders";
import { buildBriefing } from "../../../briefing/lib/buildBriefing";
import { LINE_LENGTH, notificationText } from "./notificationText";

const now = Date.parse("2027-03-03T08:00:00Z");
const iso = (at) => new Date(at).toISOString();
const SETTINGS = {
  widgets: { weather: true, markets: true, news: true },
  hoursOut: { from: "08:00", to: "20:00" },
  comfort: "neutral",
};
const RAIN = { conditionCode: 61, rainChancePct: 70, precipMm: 1 };

function textOf({ hour, changes = { BTC: 2.1 }, stories = 3, sample, language = "en" } = {}) {
  const item = (index) => ({ link: `https://a.example/${index}`, publishedAt: iso(now - HOUR) });
  const items = Array.from({ length: stories }, (_, index) => item(index));
  const seen = { link: "https://a.example/seen", publishedAt: iso(now - 9 * HOUR) };
  const data = {
    snapshot: hour && buildSnapshot({ now, hour, sample: sample === "weather" }),
    assets: Object.keys(changes).map((symbol) => ({ symbol })),
    quotes: Object.entries(changes).map(([symbol, change24hPct]) => ({
      symbol,
      change24hPct,
      sample: sample === "quotes",
    })),
    feeds: [
      {
        source: { category: "world" },
        answer: { title: "A", items: [...items, seen], sample: sample === "news" },
      },
    ],
    lastSeenAt: iso(now - 8 * HOUR),
  };
  return notificationText(buildBriefing(SETTINGS, data, now), localeOf(language));
}

test("the title is what to wear, and when the rain starts", () => {
  const hour = (index) => (index >= 17 && index < 19 ? RAIN : {});
  expect(textOf({ hour }).title).toBe("Jacket and umbrella · rain from 17:00");
  expect(textOf({ hour, language: "ru" }).title).toBe("Куртка и зонт · дождь с 17:00");
});

test.each([
  [(index) => (index < 11 ? RAIN : {}), "Jacket and umbrella · rain until 11:00"],
  [(index) => (index >= 14 ? { feelsLikeC: 20 } : {}), "Jacket · feels 20° by 14:00"],
  [() => ({ feelsLikeC: -15 }), "Heavy coat, hat and gloves"],
  [
    (index) => ({ feelsLikeC: 12, ...(index >= 17 && RAIN) }),
    "Light jacket, umbrella · rain from 17:00",
  ],
])("the title of another kind of day, %#", (hour, title) => {
  expect(textOf({ hour }).title).toBe(title);
});

test("the body has the weather, the biggest move either way, and the new stories", () => {
  expect(textOf({ hour: () => RAIN }).body).toBe("7°, light rain · BTC +2.1% · 3 new stories");
  expect(textOf({ changes: { BTC: 2.1, ETH: -4.3, SOL: null }, stories: 1 })).toMatchObject({
    title: "Your briefing is ready",
    body: "ETH −4.3% · 1 new story",
  });
});

test.each([
  [1, "1 новость"],
  [2, "2 новости"],
  [5, "5 новостей"],
  [11, "11 новостей"],
  [21, "21 новость"],
  [22, "22 новости"],
])("%i in Russian is «%s»", (stories, body) => {
  expect(textOf({ changes: {}, stories, language: "ru" }).body).toBe(body);
});

test("with nothing to say, it says that the briefing is ready", () => {
  expect(textOf({ changes: { BTC: null }, stories: 0 })).toEqual({
    title: "Your briefing is ready",
    body: "Tap to open it",
    hasFigures: false,
  });
});

test.each(["weather", "quotes", "news"])("sample %s is marked ahead of any figure", (sample) => {
  expect(textOf({ hour: () => RAIN, sample }).body).toMatch(/^Sample data · 7°/);
});

test("whatever the day, all that is to be worn or carried is named within the cut", () => {
  const WORDS = {
    en: { band: /coat|jacket|t-shirt|light/i, rain: "umbrella", snow: "boots", wind: "windproof" },
    ru: {
      band: /пуховик|пальто|куртка|футболка|одежда/i,
      rain: "зонт",
      snow: "ботинки",
      wind: "ветровка",
    },
  };
  const day = fc.record({
    language: fc.constantFrom("en", "ru"),
    feelsLikeC: fc.constantFrom(-20, -5, 5, 14, 20, 30),
    needs: fc.subarray(["rain", "snow", "wind"]),
  });
  fc.assert(
    fc.property(day, ({ language, feelsLikeC, needs }) => {
      const hour = (index) => ({
        feelsLikeC,
        windKph: needs.includes("wind") ? 55 : 5,
        ...(needs.includes("rain") && index >= 10 && index < 12 && RAIN),
        ...(needs.includes("snow") && index >= 15 && index < 18 && { ...RAIN, conditionCode: 73 }),
      });
      const { title, body } = textOf({ hour, language });
      const seen = title.slice(0, LINE_LENGTH);
      expect(seen).toMatch(WORDS[language].band);
      for (const need of needs) expect(seen).toContain(WORDS[language][need]);
      expect(`${title} ${body}`).not.toMatch(/notifications\.|undefined|NaN|{{/);
    }),
    { seed: 40, numRuns: 300 },
  );
});
