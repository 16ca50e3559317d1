import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "../contract/time.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { pickTime } from "./pickTime.js";
import { sheetAtRest } from "./tour.js";
import { MORNING } from "./world.js";

const MIDNIGHT = MORNING - 7.5 * HOUR;
const RAIN = { weather_code: 61, precipitation_probability: 80, precipitation: 1 };

/** `values` for the hours from `from` to `to`, which the source stamps at their ends. */
const during = (from, to, values) => (time) =>
  time > MIDNIGHT + from * HOUR && time <= MIDNIGHT + to * HOUR ? values : {};

const outfit = (page) => page.getByTestId("briefing-outfit");
const headline = (page, text) => outfit(page).getByText(text, { exact: true }).first().waitFor();
const button = (page, name) => page.getByRole("button", { name }).filter({ visible: true }).first();
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const savedOutfit = (state) => ({
  raw: { "record:outfit": JSON.stringify({ version: 2, state }) },
});

async function openWhy(page) {
  await button(page, "Why").click();
  await sheetAtRest(page);
  return page.getByRole("dialog");
}

test("one tap on the invitation makes a commuter, for whom midday rain asks nothing", async (t) => {
  const { page } = await openApp(t, { weather: during(11, 15, RAIN) });
  await headline(page, "Light jacket or sweater, plus umbrella");
  await sees(outfit(page), "from 11:00 to 15:00");
  assert.doesNotMatch(await page.getByTestId("briefing-weather").innerText(), /11:00|15:00/);

  await button(page, "Commute").click();
  await headline(page, "Light jacket or sweater");
  await sees(outfit(page), "For going out at 08:00");
  await sees(page.getByTestId("briefing-weather"), /11:00/);
  await page.reload();
  await sees(page.getByTestId("day-picture"), "17:30");
  await seesNo(page, "When are you usually out?");
});

test("a dismissed invitation stays away", async (t) => {
  const { page } = await openApp(t);
  await button(page, "Not now").click();
  await seesNo(page, "When are you usually out?");
  await page.reload();
  await sees(outfit(page), "Light jacket");
  await seesNo(page, "When are you usually out?");
});

test("outings are edited to the minute, and a preset over them can be undone", async (t) => {
  const { page, openTab, record } = await openApp(t, { weather: during(9, 10, RAIN) });
  await (await openWhy(page)).getByRole("button", { name: "My day" }).click();
  await button(page, "Commute").click();
  await pickTime(page, "Out on workdays, outing 1: I'm back at", "09:10");
  await radio(page, "By bike").click();
  await button(page, "Night shift").click();
  await sees(page, "Back the next day");
  await button(page, "Undo").click();
  await eventually(async () =>
    assert.deepEqual((await record("outfit")).outings.workday[0], { from: "08:00", to: "09:10" }),
  );
  await button(page, "Back").click();
  await openTab("briefing");
  await headline(page, "Light jacket or sweater, plus raincoat");
  await sees(outfit(page), "Leave at 07:50 instead of 08:00");
});

test("tomorrow is one tap away, dresses the figure, and is today by the next morning", async (t) => {
  const weather = (time) => (time >= MIDNIGHT + DAY ? { apparent_temperature: -7 } : {});
  const { page, skip } = await openApp(t, { weather });
  await radio(page, "Tomorrow").click();
  await headline(page, "Warm coat");
  await page.getByRole("img", { name: /warm coat, hat, gloves, scarf$/ }).waitFor();
  await skip(DAY);
  await page.getByRole("radio", { name: "Today", checked: true }).waitFor();
  await headline(page, "Warm coat");
});

test("after the last outing the block turns to tomorrow", async (t) => {
  const trips = [{ from: "07:00", to: "07:45" }];
  const { page, skip } = await openApp(t, savedOutfit({ outings: { workday: trips, dayOff: [] } }));
  await page.getByRole("radio", { name: "Today", checked: true }).waitFor();
  await skip(HOUR / 2);
  await sees(outfit(page), "For going out at 07:00");
  await radio(page, "Today").click();
  await sees(outfit(page), "If you step out again now");
});

test("Why learns and unlearns, and its controls stay under the finger", async (t) => {
  const { page } = await openApp(t, { weather: { apparent_temperature: 0.5 } });
  const why = await openWhy(page);
  await sees(why, "Worn from 0° to 10°");
  const before = await radio(why, "Too cold").boundingBox();
  await radio(why, "Too cold").click();
  await sees(why, "Learned: dressing you 1° warmer");
  await sees(why, "Worn from −9° to 1°");
  await sees(why, "Gloves");
  assert.deepEqual(await radio(why, "Too cold").boundingBox(), before);
  await button(why, "Undo").click();
  await sees(why, "Worn from 0° to 10°");
});

test("the Briefing asks how it felt only in the first week", async (t) => {
  const { page, skip, record } = await openApp(t);
  await eventually(async () => assert.equal((await record("outfit")).firstAdvisedOn, "2027-03-03"));
  await seesNo(page, "How did the last outfit feel?");
  await skip(DAY);
  await radio(page, "Too warm").click();
  await sees(page, "Learned: dressing you 1° lighter");
  await skip(6 * DAY);
  await sees(page, "Wed, Mar 10");
  await sees(outfit(page), "Light jacket");
  await seesNo(page, "How did the last outfit feel?");
});

test("the wardrobe moves an edge and switches an item off", async (t) => {
  const { page } = await openApp(t, { weather: { apparent_temperature: -2 } });
  await sees(outfit(page), "Hat and gloves");
  await (await openWhy(page)).getByRole("button", { name: "Wardrobe" }).click();
  await page.getByRole("button", { name: "Jacket: lower the threshold", exact: true }).dblclick();
  await sees(page, "from −2°");
  await page.getByRole("switch", { name: "Hat", exact: true }).click();
  await button(page, "Back").click();
  await headline(page, "Jacket");
  await headline(page, "Gloves");
});

for (const language of ["en", "ru"]) {
  test(`three warnings and the picture show without scrolling (${language})`, async (t) => {
    const storm = { ...RAIN, weather_code: 95, precipitation: 9, wind_gusts_10m: 80 };
    const { page } = await openApp(t, { weather: during(14, 17, storm), settings: { language } });
    await page.getByTestId("advice-warning").nth(2).waitFor();
    const picture = await page.getByTestId("day-picture").boundingBox();
    const tabs = await page.getByTestId("tab-briefing").boundingBox();
    // What a phone of this size keeps for its status bar and home bar.
    const insets = 47 + 34;
    assert.ok(picture.y + picture.height + insets <= tabs.y, `${picture.y + picture.height}`);
  });
}
