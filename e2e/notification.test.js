import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../contract/time.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { pickTime } from "./pickTime.js";
import { changeableDay } from "./tour.js";

/** The browser's own Notification, watched: a test cannot see the desktop. */
function watchNotifications() {
  window.shown = [];
  window.Notification = class extends Notification {
    constructor(...values) {
      super(...values);
      window.shown.push({ banner: this, at: Date.now() });
    }
  };
}

async function openSettings(t, options) {
  const app = await openApp(t, {
    settings: { notifyEnabled: true },
    device: { permissions: ["notifications"] },
    weather: changeableDay,
    ...options,
  });
  const { page } = app;
  await sees(page.getByTestId("briefing-markets"), "ETH");
  // A feed that came later would change the text in mid-test.
  await page.getByTestId("headline").first().waitFor();
  await page.evaluate(watchNotifications);
  await app.openTab("settings");
  const shown = () =>
    page.evaluate(() =>
      window.shown.map(({ banner: { title, body }, at }) => ({
        title,
        body,
        time: new Date(at).toTimeString().slice(0, 5),
      })),
    );
  const mainSwitch = page.getByRole("switch", { name: /Morning notification/ });
  return {
    ...app,
    shown,
    mainSwitch,
    preview: page.getByTestId("notification-preview"),
    openDetails: () => page.getByTestId("notification-details").click(),
    async tap() {
      await eventually(async () => assert.equal((await shown()).length, 1));
      await page.evaluate(() => window.shown[0].banner.dispatchEvent(new Event("click")));
    },
  };
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

test("10. Notification set two minutes ahead arrives then, with the page in the background", async (t) => {
  const { page, skip, shown, mainSwitch, tap } = await openSettings(t);
  await pickTime(page, "Notify me at", "07:32");
  await sees(mainSwitch, "Next: today at 07:32");
  await setVisibility(page, "hidden");

  await skip(MINUTE);
  assert.deepEqual(await shown(), []);
  await skip(MINUTE);
  await eventually(async () => assert.equal((await shown()).length, 1));
  const [{ title, body, time }] = await shown();
  assert.deepEqual(
    [time, title, body.split("\n")[0]],
    ["07:32", "Jacket and umbrella · rain from 17:00", "8°, partly cloudy · ETH −4.3%"],
  );

  await setVisibility(page, "visible");
  await sees(mainSwitch, "Next: tomorrow at 07:32");
  await tap();
  await page.getByTestId("tab-briefing").and(page.locator("[aria-selected=true]")).waitFor();
  await skip(HOUR);
  assert.equal((await shown()).length, 1);
});

test("a computer that slept through the time shows no old figures on waking", async (t) => {
  const { skip, shown, mainSwitch } = await openSettings(t);
  await sees(mainSwitch, "Next: today at 08:00");
  await skip(DAY / 4);
  await sees(mainSwitch, "Next: tomorrow at 08:00");
  assert.deepEqual(await shown(), []);
});

test("a tap closes an open sheet and shows the top of the Briefing", async (t) => {
  const { page, skip, openTab, mainSwitch, tap } = await openSettings(t);
  await sees(mainSwitch, "Next: today at 08:00");
  await page.setViewportSize({ width: 390, height: 600 });
  await openTab("briefing");
  await page.getByTestId("briefing-news").scrollIntoViewIfNeeded();
  const figureTop = async () => (await page.getByTestId("figure").boundingBox())?.y;
  assert.ok((await figureTop()) < 0);
  await openTab("markets");
  await page.getByRole("button", { name: "Edit assets" }).click();
  await page.getByRole("dialog").waitFor();
  await skip(31 * MINUTE);
  await tap();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await eventually(async () => assert.ok((await figureTop()) > 0));
});

test("the preview is the next delivery, word for word", async (t) => {
  const { page, skip, shown, openDetails, preview } = await openSettings(t);
  await page.getByRole("switch", { name: "Markets" }).click();
  await page.getByRole("radio", { name: "°F" }).click();
  await openDetails();
  await sees(page, "only while this page is open");
  await sees(preview, /^4\d°, partly cloudy\s(?!·)/);
  const previewed = await preview.innerText();
  await page.context().setOffline(true);
  await skip(30 * MINUTE);
  await eventually(async () => {
    const [{ title, body }] = await shown();
    assert.equal(previewed, `Daily Briefing · 08:00\n${title}\n${body}`);
  });

  await sees(preview, /^Berlin, by yesterday's forecast: \D+$/);
  await sees(page.getByTestId("notification-refreshed"), /^\d+°, partly cloudy/);
});

test("the evening's tells of tomorrow, and a tap opens tomorrow's advice", async (t) => {
  const { page, skip, shown, openDetails, tap } = await openSettings(t, {
    settings: { notifyEnabled: true, notifyTime: "06:00" },
  });
  await openDetails();
  await page.getByRole("switch", { name: /Tomorrow's outfit/ }).click();
  await pickTime(page, "In the evening at", "07:45");
  await sees(page.getByTestId("evening-preview"), /^Tomorrow: /);
  await skip(16 * MINUTE);
  await tap();
  assert.match((await shown())[0].title, /^Tomorrow: jacket/);
  await page.getByRole("radio", { name: "Tomorrow", checked: true }).waitFor();
});

test("a test comes at once, and sample figures are marked in it", async (t) => {
  const { page, shown, openDetails } = await openSettings(t, { samples: true });
  await openDetails();
  await page.getByRole("button", { name: "Send a test now" }).click();
  await sees(page, "Test notification sent");
  assert.match((await shown())[0].body, /^Sample data · −?\d+°/);
});

test("a time that summer time skips is given as the hour after", async (t) => {
  const { page, skip, world, mainSwitch } = await openSettings(t);
  await skip(Date.parse("2027-03-27T12:00:00Z") - world.now());
  await pickTime(page, "Notify me at", "02:30");
  await sees(mainSwitch, "Next: tomorrow at 03:30");
});

test("where the browser refuses, the switch turns off and a hint says what to do", async (t) => {
  const { page, mainSwitch, record } = await openSettings(t, { device: { permissions: [] } });
  await eventually(async () => assert.equal((await record("schedule")).notifyEnabled, false));
  await mainSwitch.click();
  await sees(page, "This browser blocks notifications here");
  assert.equal(await mainSwitch.getAttribute("aria-checked"), "false");
  await seesNo(page, "Notify me at");
});
