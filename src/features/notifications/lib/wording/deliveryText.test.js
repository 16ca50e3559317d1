import * as fc from "fast-check";
import { DAY, HOUR, MINUTE } from "../../../../../contract/time";
import {
  during,
  MIDNIGHT,
  outAt,
  plain,
  recordOf,
  SNOW,
  together,
  WET,
} from "../../../../../test/adviceDays";
import { buildSnapshot, localeOf } from "../../../../../test/builders";
import { buildBriefing } from "../../../briefing/lib/buildBriefing";
import { findingName } from "../../../outfit/lib/describeFindings";
import { listOutfit, shortOutfit } from "../../../outfit/lib/describeOutfit";
import { PRESETS } from "../../../outfit/lib/outings";
import { deliveryText } from "./deliveryText";
import { LINE_LENGTH } from "./outfitTitle";

const AT = MIDNIGHT + 8 * HOUR;
const STORM = { ...WET, conditionCode: 95 };
const iso = (at) => new Date(at).toISOString();

/** `hour(n)` counts from the midnight before the delivery, whenever the forecast was fetched. */
function inputsOf({ hour, ageMs = 0, reader, changes = {}, stories = 0, sample }) {
  const fetchedAt = AT - ageMs;
  const hoursBefore = (MIDNIGHT - Math.floor(fetchedAt / DAY) * DAY) / HOUR;
  const story = (id, age) => ({
    id,
    title: `Story ${id}`,
    link: `https://a.example/${id}`,
    publishedAt: iso(AT - age),
  });
  const items = Array.from({ length: stories }, (_, index) => story(`${index}`, HOUR + index));
  const answer = { title: "Gazette", items, fetchedAt: iso(AT), sample: sample === "news" };
  return {
    place: { name: "Berlin", names: { ru: "Берлин" } },
    snapshot: hour
      ? buildSnapshot({
          now: fetchedAt,
          hour: (n) => hour(n - hoursBefore),
          sample: sample === "weather",
        })
      : null,
    outfit: recordOf(reader),
    assets: Object.keys(changes).map((symbol) => ({ symbol })),
    quotes: Object.entries(changes).map(([symbol, change24hPct]) => ({
      symbol,
      change24hPct,
      fetchedAt: iso(AT),
      sample: sample === "quotes",
    })),
    feeds: [{ subscription: { category: "world" }, answer }],
    lastSeenAt: iso(AT - 8 * HOUR),
  };
}

function textOf({ id = "briefing", language = "en", ...day }) {
  const context = { now: AT, forecastAt: null, isNext: true, wallOf: (at) => at };
  const text = deliveryText(
    inputsOf(day),
    { id, at: AT },
    { ...context, locale: localeOf(language) },
  );
  return text && { ...text, title: plain(text.title), lines: plain(text.body).split("\n") };
}

