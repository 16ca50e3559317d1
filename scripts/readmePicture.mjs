// Draws docs/screens.png from the web build, on a made-up day with made-up news.
import sharp from "sharp";
import { HOUR } from "../contract/time.js";
import { newDevice, savedState } from "../e2e/readers.js";
import { changeableDay } from "../e2e/tour.js";
import { MORNING, startWorld } from "../e2e/world.js";
import { rssBody } from "../server/testing/feedBody.js";
import { buildWeb } from "./lib/buildWeb.mjs";
import { launchBrowser } from "./lib/programs.mjs";

const SCREEN = { width: 390, height: 844 };
const GAP = 16;
const SCALE = 1.25;

const HEADLINES = {
  "/world": [
    "Morning Wire",
    "Night trains return between Berlin and Barcelona",
    "Spring floods ease along the Danube",
  ],
  "/tech": ["Circuit Weekly", "Sodium batteries reach their first city buses"],
};

const feedOf = (path, [publisher, ...titles]) =>
  rssBody(
    titles.map(
      (title, index) =>
        `<title>${title}</title><link>https://site.example${path}/${index}</link>` +
        `<pubDate>${new Date(MORNING - (index + 1) * HOUR).toUTCString()}</pubDate>`,
    ),
    publisher,
  );

const READER = savedState({
  settings: { favouriteCategories: ["tech", "world"] },
  records: { streak: { current: 5, best: 5, lastOpenDate: "2027-03-03" } },
  raw: {
    "record:outfit": JSON.stringify({ version: 2, state: { wasInvited: true } }),
    "record:unlocks": JSON.stringify({
      version: 1,
      state: { unlocked: [{ themeId: "cyberpunk", unlockedAt: "2027-03-01T07:00:00Z" }] },
    }),
  },
});

const SHOTS = [
  {},
  { show: (page) => page.getByTestId("briefing-news").scrollIntoViewIfNeeded() },
  {
    async show(page) {
      await page.getByTestId("tab-weather").click();
      await page.getByTestId("weather-days").waitFor();
    },
  },
  { device: { locale: "ru-RU", colorScheme: "dark" } },
];

buildWeb();
const browser = await launchBrowser();
const world = await startWorld({
  weather: changeableDay,
  answers: Object.fromEntries(
    Object.entries(HEADLINES).map(([path, lines]) => [path, feedOf(path, lines)]),
  ),
});

async function take({ device, show }) {
  const options = { viewport: SCREEN, deviceScaleFactor: SCALE, ...device };
  const context = await newDevice(browser, world.url, READER, options);
  await context.clock.install({ time: world.now() });
  const page = await context.newPage();
  await page.goto(world.url);
  await page.waitForLoadState("networkidle");
  await show?.(page);
  return page.screenshot();
}

const shots = [];
for (const shot of SHOTS) shots.push(await take(shot));
await sharp(shots, { join: { across: shots.length, shim: GAP, background: "#E4E3E3" } })
  .png({ palette: true })
  .toFile("docs/screens.png");
await Promise.all([browser.close(), world.close()]);
