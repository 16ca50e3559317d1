const ON_LIGHT = {
  sun: "#FFB41F",
  moon: "#8583E0",
  cloud: "#A9B9D0",
  storm: "#6B7A96",
  rain: "#2B84EA",
  snow: "#3FA3DC",
};
const ON_DARK = {
  sun: "#FFC53D",
  moon: "#F5DF9B",
  cloud: "#CBD5E4",
  storm: "#8290AB",
  rain: "#62AEFF",
  snow: "#BDE7FF",
};

/** Weather keeps its natural colours in every theme, except on the accent card. */
export function conditionTones(palette, onAccent) {
  if (onAccent) {
    const single = Object.fromEntries(Object.keys(ON_LIGHT).map((key) => [key, palette.onAccent]));
    // With one colour, only a paler back layer keeps the shapes apart.
    return { ...single, cutout: palette.accent, behindOpacity: 0.62 };
  }
  const onDark = parseInt(palette.page.slice(1, 3), 16) < 128;
  return { ...(onDark ? ON_DARK : ON_LIGHT), cutout: "#39425F", behindOpacity: 1 };
}
