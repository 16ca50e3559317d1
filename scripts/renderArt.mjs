// Draws the app's icons from the real Figure, and contact sheets of all the art into .cache/art/.
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { compileFunction } from "node:vm";

import { transformFileSync } from "@babel/core";
import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";

import { launchBrowser } from "./lib/programs.mjs";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const IMAGES = "src/shared/assets/images";
const SHEETS = ".cache/art";

const ENDINGS = [".web.jsx", ".js", ".jsx"];

/** One of the app's modules as the web build has it. */
function load(name, from = ROOT) {
  if (name === "react-native") return load("react-native-web");
  if (!name.startsWith(".")) return createRequire(import.meta.url)(name);
  const file = ENDINGS.map((ending) => resolve(from, name + ending)).find(existsSync);
  const { code } = transformFileSync(file, { configFile: false, presets: ["babel-preset-expo"] });
  const exports = {};
  compileFunction(code, ["exports", "require"])(exports, (next) => load(next, dirname(file)));
  return exports;
}

const Figure = load("./src/features/outfit/components/figure/Figure").default;
const Head = load("./src/features/outfit/components/figure/Head").default;
const ConditionIcon = load("./src/features/weather/components/ConditionIcon").default;
const { GARMENTS, WARDROBE } = load("./src/features/outfit/lib/wardrobe");
const { THEME_IDS, paletteOf } = load("./src/shared/styles/themes");
const { CONDITION_CODES } = load("./contract/conditions");

const BANDS = [...GARMENTS, null];
const ITEMS = WARDROBE.filter(({ rule }) => rule).map(({ id }) => id);
const SIGNS = ["rain", "snow", "storm", "ice", "wind", "sun", "danger"];
// What real days put together, each shown on every garment.
const MIXES = [
  "umbrella waterproofShoes rain",
  "umbrella windproof rain wind storm danger",
  "raincoat waterproofShoes gloves rain wind",
  "hat gloves scarf boots hood snow",
  "umbrella windproof hat gloves scarf boots hood rain snow ice wind",
  "raincoat hat gloves boots hood rain snow",
  "windproof hat gloves scarf sunglasses sun wind",
  "shorts sunglasses sunHat sunscreen sun",
  "umbrella shorts sunscreen waterproofShoes",
].map((mix) => mix.split(" "));
const PALETTES = THEME_IDS.flatMap((id) => [paletteOf(id, "light"), paletteOf(id, "dark")]);
const [LIGHT, DARK] = PALETTES;

const draw = (component, props) => renderToStaticMarkup(createElement(component, props));
function figure(garment, mix, palette, size) {
  const [items, signs] = [ITEMS, SIGNS].map((known) => mix.filter((id) => known.includes(id)));
  return draw(Figure, { look: garment && { garment, items, signs }, palette, size });
}

const row = (ground, cells) =>
  `<div style="display:flex;gap:8px;padding:8px;background:${ground}">${cells.join("")}</div>`;
const bandRow = (palette, size, extrasAt) =>
  row(
    palette.page,
    BANDS.map((band, i) => figure(band, extrasAt(i), palette, size)),
  );

function iconRows(palette, size, onAccent) {
  const ground = onAccent
    ? `linear-gradient(90deg,${palette.accentFill},${palette.glow})`
    : palette.page;
  const looks = [
    ...[...CONDITION_CODES, null].map((code) => [code, true]),
    ...[false, null].flatMap((isDay) => [0, 1, 2, 81, 85].map((code) => [code, isDay])),
  ];
  const cells = looks.map(([code, isDay]) =>
    draw(ConditionIcon, { code, isDay, size, palette, onAccent }),
  );
  return size < 40
    ? row(ground, cells)
    : [0, 13, 26].map((at) => row(ground, cells.slice(at, at + 13))).join("");
}

const sheets = {
  large: [[], MIXES[0], MIXES[4]].map((extras, i) =>
    bandRow(i === 1 ? DARK : LIGHT, 300, () => extras),
  ),
  items: ITEMS.map((item) => bandRow(LIGHT, 170, () => [item])),
  combinations: MIXES.map((mix) => bandRow(LIGHT, 170, () => mix)),
  palettes: PALETTES.map((palette) =>
    row(palette.page, [
      bandRow(palette, 110, () => []),
      bandRow(palette, 110, (i) => MIXES[[3, 5, 2, 1, 8, 7, 0][i]]),
    ]),
  ),
  conditions: [96, 24].flatMap((size) => [
    iconRows(LIGHT, size),
    iconRows(DARK, size),
    iconRows(LIGHT, size, true),
    iconRows(DARK, size, true),
  ]),
};

const browser = await launchBrowser();
const page = await browser.newPage();

async function save(folder, name, html) {
  await page.setContent(`<body style="margin:0"><main style="width:max-content">${html}</main>`);
  await page
    .locator("main")
    .screenshot({ path: join(ROOT, folder, `${name}.png`), omitBackground: true });
}

// A square of `side` pixels showing the part of the figure's grid from (x, y), `span` wide.
const crop = (svg, side, [x, y, span], ground = "none") =>
  svg.replace(
    /<svg[^>]*>/,
    `<svg width="${side}" height="${side}" viewBox="${x} ${y} ${span} ${span}" style="display:block;background:${ground}">`,
  );

const NO_SHADOW = { ...LIGHT, soft: "none" };
const mascot = figure("heavyCoat", ["hat", "gloves", "scarf"], NO_SHADOW);
const head = draw(Head, {});
// Android keeps only the alpha, so the face's dark features are cut out of a white head.
const STENCIL = `<filter id="stencil" color-interpolation-filters="sRGB"><feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 2.2 0 0 0 -0.7"/></filter>`;

const images = {
  icon: crop(mascot, 1024, [25, -4, 150], "#FFE08A"),
  adaptiveIcon: crop(mascot, 1024, [-58, -61, 316]),
  splash: crop(figure(null, [], { ...NO_SHADOW, accentFill: "#3B7BEA" }), 600, [-8, -6, 216]),
  favicon: crop(`<svg>${head}</svg>`, 64, [48, 18, 104]),
  notificationIcon: crop(
    `<svg>${STENCIL}<g filter="url(#stencil)"><rect width="200" height="200"/>${head}</g></svg>`,
    96,
    [46, 16, 108],
  ),
};

for (const [name, svg] of Object.entries(images)) await save(IMAGES, name, svg);
for (const [name, rows] of Object.entries(sheets)) await save(SHEETS, name, rows.join(""));
await browser.close();
