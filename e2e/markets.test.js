import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../contract/time.js";
import { doubleTap, drag, tapBlindly } from "./gestures.js";
import { eventually, openApp, sees, seesNo } from "./harness.js";
import { sheetAtRest } from "./tour.js";

const button = (page, name) => page.getByRole("button", { name });

async function openEditor(t) {
  const { page, openTab, record } = await openApp(t);
  await openTab("markets");
  await button(page, "Edit assets").click();
  await sheetAtRest(page);
  const symbols = async () => (await record("assets")).assets.map(({ symbol }) => symbol).join(" ");
  return {
    page,
    order: (expected) => eventually(async () => assert.equal(await symbols(), expected)),
  };
}

test("prices refresh every minute only while Markets is in front", async (t) => {
  const { page, openTab, requests, skip } = await openApp(t);
  const asked = () => requests.filter(({ pathname }) => pathname === "/quotes").length;
  await openTab("markets");
  await sees(page, "Change unknown");
  await skip(MINUTE + 1000);
  await eventually(() => assert.equal(asked(), 2));
  await openTab("briefing");
  await page.waitForTimeout(500);
  await skip(2 * MINUTE);
  await page.waitForTimeout(500);
  assert.equal(asked(), 2);
});

test("assets are dragged, moved, removed and added, up to 10", async (t) => {
  const { page, order } = await openEditor(t);
  await drag(page, await page.getByTestId("drag-BTC").boundingBox(), [0, 120]);
  await order("ETH SOL BTC BNB XRP");
  await button(page, "Move XRP up").click();
  await button(page, "Remove Solana").click();
  await order("ETH BTC XRP BNB");
  for (const name of ["Shiba Inu", "Cardano", "Dogecoin", "TRON", "Toncoin", "Avalanche"])
    await button(page, new RegExp(`^Add .*${name}`)).click();
  await sees(page, "You can track up to 10");
  assert.equal(await button(page, "Add LTC Litecoin").isDisabled(), true);
  await button(page, "Close").click();
  await sees(page, "$0.00001234");
  await sees(page, "No price");
});

test("a double tap removes, moves or adds one asset", async (t) => {
  const { page, order } = await openEditor(t);
  await doubleTap(button(page, "Remove Ethereum"));
  await order("BTC SOL BNB XRP");
  await doubleTap(button(page, "Move Bitcoin down"));
  await order("SOL BTC BNB XRP");
  await doubleTap(button(page, "Add DOGE Dogecoin"));
  await order("SOL BTC BNB XRP DOGE");
});

test("quick taps on different rows all count", async (t) => {
  const { page, order } = await openEditor(t);
  for (const name of ["XRP", "BNB", "Bitcoin"]) await tapBlindly(button(page, `Remove ${name}`));
  await order("ETH SOL");
});

test("an edited list shows what the operator has renamed or withdrawn", async (t) => {
  const assets = [
    { symbol: "BTC", name: "Bitcoin" },
    { symbol: "ETH", name: "Ethereum" },
  ];
  const { page, openTab } = await openApp(t, {
    records: { assets: { assets } },
    config: () => ({ assetCatalogue: [{ symbol: "ETH", name: "Ether" }] }),
  });
  await openTab("markets");
  await sees(page.getByTestId("asset").first(), "Withdrawn");
  await sees(page.getByTestId("asset").last(), /^Ether$/);
  await sees(page.getByTestId("asset").last(), "$3,120");
  await seesNo(page, "No price");
});
