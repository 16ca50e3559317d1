import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR, MINUTE } from "../contract/time.js";
import { CAN_COMPILE_BYTECODE, compileBytecode } from "../scripts/lib/bytecode.mjs";
import { bundlePath, PLATFORMS } from "../scripts/lib/exportPhones.mjs";
import { isWholeBriefing } from "../test/releaseHost/firstScreen.js";
import { API_URL } from "../test/releaseHost/network.js";
import { WINDOW } from "../test/releaseHost/reactNativeModules.js";
import { textOf } from "../test/releaseHost/renderer.js";
import { install, wordsIn } from "./releaseHarness.js";

const en = wordsIn("en");
const ru = wordsIn("ru");
const NOTIFIED = {
  settings: { notifyEnabled: true },
  device: { permissions: { notifications: "granted" } },
};

const ofType = (pattern) => (view) => pattern.test(view.type);
const isSheet = ofType(/ModalHostView/);
const isBrowser = ofType(/WebView/);
const contains = (text, part) => assert.ok(text.includes(part), `No "${part}" in:\n${text}`);
const pathsAsked = (phone) => new Set(phone.requests.splice(0).map((url) => new URL(url).pathname));

/** Picks a time as the system's picker would, and returns the instant and zone that it was shown. */
async function pickTime({ app, reader }, label, timestamp) {
  if (app.phone.platform === "ios") {
    const isPicker = ofType(/DateTimePicker/);
    const { date, timeZoneName } = reader.find(isPicker).props;
    await reader.send(isPicker, "topChange", { timestamp });
    return { shown: date, timeZoneName };
  }
  await reader.tap(label);
  const { options, answer } = app.timeDialog;
  answer({ action: "timeSetAction", timestamp, utcOffset: 0 });
  await reader.pause();
  return { shown: options.value, timeZoneName: options.timeZoneName };
}

