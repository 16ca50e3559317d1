import { MEGABYTE } from "../sources/units.js";

/** After decompression. Long-running podcasts reach 10 MB. */
export const MAX_FEED_BYTES = 16 * MEGABYTE;
/** Of all the feeds that are being downloaded or parsed at one moment. */
export const MAX_BYTES_IN_FLIGHT = 96 * MEGABYTE;
export const MAX_REDIRECTS = 5;
export const MAX_NESTING = 100;
export const MAX_PARSER_HEAP_MB = 256;
