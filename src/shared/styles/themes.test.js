import { paletteOf, THEME_IDS } from "./themes";

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(hex) {
  const [r, g, b] = channels(hex).map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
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
  accentFill: ["onAccent"],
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
  expect(contrast(palette.accentFill, palette.page)).toBeGreaterThanOrEqual(3);
});

test.each([
  ["orange", 22, 40],
  ["rose", 325, 345],
])("%s by day is bright, with a hue from %d to %d", (id, from, to) => {
  const [red, green, blue] = channels(paletteOf(id, "light").accentFill);
  const hue = (360 + (60 * (green - blue)) / (red - Math.min(green, blue))) % 360;
  expect(red).toBeGreaterThan(0.9);
  expect(hue).toBeGreaterThanOrEqual(from);
  expect(hue).toBeLessThanOrEqual(to);
});
