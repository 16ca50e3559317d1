import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

const PACKAGE = join(ROOT, "node_modules/pretendard-std/dist/web/static");
const WEIGHTS = ["Regular", "Medium", "SemiBold", "Bold"];
// The parts that begin with Basic Latin and with Cyrillic.
const isPreloaded = ({ range }) => /^U\+0[04]00-/.test(range);

/** The font comes in one part per script, so a page decodes only the letters that it shows. */
function partsOf(weight) {
  const css = readFileSync(join(PACKAGE, `PretendardStd-${weight}.css`), "utf8");
  return [...css.matchAll(/unicode-range: (.+);/g)].map(([, range], index) => ({
    family: `PretendardStd-${weight}`,
    file: `PretendardStd-${weight}.subset.${index}.woff2`,
    range,
  }));
}

const preload = ({ file }) => `<link rel="preload" as="font" crossorigin href="/fonts/${file}">`;

const face = ({ family, file, range }) =>
  `@font-face{font-family:${family};src:url(/fonts/${file});unicode-range:${range};font-display:swap}`;

/** Copies the font into the build, and returns the HTML that declares it. */
export function addFont(output) {
  const parts = WEIGHTS.flatMap(partsOf);
  for (const { file } of parts) {
    cpSync(join(PACKAGE, "woff2-dynamic-subset", file), join(ROOT, output, "fonts", file));
  }
  return `${parts.filter(isPreloaded).map(preload).join("")}<style>${parts.map(face).join("")}</style>`;
}
