const COLOURS = "page fill line ink muted faint accent accentFill soft onAccent up down".split(" ");
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40];

// Text is in rem and space in px, so that large text grows without the margins growing too.
const rem = (px) => `${px / 16}rem`;
const type = (size, leading) => [rem(size), rem(leading)];

// Room for text, which grows with it. On phones a rem is fixed, and the system scales the text.
const SCALED = [16, 21, 23, 27, 34, 72, 80, 96, 112, 128, 160, 192];
const scaled = (size) => (process.env.NATIVEWIND_OS === "web" ? rem(size) : `fontScale(${size})`);

module.exports = {
  content: ["./src/**/*.{js,jsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(COLOURS.map((name) => [name, `var(--${name})`])),
    },
    // Each weight is a family of its own, so `font-bold` must not also thicken it.
    fontWeight: {},
    fontFamily: {
      regular: ["PretendardStd-Regular", "sans-serif"],
      medium: ["PretendardStd-Medium", "sans-serif"],
      semibold: ["PretendardStd-SemiBold", "sans-serif"],
      bold: ["PretendardStd-Bold", "sans-serif"],
    },
    fontSize: {
      figure: type(56, 64),
      display: type(24, 30),
      title: type(20, 26),
      body: type(16, 23),
      small: type(14, 20),
      caption: type(12, 16),
      tab: ["10px", "14px"],
    },
    spacing: {
      ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
      ...Object.fromEntries(SCALED.map((size) => [`scaled-${size}`, scaled(size)])),
      margin: "20px",
      gutter: "16px",
    },
    borderRadius: { thumb: "12px", button: "16px", card: "20px", chip: "24px", full: "9999px" },
  },
};
