import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import * as v from "valibot";
import { place } from "../../contract/records/place.js";
import { startBackend } from "../testing/backend.js";
import { fold } from "./fold.js";
import { loadGazetteer } from "./gazetteer.js";

async function searcher(t) {
  const backend = await startBackend(t);
  return async (q, lang = "en") =>
    v.parse(
      v.array(place),
      (await backend.get(`/places?${new URLSearchParams({ q, lang })}`)).body,
    );
}

test("the city that people mean comes first, however they type it", async (t) => {
  const search = await searcher(t);
  const cases = {
    Berlin: ["berlin", " BERLIN ", "Берлин", "Berl"],
    Moscow: ["Москва", "mo", "Москва, Россия"],
    "Saint Petersburg": ["Питер", "санкт петербург", "Петербург", "St. Petersburg"],
    Orël: ["Орёл", "Орел", "Орёл".normalize("NFD")],
    "Nizhniy Novgorod": ["Новгород", "Нижний Новг"],
    "São Paulo": ["Sao Paulo"],
    Munich: ["München", "Munchen"],
    Łódź: ["lodz"],
    York: ["York"],
    London: ["London UK"],
  };
  for (const [name, queries] of Object.entries(cases)) {
    for (const query of queries) assert.equal((await search(query))[0]?.name, name, query);
  }
});

test("a result is in the reader's language and carries both names", async (t) => {
  const [munich] = await (await searcher(t))("munich", "ru");
  assert.deepEqual(munich, {
    name: "Мюнхен",
    lat: 48.14,
    lon: 11.58,
    region: "Бавария",
    country: "Германия",
    names: { en: "Munich", ru: "Мюнхен" },
  });
});

test("namesakes differ by region, which also narrows the search", async (t) => {
  const search = await searcher(t);
  const regions = async (query) => (await search(query)).map(({ region }) => region);
  const all = await regions("Springfield");
  assert.equal(all.length, 10);
  assert.ok(all.includes("Illinois") && all.includes("Missouri"));
  assert.deepEqual(await regions("Springfield, Illinois"), ["Illinois"]);
});

test("text that names no place finds none", async (t) => {
  const search = await searcher(t);
  for (const query of ["zzzzqq", "--", ".*", "🙂🙂"]) assert.deepEqual(await search(query), []);
});

test("a position is named after the city that it lies in, not the nearest centre", () => {
  const nameAt = (lat, lon) => loadGazetteer().namesNear(lat, lon)?.en ?? null;
  assert.equal(nameAt(40.76, -73.99), "New York City");
  assert.equal(nameAt(52.39, 13.06), "Potsdam");
  assert.equal(nameAt(-48.88, -123.39), null);
});

test("any two letters give at most ten different places, as their folded form does", () => {
  const letter = fc.constantFrom(..."abelmnorsÉÖŁABабвёклмнЁМ");
  const holds = (first, second) => {
    const found = loadGazetteer().search(first + second, "en");
    assert.ok(found.length <= 10);
    assert.equal(new Set(found.map((city) => JSON.stringify(city))).size, found.length);
    assert.deepEqual(found, loadGazetteer().search(fold(first + second), "en"));
  };
  fc.assert(fc.property(letter, letter, holds), { seed: 1 });
});
