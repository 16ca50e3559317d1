import { SECOND } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { MEGABYTE } from "../sources/units.js";
import { createSourceCache } from "../sources/sourceCache.js";
import { fetchQuotes } from "./ticker.js";

const CACHE = { freshMs: 30 * SECOND, maxBytes: MEGABYTE };

export function createQuoteService({ settings, config, samples, now, logFailure }) {
  const read = createSourceCache(CACHE, { ...settings, now, onFailure: logFailure });

  return async function getQuotes({ symbols }) {
    const { quoteSource, remote } = config.current;
    const source = quoteSource ?? samples?.quoteSourceFor(remote.assetCatalogue);
    if (!source) {
      throw new ApiError("not_configured", "No quote source: set quoteSource in CONFIG_FILE.");
    }
    const { value, stamp, validUntil } = await read({
      // A changed source is another key, so it never inherits the old one's prices.
      key: JSON.stringify(source),
      load: (signal) => fetchQuotes(source, signal),
    });
    const quotes = new Map(value.map((quote) => [quote.symbol, quote]));
    const body = [...new Set(symbols)]
      .filter((symbol) => quotes.has(symbol))
      .map((symbol) => ({
        ...quotes.get(symbol),
        ...(!quoteSource && { sample: true }),
        ...stamp,
      }));
    return { body, validUntil, isPublic: true };
  };
}
