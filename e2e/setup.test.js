import assert from "node:assert/strict";
import { test } from "node:test";
import { doubleTap, tapBlindly } from "./gestures.js";
import { openApp, sees } from "./harness.js";

const IN_MOSCOW = {
  geolocation: { latitude: 55.76, longitude: 37.62 },
  permissions: ["geolocation"],
};
const REFUSING = { permissions: [] };

async function openPlaceStep(t, device) {
  const { page } = await openApp(t, { fresh: true, device });
  await page.getByTestId("setup-next").click();
  return {
    page,
    next: page.getByTestId("setup-next"),
    city: page.getByLabel("City", { exact: true }),
  };
}

async function finishesIn(page, place) {
  await page.getByTestId("setup-finish").click();
  await sees(page.getByTestId("briefing-weather"), place);
  await page.getByTestId("briefing-outfit").waitFor();
}

const isOnStep = (page, step) => page.getByRole("img", { name: `Step ${step} of 3` }).waitFor();

test("a typed city is taken by Enter", async (t) => {
  const { page, next, city } = await openPlaceStep(t, REFUSING);
  await city.fill("Berlin");
  await city.press("Enter");
  await page.getByRole("heading", { name: /wake up/ }).waitFor();
  await sees(page.getByTestId("setup-place"), "Berlin");
  await next.click();
  await finishesIn(page, "Berlin");
});

test("a typed city is taken by Next, and one with no match holds the step", async (t) => {
  const { page, next, city } = await openPlaceStep(t, REFUSING);
  await city.fill("Qqqxzw");
  await next.click();
  await page.getByRole("alert").waitFor();
  await isOnStep(page, 2);
  await city.fill("Berlin");
  await next.click();
  await finishesIn(page, "Berlin");
});

test("Next with nothing chosen uses a permission already given", async (t) => {
  const { page, next } = await openPlaceStep(t, IN_MOSCOW);
  await next.click();
  await finishesIn(page, "Moscow");
});

test("Next with nothing chosen asks for location, and a refusal leads to the city", async (t) => {
  const { page, next } = await openPlaceStep(t, REFUSING);
  await next.click();
  await sees(page, "Location access is off");
  await isOnStep(page, 2);
  await next.click();
  await isOnStep(page, 3);
});

test("a double tap moves one step, forwards or back", async (t) => {
  const { page, record } = await openApp(t, { fresh: true, device: IN_MOSCOW });
  await doubleTap(page.getByTestId("setup-next"));
  await page.getByTestId("setup-use-location").click();
  await sees(page.getByTestId("setup-place"), "Moscow");
  await doubleTap(page.getByTestId("setup-next"));
  await isOnStep(page, 3);
  assert.notEqual((await record("general"))?.onboarded, true);
  await doubleTap(page.getByRole("button", { name: "Back" }));
  await isOnStep(page, 2);
});

for (const [name, device] of Object.entries({ allowed: IN_MOSCOW, refused: REFUSING })) {
  test(`taps with no pause get through setup, with location ${name}`, async (t) => {
    const { page } = await openApp(t, { fresh: true, device });
    for (const id of [
      "setup-next",
      "setup-use-location",
      "setup-next",
      "setup-finish",
      "tab-markets",
    ]) {
      await page.getByTestId(id).waitFor();
      await tapBlindly(page.getByTestId(id));
    }
    await sees(page, "Price and 24-hour change");
  });
}
