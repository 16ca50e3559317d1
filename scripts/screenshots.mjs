// Pictures every screen into .cache/screens/, in both languages and schemes, at 320 and 390 wide.
import { newDevice, savedState } from "../e2e/readers.js";
import { changeableDay, OWN_FEEDS, tourApp, tourSetup } from "../e2e/tour.js";
import { startWorld } from "../e2e/world.js";
import { buildWeb } from "./lib/buildWeb.mjs";
import { launchBrowser } from "./lib/programs.mjs";

const EVERY_LOOK = ["en", "ru"].flatMap((language) =>
  ["light", "dark"].flatMap((scheme) =>
    [320, 390].map((width) => `${language}-${scheme}-${width}`),
  ),
);
// A look is language-scheme-width, then optionally -theme, -height and -text size in percent.
const looks = process.argv.length > 2 ? process.argv.slice(2) : EVERY_LOOK;

buildWeb();
const browser = await launchBrowser();
const world = await startWorld({ weather: changeableDay });

for (const look of looks) {
  const [language, colorScheme, width, themeId = "blue", height = 844, textSize = 100] =
    look.split("-");
  const reader = savedState({
    settings: { themeId, notifyEnabled: true, favouriteCategories: ["tech", "finance", "world"] },
    records: { feeds: OWN_FEEDS },
  });
  for (const [tour, storage] of [
    [tourSetup, {}],
    [tourApp, reader],
  ]) {
    const context = await newDevice(browser, world.url, storage, {
      viewport: { width: Number(width), height: Number(height) },
      locale: language === "ru" ? "ru-RU" : "en-GB",
      colorScheme,
      deviceScaleFactor: 2,
      permissions: ["notifications"],
    });
    await context.clock.install({ time: world.now() });
    const page = await context.newPage();
    page.on("pageerror", console.error);
    await page.goto(world.url);
    await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
    await tour(page, language, (name) =>
      page.screenshot({ path: `.cache/screens/${look}/${name}.png` }),
    );
    await context.close();
  }
}
await Promise.all([browser.close(), world.close()]);
