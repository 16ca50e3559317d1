import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../contract/time.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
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
  return { ...app, shown, mainSwitch, preview: page.getByTestId("notification-preview") };
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

test("10. Notification set two minutes ahead arrives then, with the page in the background", async (t) => {
  const { page, skip, shown, mainSwitch } = await openSettings(t);
  await page.getByLabel("Notify me at").fill("07:32");
  await sees(mainSwitch, "Next: today at 07:32");
  await setVisibility(page, "hidden");

  await skip(MINUTE);
  assert.deepEqual(await shown(), []);
  await skip(MINUTE);
  await eventually(async () =>
    assert.deepEqual(await shown(), [
      {
        title: "Jacket and umbrella · rain from 17:00",
        body: "8°, partly cloudy · ETH −4.3%",
        time: "07:32",
      },
    ]),
  );

  await setVisibility(page, "visible");
  await sees(mainSwitch, "Next: tomorrow at 07:32");
  await page.evaluate(() => window.shown[0].banner.dispatchEvent(new Event("click")));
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

test("the preview follows the settings, and the test notification says the same", async (t) => {
  const { page, preview, shown } = await openSettings(t);
  await sees(page, "only while this page is open");
  await sees(preview, /^8°.*ETH −4\.3%$/);
  await page.getByRole("switch", { name: "Markets" }).click();
  await page.getByRole("radio", { name: "°F" }).click();
  await sees(preview, /^47°, partly cloudy$/);

  await page.getByRole("button", { name: "Send a test now" }).click();
  await sees(page, "Test notification sent");
  const [{ title, body }] = await shown();
  assert.deepEqual((await preview.innerText()).split("\n").slice(-2), [title, body]);
});

test("sample figures are marked in the notification", async (t) => {
  const { preview } = await openSettings(t, { samples: true });
  await sees(preview, /^Sample data · /);
});

test("where the browser refuses, the switch turns off and a hint says what to do", async (t) => {
  const { page, mainSwitch, record } = await openSettings(t, { device: { permissions: [] } });
  await eventually(async () => assert.equal((await record("schedule")).notifyEnabled, false));
  await mainSwitch.click();
  await sees(page, "This browser blocks notifications here");
  assert.equal(await mainSwitch.getAttribute("aria-checked"), "false");
  await seesNo(page, "Send a test now");
});
