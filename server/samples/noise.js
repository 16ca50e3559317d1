import { crc32 } from "node:zlib";

/** The same number from 0 to 1 for the same words. */
export const seeded = (...words) => (Math.imul(crc32(words.join(" ")), 0x9e3779b1) >>> 0) / 2 ** 32;

/** Wanders smoothly between 0 and 1, with a new target at each whole `position`. */
export function drift(seed, position) {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return seeded(seed, step) * (1 - blend) + seeded(seed, step + 1) * blend;
}
