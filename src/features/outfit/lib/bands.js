/** Coldest first, in °C of feels-like. A band includes its lower edge, and 25 is still t-shirt. */
export const BANDS = [
  { id: "heavyCoat", from: -Infinity, to: -10 },
  { id: "warmCoat", from: -10, to: 0 },
  { id: "jacket", from: 0, to: 10 },
  { id: "lightJacket", from: 10, to: 18 },
  { id: "tShirt", from: 18, to: 25, includesTop: true },
  { id: "lightClothing", from: 25, to: Infinity },
];

/** Someone who runs cold needs each garment at a higher temperature. */
export const COMFORT_SHIFT_C = { runsCold: 3, neutral: 0, runsWarm: -3 };

/** The band for a feels-like temperature, with its edges as this reader has them. */
export function bandFor(feelsLikeC, comfort) {
  const shift = COMFORT_SHIFT_C[comfort];
  const { id, from, to } = BANDS.find(
    (band) => feelsLikeC < band.to + shift || (band.includesTop && feelsLikeC === band.to + shift),
  );
  return { id, from: from + shift, to: to + shift };
}
