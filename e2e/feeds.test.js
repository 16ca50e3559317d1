import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "../contract/time.js";
import { rssBody } from "../server/testing/feedBody.js";
import { status } from "../server/testing/sourceServer.js";
import { doubleTap, drag } from "./gestures.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { MORNING } from "./world.js";

const datedItem = (title, age) =>
  `<title>${title}</title><link>https://site.example/${encodeURI(title)}</link>` +
  `<pubDate>${new Date(MORNING - age).toUTCString()}</pubDate>`;

/** Opens the Feed manager. `saved` are the paths of the reader's feeds, each also its title. */
async function openManager(t, { saved = [], active = true, answers = {} } = {}) {
  const app = await openApp(t, { answers });
  const { page, world } = app;
  const button = (name) => page.getByRole("button", { name, exact: true });
  const feeds = saved.map((id, index) => {
    const addedAt = new Date(index).toISOString();
    return { id, title: id, url: `${world.source.url}/${id}`, active, addedAt };
  });
  // The publisher's address is known only once the world is up.
  await page.evaluate(
    (text) => localStorage.setItem("record:feeds", text),
    JSON.stringify({ version: 1, state: { feeds } }),
  );
  await page.reload();
  await app.openTab("news");
  await page.getByRole("radio", { name: "My feeds" }).click();
  await button("Manage feeds").first().click();
  return {
    ...app,
    button,
    async offer(path) {
      await page.getByLabel("Feed URL").fill(world.source.url + path);
      await button("Add feed").click();
    },
    holds: (titles) =>
      eventually(async () =>
        assert.deepEqual(
          (await app.record("feeds")).feeds.map(({ title }) => title),
          titles,
        ),
      ),
  };
}

test("a feed that was read before and is dead now is not found", async (t) => {
  const answers = {};
  const { page, button, offer, holds } = await openManager(t, { answers });
  await offer("/garden");
  await sees(page, "Feed found");
  answers["/garden"] = status(500);
  await page.getByLabel("Feed URL").clear();
  await offer("/garden");
  await sees(page, "Feed did not respond");
  assert.equal(await button("Save").count(), 0);
  await holds([]);
});

test("a refusal has its cause under the message", async (t) => {
  const inWindows1251 = rssBody([
    datedItem("x", HOUR).replace("x", "\xcd\xee\xe2\xee\xf1\xf2\xe8"),
  ]);
  const answers = {
    "/401": status(401),
    "/403": status(403),
    "/1251": Buffer.from(inWindows1251, "latin1"),
  };
  const { page, offer, holds } = await openManager(t, { answers });
  for (const [path, cause] of [
    ["/401", "refused access"],
    ["/1251", "undeclared encoding"],
    ["/403", "refused access"],
  ]) {
    await offer(path);
    await sees(page.getByRole("alert"), new RegExp(`^This link is not a news feed\\s.*${cause}`));
  }
  await holds([]);
});

test("a saved feed is known with a closing slash, and behind a redirect", async (t) => {
  const answers = { "/short": status(301, { location: "/garden" }) };
  const { page, offer } = await openManager(t, { saved: ["garden"], answers });
  for (const path of ["/garden/", "/short"]) {
    await offer(path);
    await sees(page, "You already have this feed");
  }
});

test("offline, adding and refreshing say so and blame no feed", async (t) => {
  const { page, context, button, offer, record } = await openManager(t, { saved: ["garden"] });
  await eventually(async () => assert.ok((await record("feeds")).feeds[0].lastFetchedAt));
  await page.getByLabel("Feed URL").waitFor();
  await context.setOffline(true);
  await offer("/other");
  await sees(page.getByRole("alert"), "You are offline");
  await button("Back").click();
  await seesNo(page, "You are offline");
  await button("Refresh").click();
  await sees(page, "You are offline");
  await sees(page, "garden story 1:");
  assert.equal((await record("feeds")).feeds[0].lastError, null);

  await button("Manage feeds").click();
  assert.match(await page.getByLabel("Feed URL").inputValue(), /\/other$/);
});

test("a failing feed is mentioned beside a quiet one, until it is back", async (t) => {
  const answers = { "/shut": status(403), "/quiet": rssBody([datedItem("Old", 900 * HOUR)]) };
  const { page, button, skip } = await openManager(t, { saved: ["shut", "quiet"], answers });
  await sees(page.getByTestId("feed").first(), /This link is not a news feed\s.*refused access/);
  await button("Back").click();
  await sees(page, "shut · This link is not a news feed");
  await sees(page, "1 feed failed to load. The rest have no stories");
  delete answers["/shut"];
  await skip(2 * MINUTE);
  await sees(page, "shut story 1:");
  await seesNo(page, "not a news feed");
});

test("a blog has its share beside a busy feed, and can be viewed alone", async (t) => {
  const answers = {
    "/busy": rssBody(Array.from({ length: 50 }, (_, n) => datedItem(`Flash ${n}`, n * MINUTE))),
    "/blog": rssBody([datedItem("A long read", 20 * HOUR)]),
  };
  const { page, button } = await openManager(t, { saved: ["busy", "blog"], answers });
  await button("Back").click();
  await sees(page, "Flash 0");
  const list = page.getByTestId("news-list");
  await eventually(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    assert.equal(await list.getByText("A long read").count(), 1);
  });
  await page.getByRole("radio", { name: "blog" }).click();
  await seesNo(list, "Flash");
  assert.deepEqual(await list.getByTestId("headline").allTextContents(), ["A long read"]);
});

test("a double tap deletes one feed, and one Undo brings back all that were deleted", async (t) => {
  const { page, button, holds } = await openManager(t, { saved: ["a", "b", "c"], active: false });
  await doubleTap(button("Delete a"));
  await holds(["b", "c"]);
  await button("Delete b").click();
  await sees(page, "2 feeds deleted");
  await button("Undo").click();
  await holds(["a", "b", "c"]);
});

test("an Undo that finds the list full again says so", async (t) => {
  const saved = Array.from({ length: 20 }, (_, n) => `f${n}`);
  const { page, button, offer, holds } = await openManager(t, { saved, active: false });
  await offer("/garden");
  await sees(page, "You can keep up to 20 feeds");
  await button("Delete f0").click();
  await button("Add feed").click();
  await button("Save").click();
  await button("Undo").click();
  await sees(page, "Not restored: you can keep up to 20 feeds");
  await holds([...saved.slice(1), "The garden Gazette"]);
});

test("a feed is renamed, and a cleared name is the old one", async (t) => {
  const { page, button, holds } = await openManager(t, { saved: ["Old"], active: false });
  const name = page.getByLabel("Display name", { exact: true });
  await button("Rename Old").click();
  await name.fill("New");
  await name.press("Enter");
  await holds(["New"]);
  await button("Rename New").click();
  for (const left of ["Ne", "N", ""]) await name.fill(left);
  await button("Done").click();
  await holds(["New"]);
});

test("a feed is swiped away and brought back as it was", async (t) => {
  const { page, button, holds } = await openManager(t, { saved: ["a"], active: false });
  await button("Delete a").click({ trial: true });
  const row = await page.getByTestId("feed").boundingBox();
  await drag(page, { x: row.x + 220, y: row.y }, [-200, 0]);
  await holds([]);
  await button("Undo").click();
  assert.equal(await page.getByRole("switch", { name: "a", exact: true }).isChecked(), false);
});
