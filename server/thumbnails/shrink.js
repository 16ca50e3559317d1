import { refusal } from "../publishers/refusal.js";

// The row draws 72 points, on screens of up to three pixels a point.
export const SIDE = 216;
export const MAX_PIXELS = 4096 * 4096;
const RASTER_LOADERS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"];
const MAX_SECONDS = 3;

async function loadSharp() {
  const { default: sharp } = await import("sharp");
  // No other decoder, such as SVG's, so much as reads the header of a stranger's file.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: RASTER_LOADERS.map((name) => `VipsForeignLoad${name}Buffer`) });
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

let loading;

/** A JPEG, PNG, WebP, GIF or AVIF picture as a square WebP, without its metadata. */
export async function shrink(bytes) {
  const sharp = await (loading ??= loadSharp());
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: "error", autoOrient: true })
      .resize(SIDE, SIDE)
      .webp({ quality: 70, effort: 2 })
      .timeout({ seconds: MAX_SECONDS })
      .toBuffer();
  } catch (error) {
    if (/pixel limit|timeout/.test(error.message)) {
      throw refusal("too_large", "The picture has too many pixels.");
    }
    throw refusal("not_a_picture", "Not a JPEG, PNG, WebP, GIF or AVIF picture.");
  }
}
