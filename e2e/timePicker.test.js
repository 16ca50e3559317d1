import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { pickTime } from "./pickTime.js";

const LABEL = "Notify me at";

/** Runs in the page: the picker as it reads on screen. */
const shownIn = (group) =>
  [...group.children].map((part) => part.selectedOptions?.[0].text ?? part.textContent).join("");

for (const [locale, expected] of [
  ["en-US", "7:05PM"],
  ["en-GB", "19:05"],
]) {
  test(`the time picker keeps to the clock style of ${locale}`, async (t) => {
    const { page } = await openApp(t, { fresh: true, device: { locale } });
    await page.getByTestId("setup-next").click();
    await page.getByLabel("City", { exact: true }).fill("Berlin");
    await page.getByTestId("place").first().click();
    await page.getByTestId("setup-next").click();
    await pickTime(page, LABEL, "19:05");
    assert.equal(await page.getByRole("group", { name: LABEL }).evaluate(shownIn), expected);
  });
}
