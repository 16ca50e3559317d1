import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../contract/time.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { MORNING, storiesFeed } from "./world.js";
import { sheetAtRest } from "./tour.js";

const button = (page, name) => page.getByRole("button", { name });

async function drag(page, { x, y }, [dx, dy]) {
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(300);
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(x + 20 + (dx * step) / 20, y + 20 + (dy * step) / 20);
    await page.waitForTimeout(25);
  }
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test("without a place the Briefing asks for a city", async (t) => {
  const { page } = await openApp(t, { settings: { manualPlace: null } });
  await button(page.getByTestId("briefing-weather"), "Choose city").click();
  await page.getByLabel("City", { exact: true }).fill("Новгород");
  await button(page, /Nizhn/).click();
  await sees(page.getByTestId("briefing-outfit"), "Light jacket");
});

test("a late search answer never replaces a newer one, nor old weather a new city's", async (t) => {
  const { page, context, openTab } = await openApp(t);
  await openTab("weather");
  await sees(page.getByTestId("weather-current"), "15°");
  const held = [];
  await context.route(/places\?q=Lo&|weather\?/, (route) => held.push(route));
  await button(page, /Choose city/).click();
  await page.getByLabel("City", { exact: true }).fill("Lo");
  await eventually(() => assert.equal(held.length, 1));
  await page.getByLabel("City", { exact: true }).fill("Tokyo");
  await sees(page, "Japan");
  await held[0].continue();
  await page.waitForTimeout(300);
  await seesNo(page, "London");

  await button(page, /Japan/).first().click();
  await page.getByRole("heading", { name: "Tokyo" }).waitFor();
  assert.equal(await page.getByTestId("weather-current").count(), 0);
  await eventually(() => held[1].continue());
  await sees(page.getByTestId("weather-current"), "15°");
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
});

test("prices refresh every minute only while Markets is in front", async (t) => {
  const { page, openTab, requests, skip } = await openApp(t);
  const asked = () => requests.filter(({ pathname }) => pathname === "/quotes").length;
  await openTab("markets");
  await sees(page, "Change unknown");
  await skip(MINUTE + 1000);
  await eventually(() => assert.equal(asked(), 2));
  await openTab("briefing");
  await page.waitForTimeout(500);
  await skip(2 * MINUTE);
  await page.waitForTimeout(500);
  assert.equal(asked(), 2);
});

test("assets are dragged, moved, removed and added, up to 10", async (t) => {
  const { page, openTab, record } = await openApp(t);
  const order = (expected) =>
    eventually(async () =>
      assert.equal((await record("assets")).assets.map(({ symbol }) => symbol).join(" "), expected),
    );
  await openTab("markets");
  await button(page, "Edit assets").click();
  await sheetAtRest(page);
  await drag(page, await page.getByTestId("drag-BTC").boundingBox(), [0, 120]);
  await order("ETH SOL BTC BNB XRP");
  await button(page, "Move XRP up").click();
  await button(page, "Remove Solana").click();
  await order("ETH BTC XRP BNB");
  for (const name of ["Shiba Inu", "Cardano", "Dogecoin", "TRON", "Toncoin", "Avalanche"])
    await button(page, new RegExp(`^Add .*${name}`)).click();
  await sees(page, "You can track up to 10");
  assert.equal(await button(page, "Add LTC Litecoin").isDisabled(), true);
  await button(page, "Close").click();
  await sees(page, "$0.00001234");
  await sees(page, "No price");
});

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

test("thumbnails load only on the News tab, and an article opens", async (t) => {
  const answers = {
    "/world": (url) =>
      storiesFeed("world", MORNING, {
        more: (n) => `<media:thumbnail url="${url.origin}/${n}.jpg"/>`,
      }),
  };
  const { page, context, openTab, requests } = await openApp(t, { answers });
  const pictures = () => requests.filter(({ pathname }) => pathname.endsWith(".jpg")).length;
  await sees(page.getByTestId("briefing-news"), "world story 1:");
  assert.equal(pictures(), 0);
  await openTab("news");
  await eventually(() => assert.ok(pictures() > 0));

  await context.route("https://site.example/**", (route) => route.fulfill({ body: "An article" }));
  const [article] = await Promise.all([
    context.waitForEvent("page"),
    page.getByTestId("article").first().click(),
  ]);
  await article.waitForURL("https://site.example/world/0");
});

test("a change of language shows at once and clears the news cache", async (t) => {
  const { page, openTab } = await openApp(t);
  await sees(page.getByTestId("briefing-news"), "world story 1:");
  await openTab("settings");
  await page.getByRole("radio", { name: "Русский" }).click();
  await sees(page, "Любимые темы");
  await openTab("briefing");
  await sees(page.getByTestId("briefing-news"), "Новость 1:");
  await sees(page.getByTestId("briefing-weather"), "Берлин");
  const cached = await page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith("cache:feed")),
  );
  assert.deepEqual(
    cached.map((key) => key.split("/").at(-1)),
    ["world-ru"],
  );
});

test("a feed is renamed, swiped away and brought back", async (t) => {
  const feeds = [{ id: "a", url: "https://site.example/rss", title: "Old name", active: false }];
  const { page, openTab, record } = await openApp(t, { records: { feeds: { feeds } } });
  const saved = (expected) =>
    eventually(async () =>
      assert.deepEqual(
        (await record("feeds")).feeds.map(({ title, active }) => [title, active]),
        expected,
      ),
    );
  await openTab("news");
  await button(page, "Manage feeds").click();
  await page.getByLabel("Feed URL").fill("site.example/rss");
  await button(page, "Add feed").click();
  await sees(page, "You already have this feed");

  await button(page, "Rename Old name").click();
  await page.getByLabel("Display name", { exact: true }).fill("New name");
  await page.keyboard.press("Enter");
  await saved([["New name", false]]);
  const row = await page.getByTestId("feed").boundingBox();
  await drag(page, { x: row.x + 220, y: row.y }, [-200, 0]);
  await saved([]);
  await button(page, "Undo").click();
  await saved([["New name", false]]);
});
