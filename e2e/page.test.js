import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { eventually, openApp } from "./harness.js";

const { Pressable, StyleSheet, Text, View } = createRequire(import.meta.url)("react-native-web");

const LAYOUT = /^(display|position|z-index|box-sizing|flex|align|min-|margin|padding)/;
const LOOK = /^(background-color|border-.*-(width|style)|cursor|white-space|(text|overflow)-wrap)/;

/** Runs in the page: every computed style of the element that `html` makes. */
function styleOf(html) {
  document.body.insertAdjacentHTML("beforeend", html);
  const styles = [...document.body.lastElementChild.computedStyleMap()];
  return styles.map(([name, value]) => `${name}: ${value}`);
}

test("plain elements are styled as react-native-web's own are", async (t) => {
  const { page } = await openApp(t);
  await page.addStyleTag({ content: StyleSheet.getSheet().textContent });
  const compared = async (html) =>
    (await page.evaluate(styleOf, html)).filter((style) => LAYOUT.test(style) || LOOK.test(style));
  for (const [Full, plain] of [
    [View, '<div class="as-view">'],
    [Text, '<div class="as-text">'],
    [Pressable, '<button class="as-view as-pressable">'],
  ]) {
    assert.deepEqual(
      await compared(plain),
      await compared(renderToStaticMarkup(createElement(Full))),
    );
  }
});

test("Space and Enter each press a tab or a switch once", async (t) => {
  const { page, record } = await openApp(t);
  await page.getByRole("tab", { name: "Settings" }).press("Space");
  const markets = page.getByRole("switch", { name: "Markets" });
  for (const [key, isOn] of [
    ["Space", false],
    ["Enter", true],
  ]) {
    await markets.press(key);
    await eventually(async () => assert.equal((await record("widgets")).markets, isOn));
  }
});
