const ON_LIGHT = {
  sun: "#FFB41F",
  spark: "#F7A50F",
  moon: "#8583E0",
  sky: "#5DB4F5",
  cloud: "#A5B6CF",
  storm: "#6B7A96",
  fog: "#7C8BA6",
  rain: "#2B84EA",
  snow: "#3499D4",
  cutout: "#39425F",
};
const ON_DARK = {
  ...ON_LIGHT,
  sun: "#FFC53D",
  spark: "#FFC53D",
  moon: "#F5DF9B",
  cloud: "#CBD5E4",
  storm: "#8290AB",
  fog: "#8290AB",
  rain: "#62AEFF",
  snow: "#BDE7FF",
};

const isDark = (hex) => parseInt(hex.slice(1, 3), 16) < 128;

/** Weather keeps its natural colours in every theme, except on the accent card. */
export function conditionTones(palette, onAccent) {
  if (!onAccent) return { ...(isDark(palette.page) ? ON_DARK : ON_LIGHT), behindOpacity: 1 };

  const single = Object.fromEntries(Object.keys(ON_LIGHT).map((key) => [key, palette.onAccent]));
  // With one colour, only a paler back layer keeps the shapes apart.
  if (!isDark(palette.onAccent))
    return { ...single, cutout: palette.accentFill, behindOpacity: 0.66 };

  // A black sun or cloud would look like bad news, so a dark colour only outlines them.
  const body = isDark(palette.page) ? palette.ink : palette.page;
  const outline = { stroke: palette.onAccent, strokeWidth: 2.2, strokeLinejoin: "round" };
  return {
    ...single,
    sun: body,
    moon: body,
    sky: body,
    cloud: body,
    storm: body,
    outline,
    behindOpacity: 1,
  };
}
