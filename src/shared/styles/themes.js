const NEUTRALS = {
  light: {
    page: "#FAFAFA",
    fill: "#F0EFEF",
    line: "#E4E3E3",
    ink: "#282424",
    muted: "#656262",
    faint: "#8C8989",
    up: "#0B7541",
    down: "#C0232B",
    onAccent: "#FFFFFF",
  },
  dark: {
    page: "#171515",
    fill: "#262323",
    line: "#363232",
    ink: "#F4F1EF",
    muted: "#ABA6A4",
    faint: "#7A7574",
    up: "#55D18F",
    down: "#FF8A85",
    onAccent: "#171515",
  },
};

// `accent` is for text and lines on the page. `accentFill` is for surfaces, and is the same unless
// the colour loses its name when dark enough to read: orange turns brown. It and `glow` are the
// gradient's ends, and both carry `onAccent`. `soft` is a tint behind ink.
// Reward themes also repaint the page, so that they feel like a different app.
const THEMES = {
  blue: {
    light: { accent: "#1A5FD6", glow: "#0B72B9", soft: "#E4EDFC" },
    dark: { accent: "#7DB1FF", glow: "#72CDF5", soft: "#1C2940" },
  },
  purple: {
    light: { accent: "#7339D6", glow: "#A033BD", soft: "#EFE7FC" },
    dark: { accent: "#BC9BFF", glow: "#E19CF5", soft: "#2C2340" },
  },
  emerald: {
    light: { accent: "#06744F", glow: "#077A80", soft: "#DFF3EA" },
    dark: { accent: "#52D6A0", glow: "#5CD6D0", soft: "#17312A" },
  },
  orange: {
    light: {
      accent: "#B34A00",
      accentFill: "#EC6A00",
      glow: "#FFA62B",
      soft: "#FFEBD6",
      onAccent: "#261000",
    },
    dark: { accent: "#FF9A62", glow: "#FFBE5C", soft: "#3A2419" },
  },
  rose: {
    light: {
      accent: "#C4166F",
      accentFill: "#EE5799",
      glow: "#FF9EC0",
      soft: "#FDE7F1",
      onAccent: "#2B0516",
    },
    dark: { accent: "#FF92B5", glow: "#FFA599", soft: "#3B1F2A" },
  },
  cyberpunk: {
    light: {
      accent: "#B00A85",
      glow: "#3D2BD9",
      soft: "#D2F6FA",
      page: "#F7F0FF",
      fill: "#EDE2FC",
      line: "#D6C0F5",
      ink: "#200A45",
      muted: "#5F4A8A",
    },
    dark: {
      accent: "#FF66D4",
      glow: "#2EE6FF",
      soft: "#2E1259",
      page: "#0E0524",
      fill: "#1D0F40",
      line: "#3D2178",
      ink: "#E3FBFF",
      muted: "#7FCFE3",
      onAccent: "#0E0524",
    },
  },
  neonLime: {
    light: {
      accent: "#2F6600",
      glow: "#12250A",
      soft: "#D4FF5C",
      page: "#F6FFE0",
      fill: "#E8F9BD",
      line: "#C3E574",
      ink: "#121C05",
      muted: "#4C5E2E",
      onAccent: "#E4FF8F",
    },
    dark: {
      accent: "#C2FF1F",
      glow: "#3DFF8F",
      soft: "#1E2E05",
      page: "#040603",
      fill: "#121A0A",
      line: "#2B4010",
      ink: "#F1FFDB",
      muted: "#A2BA80",
      onAccent: "#040603",
    },
  },
  goldLuxury: {
    light: {
      accent: "#7D5A08",
      glow: "#33260C",
      soft: "#F5E5B8",
      page: "#FCF6E6",
      fill: "#F4EAD0",
      line: "#DEC88F",
      ink: "#2B2008",
      muted: "#6B5B36",
      onAccent: "#FFF3CF",
    },
    dark: {
      accent: "#EDC560",
      glow: "#BF923A",
      soft: "#2E2510",
      page: "#0B0A08",
      fill: "#1B170F",
      line: "#4A3B19",
      ink: "#FAF0D7",
      muted: "#BFAE85",
      onAccent: "#0B0A08",
    },
  },
};

export const THEME_IDS = Object.keys(THEMES);

export function paletteOf(themeId, scheme) {
  const theme = THEMES[themeId][scheme];
  return { ...NEUTRALS[scheme], accentFill: theme.accent, ...theme };
}