/** Styles that only a browser could read, which a phone drops without a word. */
const unreadableProps = (reader) =>
  reader.views().flatMap(({ type, props }) =>
    Object.entries(props)
      .filter(([, value]) =>
        /var\(|^[\d.]+(rem|px)$|\bNaN\b/.test(Object(value) !== value && value),
      )
      .map(([name, value]) => `${type} ${name}=${value}`),
  );

for (const platform of PLATFORMS) {
  describe(`the ${platform} release`, () => {
    if (CAN_COMPILE_BYTECODE) {
      test("compiles to Hermes bytecode", () => {
        assert.ok(compileBytecode(bundlePath(platform), "-O0").length > 0);
      });
    }

    test("setup in Russian asks for each permission in turn, and keeps the picked time", async (t) => {
      const { phone, open } = await install(t, platform, {
        fresh: true,
        device: { language: "ru" },
      });
      const { app, reader } = await open();
      await reader.tap("setup-next");
      assert.equal(phone.prompt, null);
      await reader.tap("setup-use-location");
      await reader.answerPrompt("location", "granted");
      await reader.tap("setup-next");

      const picked = Date.UTC(2026, 0, 15, 6, 45);
      const { shown, timeZoneName } = await pickTime({ app, reader }, ru.setup.notifyAt, picked);
      assert.equal(timeZoneName, "UTC");
      assert.match(new Date(shown).toISOString(), /T08:00/);
      await reader.tap("setup-finish");
      await reader.answerPrompt("notifications", "granted");

      contains(reader.text(), ru.briefing.greeting.morning);
      contains(textOf([reader.find("briefing-weather")]), "Берлин");
      const times = [...phone.scheduled.values()].map(({ trigger }) =>
        platform === "ios"
          ? `${trigger.hour}:${trigger.minute}`
          : new Date(trigger.timestamp).toTimeString().slice(1, 5),
      );
      assert.deepEqual(new Set(times), new Set(["6:45"]));
      assert.deepEqual(
        new Set(phone.requests.map((url) => new URL(url).origin)),
        new Set([API_URL]),
      );
    });

    test("with both permissions refused, a city is searched for and the results are announced", async (t) => {
      const { phone, open } = await install(t, platform, { fresh: true });
      const { reader } = await open();
      await reader.tap("setup-next");
      await reader.tap("setup-use-location");
      await reader.answerPrompt("location", "denied");
      await reader.type(en.places.search.label, "Lisbon");
      assert.equal(phone.announced[0], en.places.location.denied);
      contains(phone.announced.at(-1), en.places.search.found.split("{{")[0]);

      await reader.tap("Lisbon");
      await reader.tap("setup-next");
      await reader.tap("setup-finish");
      await reader.answerPrompt("notifications", "denied");
      contains(textOf([reader.find("briefing-weather")]), "Lisbon");
      assert.equal(phone.scheduled.size, 0);
    });

    test("every tab draws its data, with styles that a phone can read", async (t) => {
      const { reader } = await (await install(t, platform)).open();
      const tabs = {
        weather: "weather-days",
        markets: "asset",
        news: "article",
        settings: en.feeds.manage,
        briefing: "briefing-markets",
      };
      for (const [tab, content] of Object.entries(tabs)) {
        await reader.tap(`tab-${tab}`);
        reader.find(content);
        assert.deepEqual(unreadableProps(reader), []);
      }
    });

    test("reopened offline, the splash gives way to a whole briefing that is marked as old", async (t) => {
      const { phone, open, skip } = await install(t, platform);
      await open();
      skip(HOUR);
      phone.isOnline = false;
      const { app, reader } = await open();
      assert.ok(isWholeBriefing(app.revealed));
      const offline = en.common.offline.replace("{{time}}", "07:30");
      contains(reader.text(), offline);

      await reader.setOnline(true);
      assert.ok(!reader.text().includes(offline));
      await reader.setOnline(false);
      contains(reader.text(), offline.replace("07:30", "08:30"));
    });

    test("pulling the Briefing asks for everything again", async (t) => {
      const { phone, open } = await install(t, platform);
      const { reader } = await open();
      pathsAsked(phone);
      const isControl = ofType(/Refresh/);
      await reader.send(isControl, "topRefresh");
      assert.deepEqual(pathsAsked(phone), new Set(["/config", "/weather", "/quotes", "/feed"]));
      assert.equal(reader.find(isControl).props.refreshing, false);
    });

    test("a sheet opens, changes its list and closes", async (t) => {
      const { reader } = await (await install(t, platform)).open();
      await reader.tap("tab-markets");
      await reader.tap(en.markets.edit);
      reader.find(isSheet);
      await reader.tap(en.markets.remove.replace("{{name}}", "Bitcoin"));
      await reader.tap(en.common.close);
      assert.equal(reader.query(isSheet), undefined);
      contains(reader.text(), "ETH");
      assert.doesNotMatch(reader.text(), /BTC/);
    });

    test("a bad feed address is announced", async (t) => {
      const { phone, open } = await install(t, platform);
      const { reader } = await open();
      await reader.tap("tab-settings");
      await reader.tap(en.feeds.manage);
      await reader.type(en.feeds.address, "ftp://site.example/feed");
      await reader.tap(en.feeds.add);
      assert.deepEqual(phone.announced, [en.feeds.problem.notWebAddress]);
    });

    test("an article stays among web pages, and its embeds and new windows work", async (t) => {
      const { app, reader } = await (await install(t, platform)).open();
      await reader.tap("tab-news");
      await reader.tap("article");
      const ask = (request) =>
        reader.send(isBrowser, "topShouldStartLoadWithRequest", { lockIdentifier: 1, ...request });
      await ask({ url: "http://site.example/old", isTopFrame: true });
      await ask({ url: "about:blank", isTopFrame: false });
      await ask({ url: "itms-apps://app", isTopFrame: true });
      await ask({ url: "intent://app" });
      assert.deepEqual(app.pageVerdicts, [true, true, false, false]);

      app.screen.commands.length = 0;
      for (const targetUrl of ["intent://app", 'https://site.example/"next"']) {
        await reader.send(isBrowser, "topOpenWindow", { targetUrl });
      }
      assert.deepEqual(app.screen.commands, [
        ["injectJavaScript", String.raw`location.assign("https://site.example/\"next\"")`],
      ]);
      await reader.tap(en.common.close);
      assert.equal(reader.query(isBrowser), undefined);
    });

    test("a background run puts fresh figures into the notification, and starts no screen", async (t) => {
      const { phone, open, runInBackground, skip } = await install(t, platform, NOTIFIED);
      await open();
      const streak = phone.storage.get("record:streak");
      skip(24 * HOUR + 5 * MINUTE);
      const { screen, taskResult } = await runInBackground();

      assert.notEqual(taskResult, null);
      assert.deepEqual(screen.roots, []);
      const { content } = phone.scheduled.get("briefing-2027-03-04");
      assert.match(`${content.title} ${content.body}`, /\d°.*[+−]\d\.\d%/s);
      assert.equal(phone.storage.get("record:streak"), streak);
    });
  });
}

describe("Android alone", () => {
  test("Back steps through setup, and leaves the app from its first step", async (t) => {
    const { app, reader } = await (await install(t, "android", { fresh: true })).open();
    await reader.tap("setup-next");
    await reader.back();
    contains(reader.text(), en.setup.welcome.text);
    assert.equal(app.wasLeftByBack, false);
    await reader.back();
    assert.equal(app.wasLeftByBack, true);
  });

  test("Back closes a sheet, then an article's pages, the article and the tab", async (t) => {
    const { app, reader } = await (await install(t, "android")).open();
    await reader.tap("tab-markets");
    await reader.tap(en.markets.edit);
    reader.find(isSheet);
    await reader.back();
    assert.equal(reader.query(isSheet), undefined);

    await reader.tap("tab-news");
    await reader.tap("article");
    const arrive = (canGoBack) =>
      reader.send(isBrowser, "topLoadingFinish", { url: "https://site.example/", canGoBack });
    await arrive(true);
    await reader.back();
    assert.deepEqual(app.screen.commands.at(-1), ["goBack"]);
    await arrive(false);
    await reader.back();
    reader.find("article");
    await reader.back();
    reader.find("briefing-outfit");
    assert.equal(app.wasLeftByBack, false);
  });

  test("a page with a form and a sheet both end above the keyboard", async (t) => {
    const { reader } = await (await install(t, "android")).open();
    async function roomLeftForKeyboard() {
      await reader.send("above-keyboard", "topLayout", { layout: WINDOW });
      await reader.emit("keyboardDidShow", { endCoordinates: { screenY: WINDOW.height - 300 } });
      const { paddingBottom } = reader.find("above-keyboard").props;
      await reader.emit("keyboardDidHide", { endCoordinates: { screenY: WINDOW.height } });
      return [paddingBottom, reader.find("above-keyboard").props.paddingBottom];
    }

    await reader.tap("tab-markets");
    await reader.tap(en.markets.edit);
    assert.deepEqual(await roomLeftForKeyboard(), [300, 0]);
    await reader.back();
    await reader.tap("tab-settings");
    await reader.tap(en.feeds.manage);
    assert.deepEqual(await roomLeftForKeyboard(), [300, 0]);
  });
});
