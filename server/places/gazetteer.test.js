import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";
import * as fc from "fast-check";
import * as v from "valibot";
import { LANGUAGES } from "../../contract/records/fields.js";
import { place } from "../../contract/records/place.js";
import { startBackend } from "../testing/backend.js";
import { fold } from "./fold.js";
import { loadGazetteer } from "./gazetteer.js";
import { readPlaceTable } from "./placeTable.js";

const { search, namesNear, timeZoneAt } = loadGazetteer();
const places = readPlaceTable();
const anyPlace = (count = places.length) => fc.noBias(fc.nat(count - 1)).map(places.at);
const always = (arbitraries, holds, numRuns = 300) =>
  fc.assert(fc.property(...arbitraries, holds), { seed: 1, numRuns });
const isAt = (a) => (b) => Math.abs(a.lat - b.lat) < 0.05 && Math.abs(a.lon - b.lon) < 0.1;

function assertFirst(cases, label = (found) => found?.name) {
  for (const [expected, queries] of Object.entries(cases)) {
    for (const query of queries) assert.equal(label(search(query, "en")[0]), expected, query);
  }
}

test("/places answers in the reader's language, and carries both", async (t) => {
  const backend = await startBackend(t);
  const [munich] = v.parse(v.array(place), (await backend.get("/places?q=munich&lang=ru")).body);
  assert.deepEqual(munich, {
    name: "Мюнхен",
    lat: 48.14,
    lon: 11.58,
    region: "Бавария",
    country: "Германия",
    names: { en: "Munich", ru: "Мюнхен" },
    areaNames: { en: "Bavaria, Germany", ru: "Бавария, Германия" },
  });
  assert.equal(search("Чикаго", "ru")[0].country, "США");
});

test("the city that people mean comes first, however they type it", () => {
  assertFirst({
    Berlin: ["berlin", " BERLIN ", "Берлин", "Berl", "10115 Berlin"],
    Moscow: ["Москва", "mo", "Moskva", "Москва, Россия", "Россия, Москва", "Москва, ул. Ленина"],
    "Saint Petersburg": ["Питер", "санкт петербург", "Петербург", "St. Petersburg"],
    Orël: ["Орёл", "Орел", "Орёл".normalize("NFD")],
    "São Paulo": ["Sao Paulo"],
    Munich: ["München", "Munchen", "Muenchen"],
    Łódź: ["lodz"],
    York: ["York"],
    "Salt Lake City": ["Salt Lake"],
    Tokyo: ["東京"],
    Mumbai: ["Bombay"],
  });
});

test("villages are found", () => {
  assert.equal(places.length, 199_568);
  assertFirst({ Hallstatt: ["Hallstatt", "Гальштат"], Teribërka: ["Териберка", "Teriberka"] });
});

test("abbreviations are understood", () => {
  assertFirst({
    "Fort Worth": ["Ft Worth", "Ft. Worth, TX"],
    "Mount Vernon": ["Mt Vernon"],
    "St. Louis": ["Saint Louis MO"],
    Moscow: ["г. Москва", "г.Москва", "город Москва", "Москва г.", "Мск"],
    "Nizhniy Novgorod": ["Н. Новгород", "Н.Новгород", "г. Н. Новгород", "Нижний Новг"],
    "Saint Petersburg": ["СПб", "С.-Петербург"],
    "New York City": ["NYC", "New York", "New York, NY"],
    Listvyanka: ["пос. Листвянка"],
    Khimki: ["Химки, Московская обл.", "Московская область, Химки"],
  });
});

test("a typo is forgiven, and two in a long name", () => {
  assertFirst({
    Berlin: ["Berln", "Brelin", "Berliin", "Verlin", "Berln, Germany"],
    Moscow: ["Масква"],
    Paris: ["Parsi"],
    Cincinnati: ["Cincinatti"],
    Yekaterinburg: ["Екатиренбург"],
  });
});

test("any of the largest cities is offered with a letter missing or two swapped", () => {
  always([anyPlace(500), fc.nat(), fc.boolean()], (city, seed, swaps) => {
    const name = fold(city.names.en);
    fc.pre(name.length >= 7 && !name.includes(" "));
    const at = seed % (name.length - 1);
    const typed = name.slice(0, at) + name[at + 1] + (swaps ? name[at] : "") + name.slice(at + 2);
    const found = search(typed, "en");
    // A typo can make another city's name.
    fc.pre(fold(found[0]?.name ?? "") !== typed);
    assert.ok(found.some(isAt(city)), typed);
  });
});

test("any place is found by what its row says", () => {
  always([anyPlace(), fc.constantFrom(...LANGUAGES)], (each, lang) => {
    const rows = search(`${each.names[lang]}, ${each.region.names[lang]}`, lang);
    assert.ok(rows.length === 10 || rows.some(isAt(each)), each.names[lang]);
  });
});