describe("with fresh data", () => {
  test.each([
    [during(17, 22, WET), "Jacket and umbrella · rain from 17:00"],
    [during(0, 11, WET), "Jacket, umbrella · showers until 11:00"],
    [() => ({ tempC: -2, feelsLikeC: -10 }), "Warm coat · feels like −10°"],
    [() => ({ tempC: -15, feelsLikeC: -15 }), "Heavy coat, hat and gloves"],
    [during(15, 17, STORM), "Thunderstorm · jacket and umbrella"],
    [during(14, 15, { gustKph: 70 }), "Strong gusts · jacket"],
  ])("title %#", (hour, title) => {
    expect(textOf({ hour }).title).toBe(title);
  });

  test("the spec's line is first, then the outlook, every warning, the rest and the top headline", () => {
    const hour = together(
      (n) => ({ tempC: n < 0 ? 16 : n < 12 ? 7 : 11, feelsLikeC: 3 }),
      during(8, 9, WET),
      during(15, 17, { ...STORM, gustKph: 70 }),
    );
    expect(textOf({ hour, changes: { BTC: 2.1 }, stories: 3 }).lines).toEqual([
      "7°, light rain · BTC +2.1% · 3 new stories",
      "Feels like 3° · high 11° · 5° colder than yesterday",
      expect.stringMatching(/^Thunderstorm from 15:00 to 17:00/),
      expect.stringMatching(/^Gusts up to 70 km\/h/),
      expect.stringMatching(/^Showers until 09:00/),
      "Story 0 · Gazette",
    ]);
  });

  test("what a short title leaves out, the body names", () => {
    const { title, lines } = textOf({ hour: () => ({ tempC: -15, feelsLikeC: -15, windKph: 45 }) });
    expect(title).toBe("Heavy coat, windproof");
    expect(lines.at(-1)).toMatch(/^Heavy coat, hat and gloves, plus windproof layer\./);
  });

  test("it dresses the reader for going out, and leaves out rain that they will not meet", () => {
    const hour = together(during(8, 10, WET), during(11, 24, { feelsLikeC: 20 }));
    const { title, lines } = textOf({ hour, reader: outAt("11:00-17:00") });
    expect(title).toBe("T-shirt · for going out at 11:00");
    expect(lines.at(-1)).toBe("For going out at 11:00 (feels like 20°): t-shirt.");
  });

  test("without weather: the biggest move either way, and the stories", () => {
    expect(textOf({ changes: { BTC: 2.1, ETH: -4.3, SOL: null }, stories: 1 })).toMatchObject({
      title: "Your briefing is ready",
      body: "ETH −4.3% · 1 new story\nStory 0 · Gazette",
    });
  });

  test.each([
    [1, "1 свежая новость"],
    [3, "3 свежие новости"],
    [11, "11 свежих новостей"],
    [21, "21 свежая новость"],
  ])("%i in Russian is «%s»", (stories, line) => {
    expect(textOf({ stories, language: "ru" }).lines[0]).toBe(line);
  });
});

