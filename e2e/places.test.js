import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../contract/time.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { BACKEND_ROUTES } from "./readers.js";
import { sheetAtRest } from "./tour.js";

const IN_BERLIN = { latitude: 52.52, longitude: 13.41 };
const IN_TOKYO = { latitude: 35.69, longitude: 139.69 };
const FOLLOWING = {
  settings: { locationMode: "gps", manualPlace: null },
  device: { geolocation: IN_BERLIN, permissions: ["geolocation"] },
};

const button = (scope, name) => scope.getByRole("button", { name });
const field = (page) => page.getByLabel("City", { exact: true });
const sheet = (page) => page.getByRole("dialog");
const showsWeatherOf = async (page, name) => {
  await page.getByRole("heading", { name, exact: true }).waitFor();
  await sees(page.getByTestId("weather-current"), "15°");
};

async function openSheet(page) {
  await button(page, /Choose city/)
    .first()
    .click();
  await sheetAtRest(page);
}

async function enter(page, text) {
  await field(page).fill(text);
  await field(page).press("Enter");
}

async function setOnline(context, isOnline) {
  if (isOnline) await context.unroute(BACKEND_ROUTES);
  else await context.route(BACKEND_ROUTES, (route) => route.abort());
  await context.setOffline(!isOnline);
}

async function reopenOffline({ page, context }) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await setOnline(context, false);
  await page.reload();
}

/** From the next load on, the GPS says nothing until the function that this gives is called. */
async function silenceGps({ page, context }) {
  await context.addInitScript(() => {
    window.waitingForGps = [];
    navigator.geolocation.getCurrentPosition = (found) => window.waitingForGps.push(found);
  });
  return async (coords) => {
    await page.waitForFunction(() => window.waitingForGps.length > 0);
    await page.evaluate(
      (at) => window.waitingForGps.forEach((found) => found({ coords: at, timestamp: Date.now() })),
      coords,
    );
  };
}

test("without a place the Briefing says why, and takes a village", async (t) => {
  const { page } = await openApp(t, { ...FOLLOWING, device: { permissions: [] } });
  await sees(page.getByTestId("briefing-weather"), "Location access is off. Choose a city");
  await openSheet(page);
  await field(page).fill("Hallstatt");
  await button(page, /Upper Austria/).click();
  await sees(page.getByTestId("briefing-weather"), "Hallstatt");
  await sees(page.getByTestId("briefing-outfit"), "Light jacket");
});

test("no rows stand under another text, nor old weather under a new city", async (t) => {
  const { page, context, openTab } = await openApp(t);
  await openTab("weather");
  await showsWeatherOf(page, "Berlin");
  const held = [];
  await context.route(/places\?q=Lo&|weather\?/, (route) => held.push(route));
  await openSheet(page);
  await field(page).fill("Paris");
  await sees(sheet(page), "France");
  await field(page).fill("Lo");
  await sees(sheet(page), "Searching…");
  assert.equal(await page.getByTestId("place").count(), 0);

  await eventually(() => assert.equal(held.length, 1));
  await field(page).fill("Tokyo");
  await sees(sheet(page), "Japan");
  await held[0].continue();
  await button(page, /Japan/).first().click();
  await page.getByRole("heading", { name: "Tokyo" }).waitFor();
  await eventually(() => assert.equal(held.length, 2));
  assert.equal(await page.getByTestId("weather-current").count(), 0);
  await held[1].continue();
  await showsWeatherOf(page, "Tokyo");
});

test("Enter waits for the search and takes its best match, or says that there is none", async (t) => {
  const { page, context, openTab } = await openApp(t);
  await openTab("weather");
  await openSheet(page);
  await enter(page, "zzzzqq");
  await sees(sheet(page).getByRole("alert"), "No such place");

  const held = [];
  await context.route(/places\?/, (route) => held.push(route));
  await enter(page, "Londn");
  await eventually(() => held[0].continue());
  await showsWeatherOf(page, "London");
  assert.equal(held.length, 1);
});

