import { MEGABYTE } from "../sources/units.js";

/** After decompression. Long-running podcasts reach 10 MB. */
export const MAX_FEED_BYTES = 16 * MEGABYTE;
export const MAX_NESTING = 100;
export const MAX_PARSER_HEAP_MB = 256;
