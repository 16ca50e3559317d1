import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE } from "../contract/time.js";
import { eventually, openApp, sees } from "./harness.js";

const isOnScreen = (target) =>
  eventually(async () => {
    const { y, height } = await target.boundingBox();
    const tabs = await target.page().getByTestId("tab-settings").boundingBox();
    assert.ok(y > 64 && y + height <= tabs.y, `It lies at ${y}`);
  });

test("the flame leads to the streak, and the no-widgets hint to the switches", async (t) => {
  const widgets = { weather: false, markets: false, news: false };
  const { page, openTab } = await openApp(t, { settings: { widgets } });
  for (let round = 0; round < 2; round++) {
    await page.getByTestId("briefing-streak").click();
    await isOnScreen(page.getByText("Current streak"));
    await openTab("briefing");
    await page.getByRole("button", { name: "Open Settings" }).click();
    await isOnScreen(page.getByRole("switch", { name: "Weather" }));
    await openTab("briefing");
  }
});

test("an evening that runs past midnight counts both days", async (t) => {
  const { page, context, world, skip } = await openApp(t, {
    at: Date.parse("2027-03-03T23:55+01:00"),
  });
  const flame = page.getByTestId("briefing-streak");
  await sees(flame, "1");
  await page.getByTestId("briefing-outfit").waitFor();
  await skip(20 * MINUTE);
  await sees(flame, "2");
  world.skip(DAY);
  await context.clock.setSystemTime(world.now());
  await page.reload();
  await sees(flame, "3");
});

for (const width of [320, 390]) {
  test(`the themes make a centred grid at ${width} wide`, async (t) => {
    const { page, openTab } = await openApp(t, { device: { viewport: { width, height: 700 } } });
    await openTab("settings");
    const swatches = page.getByRole("radiogroup", { name: "Theme" }).getByRole("radio");
    await swatches.first().waitFor();
    const boxes = await Promise.all((await swatches.all()).map((each) => each.boundingBox()));
    assert.equal(boxes.length, 8);
    for (const { y } of boxes) {
      const row = boxes.filter((box) => box.y === y);
      const [left, right] = [row[0].x, width - row.at(-1).x - row.at(-1).width];
      assert.ok(Math.abs(left - right) < 1, `${left} at the left, ${right} at the right`);
    }
  });
}