test("coordinates are a place, and leave the device only rounded", async (t) => {
  const { page, openTab, requests } = await openApp(t);
  await openTab("weather");
  await openSheet(page);
  await field(page).pressSequentially("47.5622");
  await sees(sheet(page), "latitude and longitude");
  await enter(page, "47.5622, 13.6493");
  await showsWeatherOf(page, "Hallstatt");
  const searches = requests.filter(({ pathname }) => pathname === "/places");
  assert.deepEqual(
    searches.map(({ searchParams }) => searchParams.get("q")),
    ["47.56, 13.65"],
  );
});

test("the sheet shows the current choice and recent places, whose weather opens offline", async (t) => {
  const app = await openApp(t);
  const { page, openTab } = app;
  await openTab("weather");
  await showsWeatherOf(page, "Berlin");
  for (const city of ["Paris", "Oslo"]) {
    await openSheet(page);
    await enter(page, city);
    await showsWeatherOf(page, city);
  }
  await reopenOffline(app);
  await openTab("weather");
  await sees(page.getByTestId("place-mode"), "Chosen place");
  await openSheet(page);
  await sees(page.getByTestId("place-current"), "Oslo");
  const recent = page.getByTestId("places-recent").getByTestId("place");
  assert.deepEqual(await recent.allTextContents(), ["ParisÎle-de-France, France", "Berlin"]);
  await recent.last().click();
  await showsWeatherOf(page, "Berlin");
  await sees(page, /^Offline · updated/);
});

test("a silent GPS neither holds back Choose city nor closes the sheet under someone typing", async (t) => {
  const app = await openApp(t, { ...FOLLOWING, device: { permissions: [] } });
  const { page, context, record } = app;
  await sees(page, "Location access is off");
  const answerGps = await silenceGps(app);
  await context.grantPermissions(["geolocation"]);
  await page.reload();
  await sees(page.getByTestId("briefing-weather"), "Finding you…");
  await openSheet(page);
  await button(sheet(page), "Use current location").click();
  await field(page).fill("Hambu");
  await sees(sheet(page), "Germany");

  await answerGps(IN_TOKYO);
  await button(sheet(page), "Use current location").waitFor();
  assert.equal(await field(page).inputValue(), "Hambu");
  await field(page).press("Enter");
  await sees(page.getByTestId("briefing-weather"), "Hamburg");
  assert.equal((await record("place")).locationMode, "manual");
});

test("opened in Tokyo with no network, Berlin shows marked until Tokyo's weather comes", async (t) => {
  const app = await openApp(t, FOLLOWING);
  const { page, context, world, openTab, requests } = app;
  await sees(page.getByTestId("briefing-weather"), "Berlin");
  await context.setGeolocation(IN_TOKYO);
  world.skip(12 * HOUR);
  await context.clock.setSystemTime(world.now());
  await reopenOffline(app);
  await sees(page.getByTestId("briefing-weather"), "You've moved. This is still Berlin");

  await eventually(() => assert.ok(requests.some(({ search }) => search.includes("35.69"))));
  requests.length = 0;
  await setOnline(context, true);
  await openTab("weather");
  await showsWeatherOf(page, "Tokyo");
  await seesNo(page, "You've moved");
  await sees(page.getByTestId("place-mode"), "Follows your location");
  const asked = requests.filter(({ pathname }) => pathname === "/weather");
  assert.deepEqual([...new Set(asked.map(({ search }) => search))], ["?lat=35.69&lon=139.69"]);
});

test("when the GPS fails or the permission is lost, the app says which place it shows, and why", async (t) => {
  const position = { position: { lat: 35.69, lon: 139.69 }, locatedAt: null };
  const app = await openApp(t, { records: { position }, device: FOLLOWING.device });
  const { page, context, openTab, skip } = app;
  await silenceGps(app);
  await page.reload();
  await openTab("weather");
  await openSheet(page);
  await button(sheet(page), "Use current location").click();
  await page.waitForFunction(() => window.waitingForGps.length > 0);
  await skip(15_000);
  await sees(page, "Couldn't find you, so this is Tokyo, your last known place");

  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.reload();
  await openTab("weather");
  await sees(page, "Location access is off, so this is Berlin, the city you chose.");
  await sees(page.getByTestId("place-mode"), "Chosen place");
});
