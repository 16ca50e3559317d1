import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../contract/time.js";
import { openApp, sees } from "./harness.js";
import { changeableDay, sheetAtRest } from "./tour.js";

const dayRows = (page) => page.getByTestId("weather-days").getByRole("button");

/** The texts in a part of the page that leave the screen, or touch one another. */
const clashesIn = (part) =>
  part.evaluate((root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const lines = [];
    while (walker.nextNode()) {
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const block = walker.currentNode.parentElement.closest("div");
      for (const box of range.getClientRects()) lines.push({ box, block, text: block.textContent });
    }
    const touch = (a, b) =>
      a.left < b.right + 1 && b.left < a.right + 1 && Math.abs(a.top - b.top) < a.height / 2;
    return lines
      .filter(
        ({ box, block }) =>
          box.left < 0 ||
          box.right > window.innerWidth ||
          lines.some((other) => other.block !== block && touch(box, other.box)),
      )
      .map(({ text }) => text);
  });

test("a far device shows the place's hours, in its own clock style and units", async (t) => {
  const { page, openTab } = await openApp(t, {
    settings: { tempUnit: "F" },
    device: { locale: "en-US", timezoneId: "America/Los_Angeles" },
  });
  await sees(page, "Tue, Mar 2");
  await openTab("weather");
  await sees(page, /Wed, Mar 3 · 7:3\d\sAM/);
  await page.getByRole("img", { name: /^8\sAM, 59°/ }).waitFor();
  await sees(page, /^6\smph$/);
  await sees(page, /^Gusts to 11\smph$/);
});

test("wind takes a unit of its own from Settings", async (t) => {
  const { page, openTab } = await openApp(t);
  await openTab("settings");
  await page.getByRole("radio", { name: "m/s" }).click();
  await openTab("weather");
  await sees(page, /^3\sm\/s$/);
  await sees(page.getByTestId("weather-current"), "15°");
});

test("a day opens its rain, outfit and hours, and is gone once it is over", async (t) => {
  const { page, openTab, skip } = await openApp(t, { weather: changeableDay });
  await openTab("weather");
  await page.getByRole("button", { name: "Show the week" }).click();
  await dayRows(page).nth(6).waitFor();
  await dayRows(page).first().click();
  const sheet = page.getByRole("dialog");
  await sees(sheet, /^Steady rain from 17:00 to 21:00 \(3\smm\)\.$/);
  await sees(sheet, /umbrella/);
  await sheet.getByRole("img", { name: /^18:00, .*70% chance of rain, 0\.8\smm/ }).waitFor();
  await skip(DAY);
  await sheet.waitFor({ state: "detached" });
});

const BLIZZARD = {
  temperature_2m: -31,
  apparent_temperature: -44,
  weather_code: 75,
  precipitation_probability: 100,
  precipitation: 1.2,
  wind_speed_10m: 58,
  wind_gusts_10m: 104,
};

for (const [language, textSize] of [
  ["en", "100%"],
  ["ru", "100%"],
  ["ru", "200%"],
]) {
  test(`nothing is cut off or run together at 320 wide and −31°: ${language}, text ${textSize}`, async (t) => {
    const { page, openTab } = await openApp(t, {
      weather: BLIZZARD,
      settings: { language },
      device: { viewport: { width: 320, height: 640 } },
    });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    await openTab("weather");
    await dayRows(page).nth(1).click();
    await sheetAtRest(page);
    await page.getByTestId("day-hours").getByRole("img").nth(23).waitFor();
    for (const part of ["weather-hours", "weather-days", "day-chart", "day-hours"]) {
      assert.deepEqual(await clashesIn(page.getByTestId(part)), [], part);
    }
  });
}
