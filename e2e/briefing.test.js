import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../contract/time.js";
import { NEEDS_RECORDINGS, recording } from "../server/testing/recordings.js";
import { status } from "../server/testing/sourceServer.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { BACKEND_ROUTES } from "./readers.js";
import { MORNING, storiesFeed } from "./world.js";

const block = (page, name) => page.getByTestId(`briefing-${name}`);

test("recorded answers give their own figures", NEEDS_RECORDINGS, async (t) => {
  const { page } = await openApp(t, {
    at: Date.parse("2025-07-27T03:05:00Z"),
    answers: {
      "/v1/forecast": recording("weather/berlin-gmt-full.json"),
      "/ticker": recording("quotes/coingecko-markets.json"),
      // Only its dates are moved, into the week that the app shows.
      "/world": recording("feeds/nytimes.rss")
        .toString()
        .replace(/\w{3}, \d+ \w{3} 20\d\d/g, "Sat, 26 Jul 2025"),
    },
    config: (source) => ({
      quoteSource: {
        url: `${source}/ticker`,
        id: "id",
        price: "current_price",
        change: "price_change_percentage_24h",
        ids: {
          BTC: "bitcoin",
          ETH: "ethereum",
          SOL: "solana",
          BNB: "binancecoin",
          XRP: "ripple",
        },
      },
    }),
  });
  await sees(block(page, "weather"), /Overcast and 17° now\. Warming to 24°/);
  await sees(block(page, "outfit"), "Light jacket or sweater");
  await sees(page.getByTestId("day-picture"), /t-shirt/i);
  await sees(block(page, "markets"), /BNB\+3\.3%\$314\.92SOL−2\.6%\$95\.15ETH−1\.6%\$2,511\.71/);
  await sees(block(page, "news"), "This Men’s Wear Shop Is Not for Everyone");
});

test("sample data is marked on every block, also from the cache", async (t) => {
  const { page, context } = await openApp(t, { samples: true });
  const seesMarks = () =>
    Promise.all(
      ["outfit", "weather", "markets", "news"].map((name) =>
        sees(block(page, name), "Sample data"),
      ),
    );
  await seesMarks();
  await context.route(BACKEND_ROUTES, (route) => route.abort());
  await page.reload();
  await seesMarks();
});

test("each block fails and retries on its own", async (t) => {
  const answers = { "/ticker": status(500) };
  const { page, world } = await openApp(t, { answers });
  await sees(block(page, "markets"), "Couldn't load prices");
  await sees(block(page, "weather"), "15°");
  await sees(block(page, "news"), "world story 1:");
  delete answers["/ticker"];
  world.skip(10 * MINUTE);
  await block(page, "markets").getByRole("button", { name: "Try again" }).click();
  await sees(block(page, "markets"), "BTC");
});

test("a failing source shows as old, with its true time", async (t) => {
  const answers = {};
  const { page, skip } = await openApp(t, { answers });
  await sees(block(page, "markets"), "BTC");
  answers["/ticker"] = status(429);
  await skip(20 * MINUTE);
  await sees(block(page, "markets"), /Not updated since 07:3\d/);
  await seesNo(page, "Offline");
});

test("blocks open their tabs, and the flame opens the streak", async (t) => {
  const { page, openTab } = await openApp(t);
  await sees(block(page, "news"), "world story 1:");
  for (const name of ["weather", "markets", "news"]) {
    await block(page, name).click();
    await page.getByRole("tab", { name, selected: true }).waitFor();
    await openTab("briefing");
  }
  await block(page, "streak").click();
  await eventually(async () =>
    assert.ok((await page.getByText("Best streak").boundingBox()).y < 780),
  );
});

test("with every widget off there is a hint, and nothing is fetched for them", async (t) => {
  const { page, requests } = await openApp(t, {
    settings: { widgets: { weather: false, markets: false, news: false } },
  });
  await sees(page, "All widgets are off");
  await sees(page, "Good morning");
  await sees(block(page, "streak"), "1");
  await page.getByRole("button", { name: "Refresh" }).click();
  const routes = () =>
    requests.map(({ pathname }) => pathname).filter((path) => BACKEND_ROUTES.test(path));
  await eventually(() => assert.deepEqual([...new Set(routes())], ["/config"]));
});

test("answers are kept for their cache times, and Refresh reloads them all", async (t) => {
  const { page, requests, skip } = await openApp(t);
  const counts = () =>
    ["/quotes", "/feed", "/weather"].map(
      (route) => requests.filter(({ pathname }) => pathname === route).length,
    );
  const settled = async (expected) => {
    await eventually(() => assert.deepEqual(counts(), expected));
    await page.waitForTimeout(500);
    assert.deepEqual(counts(), expected);
  };
  await sees(block(page, "news"), "world story 1:");
  await settled([1, 1, 1]);
  await page.reload();
  await sees(block(page, "news"), "world story 1:");
  await skip(3 * MINUTE);
  await settled([1, 1, 1]);
  await skip(3 * MINUTE);
  await settled([2, 1, 1]);
  await skip(10 * MINUTE);
  await settled([3, 2, 1]);
  await skip(16 * MINUTE);
  await settled([4, 3, 2]);
  await page.getByRole("button", { name: "Refresh" }).click();
  await settled([5, 4, 3]);
});

test("left open over midnight, the date moves on; past the forecast's end, a retry card shows", async (t) => {
  const { page, context, skip } = await openApp(t, { at: MORNING + 16 * HOUR });
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await sees(block(page, "outfit"), "For going out at 08:00");
  await context.route(BACKEND_ROUTES, (route) => route.abort());
  await skip(HOUR);
  await sees(page, "Thu, Mar 4");
  await page.getByRole("radio", { name: "Today", checked: true }).waitFor();
  await sees(page, /Offline · updated Wed, Mar 3, 23:3\d/);
  await skip(9 * DAY);
  await sees(block(page, "weather"), "Couldn't load the weather");
});

test("a dead feed and a slow one hold up no other, and markup in a title stays text", async (t) => {
  const answers = {
    "/dead": status(500),
    "/slow": () => {},
    "/live": storiesFeed("live", MORNING).replace(
      "live story 1:",
      "Why &amp;lt;img&amp;gt; and *stars* stay:",
    ),
  };
  const config = (source) => ({
    categoryFeeds: { world: { en: Object.keys(answers).map((path) => source + path) } },
  });
  const { page } = await openApp(t, { answers, config });
  await block(page, "news").getByText("Why <img> and *stars* stay:").waitFor({ timeout: 8000 });
  await seesNo(page, "Offline");
});

test("damaged caches and records never stop the app", async (t) => {
  const envelope = (data) => JSON.stringify({ version: 1, savedAt: MORNING, data });
  const { page } = await openApp(t, {
    raw: {
      "cache:config": envelope({ adEveryN: 0, categoryFeeds: null }),
      "cache:quotes": envelope([{ symbol: {} }]),
      "cache:weather:52.52:13.41": '{"version":1,"data":{"tem',
      "record:assets": "null",
      "record:streak": '{"version":1,"state":{"current":"many","lastOpenDate":"2027-02-31"}}',
    },
  });
  await sees(block(page, "outfit"), "Light jacket");
  await sees(block(page, "markets"), "BTC");
  await sees(block(page, "streak"), "1");
});
