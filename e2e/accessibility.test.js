import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { openApp } from "./harness.js";
import { changeableDay, OWN_FEEDS, sheetAtRest, tourApp, tourSetup } from "./tour.js";

/** Runs in the page: controls under 44 points, and text that is cut off or leaves the screen. */
function layoutFaults() {
  const scope = document.querySelector("[role=dialog]") ?? document.body;
  const shown = (selector) =>
    [...scope.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest("[aria-hidden=true]"),
    );
  const nameOf = (each) => each.getAttribute("aria-label") ?? each.textContent;
  const scrollsSideways = (each) =>
    each && (getComputedStyle(each).overflowX === "auto" || scrollsSideways(each.parentElement));

  const small = shown(
    "input, button, [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link]",
  )
    .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44)
    .map((each) => `small: ${nameOf(each)}`);
  const cut = shown("[dir=auto]")
    .filter((each) => each.textContent && getComputedStyle(each).textOverflow !== "ellipsis")
    .filter((each) => {
      const { left, right } = each.getBoundingClientRect();
      const isOff = (left < 0 || right > innerWidth + 1) && !scrollsSideways(each);
      return isOff || each.scrollWidth > each.clientWidth + 1;
    })
    .map((each) => `cut: ${nameOf(each)}`);
  return [...small, ...cut];
}

async function axeFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, "").slice(0, 160)}`),
    );
}

// What stays in Latin letters on a Russian screen: names, symbols and addresses.
const NAMES =
  /English|GeoNames, CC BY|Open-Meteo\S*|RSS|Atom|°[CF]|site\.example\S*|\b[A-Z]{3,4}\b|\w+coin|Ethereum|Solana|Cardano|Avalanche|Chainlink|Polkadot|Shiba Inu/g;

async function englishWords(page) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll("[aria-label]")].map((each) =>
      each.getAttribute("aria-label"),
    );
    return [document.body.innerText, ...labels].join("\n");
  });
  return (text.replace(NAMES, "").match(/[a-z]{2,}/gi) ?? []).map((word) => `English: ${word}`);
}

const LOOKS = [
  { language: "en", colorScheme: "light", width: 390, textSize: 100, checks: [axeFaults] },
  {
    language: "ru",
    colorScheme: "dark",
    width: 320,
    textSize: 100,
    checks: [axeFaults, englishWords],
  },
  { language: "ru", colorScheme: "light", width: 320, textSize: 200, checks: [] },
];

for (const { language, colorScheme, width, textSize, checks } of LOOKS) {
  test(`every screen is accessible in ${language}, ${colorScheme}, ${width} wide, text at ${textSize} %`, async (t) => {
    const faults = [];
    for (const tour of [tourSetup, tourApp]) {
      const { page } = await openApp(t, {
        fresh: tour === tourSetup,
        weather: changeableDay,
        settings: { notifyEnabled: true, weekendTime: "09:00" },
        records: { feeds: OWN_FEEDS },
        device: {
          colorScheme,
          locale: `${language}-${language === "ru" ? "RU" : "US"}`,
          viewport: { width, height: 700 },
          permissions: ["notifications"],
        },
      });
      await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
      await tour(page, language, async (screen) => {
        const found = [await page.evaluate(layoutFaults)];
        for (const check of checks) found.push(await check(page));
        faults.push(...found.flat().map((fault) => `${screen}: ${fault}`));
      });
    }
    assert.deepEqual(faults, []);
  });
}

test("a sheet slides in, unless motion is reduced", async (t) => {
  const placesSeen = async (reducedMotion) => {
    const { page } = await openApp(t, { device: { reducedMotion } });
    await page.evaluate(() => {
      window.tops = new Set();
      new MutationObserver(() => {
        const top = document
          .querySelector("[role=dialog] [role=heading]")
          ?.getBoundingClientRect().top;
        if (top < innerHeight) window.tops.add(Math.round(top));
      }).observe(document.body, { subtree: true, attributes: true });
    });
    await page.getByRole("button", { name: "Why" }).click();
    await page.waitForFunction(() => [...window.tops].some((top) => top < 160));
    return page.evaluate(() => window.tops.size);
  };
  assert.ok((await placesSeen("reduce")) < (await placesSeen("no-preference")));
});

test("a sheet rests at its snap point, and the keyboard stays inside it", async (t) => {
  const { page } = await openApp(t);
  await page.getByRole("button", { name: "Why" }).click();
  await sheetAtRest(page);
  const { y } = await page.getByRole("dialog").getByRole("heading").first().boundingBox();
  assert.ok(y > 0.12 * page.viewportSize().height, `the title is at ${y}`);
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press("Tab");
    assert.equal(await page.locator("[role=dialog]:focus-within").count(), 1);
  }
});

test("the keyboard never enters a tab that is not in front", async (t) => {
  const { page, openTab } = await openApp(t);
  await page.getByTestId("briefing-outfit").waitFor();
  await openTab("markets");
  await page.getByTestId("asset").first().waitFor();
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press("Tab");
    assert.equal(await page.locator("[aria-hidden=true] :focus").count(), 0);
  }
});