describe("with a saved forecast", () => {
  const day = { hour: during(12, 18, WET), ageMs: DAY };

  test.each([
    [
      "en",
      "Your briefing is ready",
      "Berlin, by yesterday's forecast: jacket and umbrella. Rain in the afternoon. Also wear: waterproof shoes.",
    ],
    [
      "ru",
      "Ваша сводка готова",
      "Берлин, по вчерашнему прогнозу: куртка и зонт. Днём дождь. В дополнение: непромокаемая обувь.",
    ],
  ])("in %s", (language, title, body) => {
    expect(textOf({ ...day, language })).toMatchObject({ title, body, hasFigures: false });
  });

  test("a forecast that stops before the reader is home gives no outfit", () => {
    const reader = outAt("22:00-06:00");
    expect(textOf({ ...day, ageMs: 2 * DAY, reader }).body).toMatch(/^Berlin, by Monday's/);
    expect(textOf({ ...day, ageMs: 3 * DAY, reader }).body).toBe("Tap to open it");
  });
});

describe("in the evening", () => {
  const hour = together(
    during(24, 48, { tempC: -2, feelsLikeC: -5 }),
    during(39, 41, { gustKph: 70 }),
  );

  test("fresh, it has tomorrow's range and warnings, and no prices or stories", () => {
    expect(textOf({ id: "evening", hour, changes: { BTC: 2.1 }, stories: 3 })).toMatchObject({
      title: "Tomorrow: strong gusts · warm coat",
      lines: [
        expect.stringMatching(/^From −2° to .*, overcast$/),
        expect.stringMatching(/^Gusts up to 70 km\/h/),
        expect.stringMatching(/^For going out at 08:00 \(feels like −5°\): warm coat\./),
      ],
    });
  });

  test("old, it has words; with no forecast of tomorrow, there is none", () => {
    expect(textOf({ id: "evening", hour, ageMs: 2 * HOUR })).toMatchObject({
      title: "What to wear tomorrow",
      body: expect.stringMatching(
        /^Berlin, by today's forecast: warm coat\. Strong gusts in the afternoon\./,
      ),
    });
    expect(textOf({ id: "evening", hour, ageMs: 3 * DAY })).toBeNull();
    expect(textOf({ id: "evening", changes: { BTC: 2.1 } })).toBeNull();
  });
});

test("with nothing to say, it says that the briefing is ready", () => {
  expect(textOf({ changes: { BTC: null } })).toMatchObject({
    title: "Your briefing is ready",
    body: "Tap to open it",
    hasFigures: false,
  });
});

test.each([
  { sample: "weather" },
  { sample: "weather", ageMs: DAY },
  { sample: "weather", id: "evening" },
  { sample: "quotes" },
  { sample: "news" },
])("%j is marked ahead of all else", (day) => {
  const { body } = textOf({ hour: () => WET, changes: { BTC: 1 }, stories: 1, ...day });
  expect(body).toMatch(/^Sample data · /);
});

describe("whatever the day and the reader", () => {
  const spell = fc
    .tuple(
      fc.nat(46),
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom(
        WET,
        SNOW,
        STORM,
        { ...WET, precipMm: 6 },
        { rainChancePct: 30 },
        { windKph: 50, gustKph: 75 },
        { tempC: -20, feelsLikeC: -30 },
        { tempC: 34, feelsLikeC: 39, uvIndex: 9 },
      ),
    )
    .map(([from, length, values]) => during(from, from + length, values));
  const anyDay = fc.record({
    language: fc.constantFrom("en", "ru"),
    reader: fc.record({
      outings: fc.constantFrom(null, ...Object.values(PRESETS)),
      travel: fc.constantFrom("foot", "bike"),
    }),
    hour: fc
      .tuple(fc.integer({ min: -20, max: 32 }), fc.array(spell, { maxLength: 4 }))
      .map(([feelsLikeC, spells]) =>
        together(() => ({ tempC: feelsLikeC + 2, feelsLikeC }), ...spells),
      ),
  });
  const BROKEN = /notifications\.|outfit\.|undefined|null|false|NaN|{{|\*|\.\./;
  const RUNS = { seed: 40, numRuns: 200 };

  test("the gravest danger leads, every warning is told, and no cut hides a part of the outfit", () => {
    fc.assert(
      fc.property(fc.noBias(anyDay), (day) => {
        const locale = localeOf(day.language);
        const { advice } = buildBriefing(inputsOf(day), AT);
        const { title, body, lines } = textOf(day);
        const seen = `${title.slice(0, LINE_LENGTH)}\n${body}`.toLowerCase();
        const outfits = [listOutfit(advice, locale), shortOutfit(advice, locale)];
        expect(outfits.some((outfit) => seen.includes(outfit))).toBe(true);
        const [danger] = advice.warnings;
        if (danger)
          expect(title.toLowerCase().indexOf(findingName(danger, advice, locale))).toBe(0);
        expect(lines.length).toBeGreaterThan(advice.warnings.length);
        expect(`${title} ${body}`).not.toMatch(BROKEN);
      }),
      RUNS,
    );
  });

  test("an old forecast gives no digit, and never promises a dry day", () => {
    const ageMs = fc.integer({ min: 91, max: 48 * 60 }).map((minutes) => minutes * MINUTE);
    const id = fc.constantFrom("briefing", "evening");
    fc.assert(
      fc.property(fc.noBias(fc.tuple(anyDay, fc.record({ ageMs, id }))), ([day, delivery]) => {
        const text = textOf({ ...day, ...delivery });
        // Tomorrow night can lie beyond the forecast.
        fc.pre(text !== null);
        expect(text.body).toMatch(/^(Berlin, by|Берлин, по) /);
        expect(`${text.title} ${text.body}`).not.toMatch(BROKEN);
        expect(`${text.title} ${text.body}`).not.toMatch(/\d|\bdry|no rain|сух|без (дожд|осадк)/i);
      }),
      RUNS,
    );
  });
});
