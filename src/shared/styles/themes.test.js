import { paletteOf, THEME_IDS } from "./themes";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON = {
  page: ["ink", "muted", "accent", "up", "down"],
  fill: ["ink", "muted", "accent"],
  soft: ["ink", "muted", "accent"],
  accent: ["onAccent"],
  glow: ["onAccent"],
  ink: ["page"],
};

test.each(
  THEME_IDS.flatMap((id) => [
    [id, "light"],
    [id, "dark"],
  ]),
)("%s %s is legible", (id, scheme) => {
  const palette = paletteOf(id, scheme);
  const weak = Object.entries(TEXT_ON).flatMap(([ground, tones]) =>
    tones
      .filter((tone) => contrast(palette[tone], palette[ground]) < 4.5)
      .map((tone) => `${tone} on ${ground}`),
  );
  expect(weak).toEqual([]);
  expect(contrast(palette.faint, palette.page)).toBeGreaterThanOrEqual(3);
});
