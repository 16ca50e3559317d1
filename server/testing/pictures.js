import sharp from "sharp";

const canvas = (width, height) => ({ width, height, channels: 3, background: "#3070b0" });

/** One colour, as a sharp pipeline that still needs a format. */
export const plainPicture = (width, height) => sharp({ create: canvas(width, height) });

/** A JPEG of the size that news sites attach, with enough grain to weigh what a photograph does. */
export async function photograph() {
  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const grain = await sharp({ create: { ...canvas(200, 112), noise } })
    .png()
    .toBuffer();
  return sharp(grain).resize(1200, 675).jpeg({ quality: 80 }).toBuffer();
}
