import { readdirSync, readFileSync } from "node:fs";
import { HOUR } from "../contract/time.js";
import { MORNING } from "./world.js";

export function wordsOf(language) {
  const folder = new URL(`../src/shared/i18n/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith(".json"));
  return Object.assign({}, ...files.map((file) => JSON.parse(readFileSync(new URL(file, folder)))));
}

/** A cool morning that turns mild, then wet: it puts lines under the advice. */
export function changeableDay(time) {
  const hour = ((((time - MORNING) / HOUR + 7.5) % 24) + 24) % 24;
  const dayIndex = Math.floor((time - MORNING + 7.5 * HOUR) / (24 * HOUR));
  const warmth =
    10.5 + 5.5 * Math.cos(((hour - 15) / 12) * Math.PI) + [0, -2, 2, 0, 4].at(dayIndex % 5);
  const isWet = dayIndex % 5 === 0 && hour > 17 && hour < 22;
  return {
    temperature_2m: warmth,
    apparent_temperature: warmth - 2,
    weather_code: isWet ? 61 : 2,
    precipitation_probability: isWet ? 70 : hour > 14 ? 20 : 5,
    precipitation: isWet ? 0.8 : 0,
    is_day: Number(hour > 6 && hour < 18),
  };
}

const button = (page, name) => page.getByRole("button", { name, exact: true }).first();

export async function sheetAtRest(page) {
  const title = page.getByRole("dialog").getByRole("heading").first();
  const { height } = page.viewportSize();
  let [before, top] = [null, height];
  while (top !== before || top > height / 2) {
    await page.waitForTimeout(100);
    [before, top] = [top, (await title.boundingBox()).y];
  }
}

/** Walks through setup, calling `visit(name)` on each step. */
export async function tourSetup(page, language, visit) {
  const words = wordsOf(language);
  await page.getByTestId("setup-next").waitFor();
  await visit("setup-welcome");
  await page.getByTestId("setup-next").click();
  await page
    .getByLabel(words.places.search.label, { exact: true })
    .fill(language === "ru" ? "Новгород" : "Springfield");
  await page
    .getByText(language === "ru" ? "Нижний Новгород" : "Illinois")
    .first()
    .waitFor();
  await visit("setup-place");
  await page.getByTestId("setup-next").click();
  await page.getByTestId("setup-finish").waitFor();
  await visit("setup-interests");
}

/** Walks through every screen and sheet after setup, calling `visit(name)` on each. */
export async function tourApp(page, language, visit) {
  const words = wordsOf(language);
  const sheet = async (name, opener) => {
    await opener.click();
    await sheetAtRest(page);
    await visit(name);
    await button(page, words.common.close).click();
  };
  const tab = async (name, landmark) => {
    await page.getByTestId(`tab-${name}`).click();
    await landmark.first().waitFor();
    await visit(name);
  };
  const row = (name) => page.getByRole("button", { name });
  const behindRow = async (name, opener, prepare) => {
    await opener.click();
    await prepare();
    await visit(name);
    await button(page, words.common.back).click();
  };

  await page.getByTestId("briefing-markets").getByText("BTC").waitFor();
  await page.getByTestId("briefing-outfit").waitFor();
  await tab("briefing", page.getByTestId("briefing-news").getByText(/1:/));
  await sheet("why", button(page, words.outfit.why.open));
  await page.getByRole("radio", { name: words.outfit.tomorrow }).click();
  await page.getByRole("radio", { name: words.outfit.tomorrow, checked: true }).waitFor();
  await visit("tomorrow");
  await tab("weather", page.getByTestId("weather-days"));
  await sheet("day", page.getByTestId("weather-days").getByRole("button").nth(1));
  await sheet("city", button(page, words.places.changePlace));
  await tab("markets", page.getByTestId("asset"));
  await sheet("assets", button(page, words.markets.edit));
  await tab("news", page.getByTestId("article"));
  await tab("settings", page.getByRole("switch"));
  await behindRow("notifications", page.getByTestId("notification-details"), () =>
    page.getByTestId("notification-preview").waitFor(),
  );
  await behindRow("my-day", row(words.outfit.day.title), () =>
    button(page, words.outfit.day.preset.commute).click(),
  );
  await behindRow("wardrobe", row(words.outfit.wardrobe.title), () =>
    page.getByText(words.outfit.wardrobe.items).waitFor(),
  );
  await behindRow("feeds", row(words.feeds.manage), () =>
    page.getByLabel(words.feeds.address).waitFor(),
  );
}

export const OWN_FEEDS = {
  feeds: [
    {
      id: "a",
      url: "https://site.example/blog/feed.xml",
      title: "Записки о погоде и прочих важных вещах",
      active: false,
    },
    {
      id: "b",
      url: "https://site.example/rss",
      title: "Хабаровск",
      active: false,
      lastError: "noResponse",
    },
  ],
};
