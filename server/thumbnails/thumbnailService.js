import { DAY } from "../../contract/time.js";
import { createIntake } from "../publishers/intake.js";
import { createPublisherRequest } from "../publishers/publisherRequest.js";
import { AS_BYTES } from "../sources/copies.js";
import { createSourceCache } from "../sources/sourceCache.js";
import { MEGABYTE } from "../sources/units.js";
import { shrink } from "./shrink.js";

const CACHE = { freshMs: DAY, maxBytes: 8 * MEGABYTE, format: AS_BYTES };
// AVIF is not asked for: it takes many times longer to decode.
const WANTED = {
  accept: "image/jpeg, image/webp, image/png, image/*;q=0.5",
  maxBytes: 8 * MEGABYTE,
};

/** Fetches feeds' pictures for the app, so that no publisher sees a phone before its reader taps. */
export function createThumbnailService({ settings, now }) {
  const read = createSourceCache(CACHE, { ...settings, now });
  const describe = createPublisherRequest(settings);
  const take = createIntake({ digesters: 1 });

  return async function getThumbnail({ url }, { client }) {
    const load = (signal) =>
      take(url, { source: describe(WANTED), client, signal }, ({ bytes }) => shrink(bytes));
    return (await read({ key: url, load })).value;
  };
}