test("an area after the name narrows the search", () => {
  assertFirst(
    {
      Illinois: ["Springfield, Illinois", "Springfield IL", "Springfield, Illi"],
      California: ["San Jose CA"],
      Maine: ["Portland, ME"],
      Ontario: ["London Ontario", "London, ON", "London, Canada"],
      "North Yorkshire, England": ["Richmond, Yorkshire"],
    },
    (found) => found?.region,
  );
});

test("no two rows read alike", () => {
  const assertDistinct = (text, lang) => {
    const rows = search(text, lang).map(({ name, region, country }) => [name, region, country]);
    assert.equal(new Set(rows.map(String)).size, rows.length, text);
  };
  const regions = search("Richmond UK", "en").map(({ region }) => region);
  assert.deepEqual(regions.sort(), ["London, England", "North Yorkshire, England"]);
  for (const text of ["Richmond UK", "Ивановка", "San José, Mexico", "Neustadt"]) {
    for (const lang of LANGUAGES) assertDistinct(text, lang);
  }
  const holds = (each, lang) => assertDistinct(`${each.names[lang]} ${each.region.names.en}`, lang);
  always([anyPlace(), fc.constantFrom(...LANGUAGES)], holds, 2000);
});

test("regions are today's, and a village has not its namesake's population", () => {
  assert.equal(search("Hanoi", "en")[0].region, "Hanoi");
  assert.equal(search("Бодё", "en")[0].region, "Nordland");
  assert.equal(search("Россошь", "ru")[0].lat, 50.2);
});

test("coordinates are a place, named as the position is", () => {
  const found = (text, lang) => search(text, lang).map((row) => [row.name, row.lat, row.lon]);
  assert.deepEqual(found("47.56, 13.65", "en"), [["Hallstatt", 47.56, 13.65]]);
  assert.deepEqual(found("55,75 37,62", "ru"), [["Москва", 55.75, 37.62]]);
  assert.deepEqual(found("0, -140", "en"), [["0.00, -140.00", 0, -140]]);
  assert.match(search("55.8, 37.6", "en")[0].region, /^55\.80, 37\.60/);
});

test("text that names no place finds none", () => {
  for (const text of ["zzzzqq", "--", ".*", "🙂🙂", "91, 10", "Nowhere at all"]) {
    assert.deepEqual(search(text, "en"), [], text);
  }
});

test("any text gives at most ten valid places", () => {
  always([fc.string({ unit: "grapheme", maxLength: 50 })], (text) => {
    assert.ok(v.parse(v.array(place), search(text, "ru")).length <= 10);
  });
});

test("a position gets the name of the town that it is in", () => {
  const cases = [
    [31.8, -106.39, "El Paso"],
    [31.69, -106.42, "Ciudad Juárez"],
    [40.72, -74.05, "Jersey City"],
    [40.76, -73.99, "New York City"],
    [47.56, 13.65, "Hallstatt"],
    [52.39, 13.06, "Potsdam"],
    [52.45, 13.57, "Berlin"],
    [55.89, 37.43, "Khimki"],
    [48.57, 7.81, "Kehl"],
  ];
  for (const [lat, lon, name] of cases) assert.equal(namesNear(lat, lon).en, name);
});

test("outside any town a position is near one, and far from all it has no name", () => {
  assert.deepEqual(namesNear(69.1, 35.1), { en: "Near Teribërka", ru: "Териберка (окрестности)" });
  assert.equal(namesNear(-48.88, -123.39), null);
});

test("a position has its place's time zone, and at sea its longitude's", () => {
  assert.equal(timeZoneAt(27.7, 85.32), "Asia/Kathmandu");
  assert.equal(timeZoneAt(31.8, -106.39), "America/Denver");
  assert.equal(timeZoneAt(42.88, -8.54), "Europe/Madrid");
  assert.equal(timeZoneAt(-48.88, -123.39), "Etc/GMT+8");
  for (const timeZone of new Set(places.regions.map(({ zone }) => zone))) {
    assert.doesNotThrow(() => new Intl.DateTimeFormat("en", { timeZone }), timeZone);
  }
});

const TAGGED = new URL("../../../shared/data/places/cities.tsv", import.meta.url);

test("every name that GeoNames tags as Russian is shown", { skip: !existsSync(TAGGED) }, () => {
  const shown = new Set(Array.from({ length: places.length }, (_, id) => places.at(id).names.ru));
  const rows = readFileSync(TAGGED, "utf8").split("\n");
  const tagged = rows.map((row) => row.split("\t")).filter((cells) => cells[3] === "t");
  assert.ok(tagged.length > 10_000);
  assert.deepEqual(
    tagged.map((cells) => cells[2]).filter((name) => !shown.has(name)),
    [],
  );
});
