import { ICON_PATHS } from "../../../shared/components/basics/iconPaths";

const LONG_SLEEVES = "M9 4 5 6 2.5 16l3 .8L7 11";
const OTHER_SLEEVE = "l1.5 5.8 3-.8L19 6l-4-2";
const COAT = "M9 3 5 5 2.5 15l3 .8L7.3 10 6.5 21.5h11L16.7 10l1.8 5.8 3-.8L19 5l-4-2";
const BOOT = "M7 3.5h7V12l5 2.5a3 3 0 0 1 1.5 2.5v3H7z";

/** Icons of the advice's own, by wardrobe id or kind of finding, in the form of the shared ones. */
const PATHS = {
  heavyCoat: `${COAT}M8.5 4a3.6 3 0 1 1 7 0L12 7.5zM7.3 11h9.4M7 16h10M12 7.5v14`,
  warmCoat: `${COAT}zl3 6 3-6M12 9v12.5M14.3 12.5v.1m0 3.4v.1`,
  jacket: `${LONG_SLEEVES}v8h10v-8${OTHER_SLEEVE}zl3 3.5L15 4M12 7.5V19`,
  lightJacket: `${LONG_SLEEVES}v8h10v-8${OTHER_SLEEVE}a3.1 3.1 0 0 1-6 0zM7.5 13.5l2.2-1.8 2.3 1.8 2.3-1.8 2.2 1.8`,
  tShirt: ICON_PATHS.shirt,
  lightClothing: "M8 3.5C8 7 7.5 9 6 10.5V20h12v-9.5C16.5 9 16 7 16 3.5h-1.5c0 5-5 5-5 0z",
  umbrella: ICON_PATHS.umbrella,
  raincoat: "M8.5 8a3.5 4.5 0 1 1 7 0l5 11.5a22 22 0 0 1-17 0zl3.5 2.5L15.5 8M12 10.5V21",
  windproof: ICON_PATHS.wind,
  hat: "M4 16h16v4H4zm1.5 0a6.5 8.5 0 0 1 13 0M12 7.5a2 2 0 1 1 .1 0",
  gloves: "M8 17 4.3 12.5a1.8 1.8 0 0 1 2.7-2.3L8.5 12V8a4.7 4.7 0 0 1 9.5 0v9zm0 0v4h10v-4",
  scarf: "M5 4q7 3 14 0v4.5q-7 3-14 0zm8 6v9h4.5V9.3M13 19v2m4.5-2v2",
  boots: `${BOOT}M7 7.5h7`,
  hood: "M4 19c-1-8 2-15 8-15s9 7 8 15q-8 3-16 0zm8-10a4 4.5 0 1 0 .1 0",
  waterproofShoes: `${BOOT}M7 17h13.5`,
  shorts: "M6 5h12l2 13-6.5 1L12 12l-1.5 7L4 18zm-.5 3.5h13",
  sunglasses: "M2.5 9h19M3.5 9v2.5a3.5 3.5 0 0 0 7 0V9m3 0v2.5a3.5 3.5 0 0 0 7 0V9",
  sunHat: "M7 13c0-9 10-9 10 0l4.5 3q-9.5 5-19 0zq5 2 10 0",
  sunscreen: "M6.5 3.5h11L15 17H9zM9.5 17v3.5h5V17M12 7.5a1.7 1.7 0 1 0 .1 0",
  storm: ICON_PATHS.bolt,
  frostbite: ICON_PATHS.snow,
  heat: ICON_PATHS.sun,
  ice: ICON_PATHS.ice,
  glaze: ICON_PATHS.ice,
  gusts: ICON_PATHS.wind,
  heavyRain: ICON_PATHS.drop,
  heavyShowers: ICON_PATHS.drop,
  rain: ICON_PATHS.drop,
  showers: ICON_PATHS.drop,
  snow: ICON_PATHS.snow,
  flurries: ICON_PATHS.snow,
  dodge: "M12 3.5a8.5 8.5 0 1 0 .1 0M12 7.5V12l3 2",
  colder: ICON_PATHS.colder,
  warmer: ICON_PATHS.warmer,
  hotter: ICON_PATHS.sun,
  minus: "M5 12h14",
};

export const iconOf = (id) => PATHS[id];
