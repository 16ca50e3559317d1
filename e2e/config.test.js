import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually, openApp, sees } from "./harness.js";

test("the operator's config sets ads, catalogue and thresholds", async (t) => {
  const config = () => ({
    adEveryN: 3,
    assetCatalogue: [{ symbol: "SHIB", name: "Shiba Inu" }],
    streakRewards: [{ themeId: "goldLuxury", days: 1 }],
  });
  const { page, openTab } = await openApp(t, { config });
  await sees(page, "Gold Luxury theme unlocked");
  await sees(page.getByTestId("briefing-markets"), "SHIB");
  await openTab("news");
  await sees(page, "world story 7:");
  const rows = await page
    .getByTestId("news-list")
    .getByTestId(/^(article|ad-slot)$/)
    .evaluateAll((all) => all.map((row) => row.dataset.testid));
  assert.deepEqual(
    rows.slice(0, 8).flatMap((id, index) => (id === "ad-slot" ? index : [])),
    [3, 7],
  );
});

test("an invalid config answer leaves the bundled defaults", async (t) => {
  const { page, context, openTab } = await openApp(t);
  await sees(page.getByTestId("briefing-news"), "world story 1:");
  // The default publishers are real, so their feeds are never asked for here.
  const feeds = [];
  await context.route(/\/feed\?/, (route) => feeds.push(route.request().url()) && route.abort());
  await context.route("**/config", (route) =>
    route.fulfill({ json: { adEveryN: -1, assetCatalogue: "BTC" } }),
  );
  await page.evaluate(() => localStorage.removeItem("cache:config"));
  await page.reload();
  await openTab("settings");
  await sees(page, "Keep a 3-day streak");
  await eventually(() => assert.match(feeds.join(), /bbci/));
});
