import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../contract/time.js";
import { rssBody } from "../server/testing/feedBody.js";
import { plainPicture } from "../server/testing/pictures.js";
import { eventually, openApp, sees } from "./harness.js";
import { MORNING, storiesFeed } from "./world.js";

test("a run over every tab asks no host but the backend, until an article is opened", async (t) => {
  const answers = {
    "/picture.jpg": await plainPicture(1200, 675).jpeg().toBuffer(),
    "/world": (url) =>
      storiesFeed("world", MORNING, {
        more: (n) => `<media:thumbnail url="${url.origin}/picture.jpg?n=${n}&amp;size=l"/>`,
      }),
  };
  const { page, context, openTab, requests, world } = await openApp(t, { answers });
  await sees(page.getByTestId("briefing-news"), "world story 1:");
  for (const [tab, landmark] of [
    ["weather", page.getByTestId("weather-days")],
    ["markets", page.getByTestId("asset").first()],
    ["settings", page.getByRole("switch").first()],
  ]) {
    await openTab(tab);
    await landmark.waitFor();
  }
  const thumbnails = () => requests.filter(({ pathname }) => pathname === "/thumbnail");
  assert.deepEqual(thumbnails(), []);

  await openTab("news");
  const picture = page.getByTestId("article").first().locator("img");
  await eventually(async () => assert.ok(await picture.evaluate((image) => image.naturalWidth)));
  const asked = thumbnails().map(({ searchParams }) => searchParams.get("url"));
  assert.ok(asked.includes(`${world.source.url}/picture.jpg?n=0&size=l`));
  assert.deepEqual([...new Set(requests.map(({ origin }) => origin))], [world.url]);

  await context.route("https://site.example/**", (route) => route.fulfill({ body: "An article" }));
  const [article] = await Promise.all([
    context.waitForEvent("page"),
    page.getByTestId("article").first().click(),
  ]);
  await article.waitForURL("https://site.example/world/0");
});

test("every story is listed, and each once", async (t) => {
  const linked = (title, link) => `<title>${title}</title><link>${link}</link>`;
  const items = [
    "<title>No link</title>",
    "<title>No link either</title>",
    linked("Release 1", "https://site.example/news"),
    linked("Release 2", "https://site.example/news"),
    linked("Thrice", "https://site.example/a?utm_source=rss"),
    linked("Thrice", "https://site.example/a#comments"),
    linked("Thrice", "http://site.example/a"),
  ];
  const { page, openTab } = await openApp(t, { answers: { "/world": rssBody(items) } });
  await openTab("news");
  const list = page.getByTestId("news-list");
  await sees(list, "Thrice");
  assert.deepEqual(await list.getByTestId("headline").allTextContents(), [
    "No link",
    "No link either",
    "Release 1",
    "Release 2",
    "Thrice",
  ]);
});

test("a change of language clears the news cache, and undated stories keep their age", async (t) => {
  const answers = { "/world": rssBody(["<title>Undated</title>"]) };
  const { page, openTab, skip } = await openApp(t, { answers });
  const headlines = page.getByTestId("briefing-news");
  const switchTo = async (name) => {
    await openTab("settings");
    await page.getByRole("radio", { name }).click();
    await openTab("briefing");
  };
  const cachedFeeds = async () =>
    (await page.evaluate(() => Object.keys(localStorage)))
      .filter((key) => key.startsWith("cache:feed"))
      .map((key) => key.split("/").at(-1));

  await sees(headlines, "Undated");
  await skip(3 * HOUR + 1000);
  await switchTo("Русский");
  await sees(headlines, "Новость 1:");
  await sees(page.getByTestId("briefing-weather"), "Берлин");
  assert.deepEqual(await cachedFeeds(), ["world-ru"]);
  await switchTo("English");
  await sees(headlines, /Test feed · 3\sh/);
});
