import * as fc from "fast-check";
import { formatCoordinates, looksLikeCoordinates, parseCoordinates } from "./coordinates";

test.each([
  ["47.56, 13.65", 47.56, 13.65],
  ["47.5622,13.6493", 47.56, 13.65],
  ["55,75 37,62", 55.75, 37.62],
  ["55,75, 37,62", 55.75, 37.62],
  ["55,75;37,62", 55.75, 37.62],
  ["55,75,37,62", 55.75, 37.62],
  [" (31.80, −106.39) ", 31.8, -106.39],
  ["-33.87 151.21", -33.87, 151.21],
  ["48, 2", 48, 2],
  ["geo:52.52,13.41", 52.52, 13.41],
  ["33.8688° S, 151.2093° E", -33.87, 151.21],
  ["N55.75 E37.62", 55.75, 37.62],
  ["74.01W 40.71N", 40.71, -74.01],
  [`47°33'44.0"N 13°38'56.0"E`, 47.56, 13.65],
  ["55°45′21″ с. ш. 37°37′04″ в. д.", 55.76, 37.62],
])("%s is a position", (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
  expect(looksLikeCoordinates(text)).toBe(true);
});

test.each(["47.5622", "55,75", "47.56, ", "91, 10", "10, 181", "47N 13S", "10115", "47°33′ с. ш"])(
  "%s is not a whole position, nor a name",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
    expect(looksLikeCoordinates(text)).toBe(true);
  },
);

test.each(["100 Mile House", "25 de Mayo", "Арзамас-16", "News"])("%s is a name", (text) => {
  expect(looksLikeCoordinates(text)).toBe(false);
});

test("a position reads back as it was written", () => {
  const hundredths = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  const holds = (lat, lon) =>
    expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({ lat, lon });
  fc.assert(fc.property(hundredths(90), hundredths(180), holds), { seed: 1 });
});
