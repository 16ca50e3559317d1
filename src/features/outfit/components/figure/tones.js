const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function blend(from, to, share) {
  const target = channels(to);
  const mixed = channels(from).map((value, i) => Math.round(value + (target[i] - value) * share));
  return `rgb(${mixed.join(",")})`;
}

// The groundhog is the same animal in every theme; only its clothes change.
export const FUR = "#CF955E";
export const FUR_DARK = "#9A6238";
export const CREAM = "#FCE9CC";
export const FLEECE = "#F6E7D0";
export const BLUSH = "#F08C78";
export const DARK = "#33211A";
export const WHITE = "#FFFFFF";
export const SUN = "#FFC53D";
export const SUN_DEEP = "#F29B1D";

/** The colours of clothes and weather in one palette. */
export function tonesOf(palette) {
  const onDark = channels(palette.page)[0] < 128;
  const [red, , blue] = channels(palette.accentFill);
  // Scarf and windproof layer lie on the accent, so they come from the far side of the colour wheel.
  const warm = red > 120 && red > blue;
  const shell = warm ? "#35B8B2" : SUN;

  return {
    main: palette.accentFill,
    shade: blend(palette.accentFill, "#140F28", 0.12),
    deep: blend(palette.accentFill, "#140F28", 0.32),
    light: blend(palette.accentFill, WHITE, onDark ? 0.5 : 0.36),
    pale: blend(palette.accentFill, WHITE, onDark ? 0.76 : 0.74),
    second: palette.glow,
    knit: warm ? "#237F8C" : "#F4664F",
    knitDeep: warm ? "#19626E" : "#D44A38",
    shell,
    shellDeep: warm ? "#23948F" : SUN_DEEP,
    slicker: warm ? "#3D8FE0" : "#FFD23F",
    slickerDeep: warm ? "#2A6DB3" : "#E5A910",
    trousers: onDark ? "#66739A" : "#39425F",
    shoes: onDark ? "#8A5A3C" : "#5A3823",
    ground: palette.soft,
    air: palette.faint,
    cloud: onDark ? "#7F8AA3" : "#6B7690",
    ice: onDark ? "#6FBBDD" : "#B5E3F7",
    iceDeep: onDark ? "#4389AD" : "#7CC3E6",
    rain: onDark ? "#62AEFF" : "#6DB4E0",
    flake: onDark ? "#DDF1FC" : "#6DB4E0",
  };
}
