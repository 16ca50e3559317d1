import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY, HOUR } from "../../../../contract/time";
import { loadRecords } from "../../../shared/storage/createRecordStore";
import { useFirstSeen } from "../stores/firstSeenStore";
import { toStories } from "./toStories";

const NOW = Date.parse("2027-03-03T08:00:00Z");
const iso = (at) => new Date(at).toISOString();
const item = (title, publishedAt = null) => ({ title, link: "https://site.example/", publishedAt });

async function datesOf(items, now, cached = []) {
  const stories = await toStories({
    url: "https://me:secret@site.example/rss",
    items,
    cached,
    now,
  });
  return stories.map(({ publishedAt }) => Date.parse(publishedAt));
}

beforeEach(async () => {
  await loadRecords([useFirstSeen]);
  useFirstSeen.setState({ feeds: [] });
});

test.each([
  ["no date", null],
  ["a future date", iso(NOW + 200 * DAY)],
])("an item with %s sinks from when it was first seen, and stays gone", async (_name, date) => {
  const odd = item("Odd", date);
  expect(await datesOf([odd], NOW)).toEqual([NOW]);
  expect(await datesOf([item("Next", date), odd], NOW + DAY)).toEqual([NOW + DAY, NOW]);
  expect(await datesOf([odd], NOW + 8 * DAY)).toEqual([]);
  expect(await datesOf([odd], NOW + 9 * DAY)).toEqual([]);
});

test("a new headline under the same link is a new story", async () => {
  await datesOf([item("Monday's quote")], NOW);
  expect(await datesOf([item("Tuesday's quote")], NOW + DAY)).toEqual([NOW + DAY]);
});

test("a date that only the cache holds is kept", async () => {
  expect(await datesOf([item("Odd")], NOW, [item("Odd", iso(NOW - HOUR))])).toEqual([NOW - HOUR]);
  expect(await datesOf([item("Odd")], NOW)).toEqual([NOW - HOUR]);
});

test("a story first seen by a clock set ahead is not in the future", async () => {
  await datesOf([item("Odd")], NOW + 365 * DAY);
  expect(await datesOf([item("Odd")], NOW)).toEqual([NOW]);
});

test("the record holds no address or headline", async () => {
  await datesOf([item("Odd")], NOW);
  const saved = await AsyncStorage.getItem("record:firstSeen");
  expect(saved).toContain(String(NOW));
  expect(saved).not.toMatch(/secret|site\.example|Odd/);
});
