import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../contract/time.js";
import { eventually, openApp, sees } from "./harness.js";

const pathsOf = (requests) => requests.map(({ pathname }) => pathname);

/** Runs in the page: notes where the advice first stood, and whether it did before each request. */
function watchLaunch() {
  const advice = () => document.querySelector("[data-testid=briefing-outfit]");
  window.wasShown = [];
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    window.wasShown.push(window.drawnAt !== undefined);
    send.call(this, body);
  };
  new MutationObserver(() => {
    const top = advice()?.getBoundingClientRect().top;
    if (top) requestAnimationFrame(() => (window.drawnAt ??= top));
  }).observe(document, { childList: true, subtree: true });
}

test("saved advice is drawn before any request, and does not move afterwards", async (t) => {
  const { page, skip } = await openApp(t);
  await page.getByTestId("headline").first().waitFor();
  await page.getByTestId("briefing-outfit").waitFor();
  const url = page.url();
  await page.goto("about:blank");
  await skip(HOUR);
  await page.addInitScript(watchLaunch);
  await page.goto(url);

  await page.getByTestId("figure").waitFor();
  await page.waitForFunction(() => window.wasShown.length >= 3);
  const { wasShown, drawnAt } = await page.evaluate(() => ({
    wasShown: window.wasShown,
    drawnAt: window.drawnAt,
  }));
  assert.deepEqual(new Set(wasShown), new Set([true]));
  assert.equal((await page.getByTestId("briefing-outfit").boundingBox()).y, drawnAt);
});

test("the Briefing needs one script, and a sheet brings the second", async (t) => {
  const { page, requests } = await openApp(t, { device: { serviceWorkers: "block" } });
  const scripts = () => pathsOf(requests).filter((path) => path.startsWith("/_expo/static/js"));
  await page.getByTestId("figure").waitFor();
  assert.equal(scripts().length, 1);
  await page.getByRole("button", { name: "Why" }).click();
  await page.getByRole("dialog").waitFor();
  assert.equal(scripts().length, 2);
});

test("after a failed download of the sheets' script, the next try works", async (t) => {
  const { page, openTab } = await openApp(t, { device: { serviceWorkers: "block" } });
  await page.route("**/parts-*.js", (route) => route.abort(), { times: 1 });
  await openTab("markets");
  const edit = page.getByRole("button", { name: "Edit assets" });
  await edit.click();
  await sees(page, "Couldn't load this part of the app");
  await edit.click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove Bitcoin" }).waitFor();
});

test("the News tab's own feeds are renewed only while it is in front", async (t) => {
  const { page, openTab, requests, skip } = await openApp(t, {
    settings: { widgets: { weather: true, markets: true, news: false } },
  });
  const asked = () => pathsOf(requests).filter((path) => path === "/feed").length;
  await openTab("news");
  await page.getByTestId("article").first().waitFor();
  await openTab("markets");
  await page.getByTestId("asset").first().waitFor();
  await skip(HOUR);
  await page.waitForTimeout(500);
  assert.equal(asked(), 1);
  await openTab("news");
  await eventually(() => assert.equal(asked(), 2));
});
