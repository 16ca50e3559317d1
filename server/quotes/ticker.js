import { getProperty } from "dot-prop";
import { ApiError } from "../errors.js";
import { downloadJson } from "../sources/download.js";
import { MEGABYTE } from "../sources/units.js";

const NAME = "The quote source";

/** Tickers send numbers or numeric strings. Number() alone would read null and "" as 0. */
function numberAt(row, path) {
  const raw = path && getProperty(row, path);
  const isNumeric = typeof raw === "number" || (typeof raw === "string" && raw.trim() !== "");
  return isNumeric && Number.isFinite(Number(raw)) ? Number(raw) : null;
}

function rowsById(json, source) {
  const list = source.list ? getProperty(json, source.list) : json;
  if (!list || typeof list !== "object") {
    throw new ApiError("source_failed", `${NAME} sent nothing at quoteSource.list.`);
  }
  if (!source.id) return new Map(Object.entries(list));
  return new Map(Object.values(list).map((row) => [String(getProperty(row, source.id)), row]));
}

/** A ticker's answer, read by the operator's `quoteSource`. Assets without a price are left out. */
export function readTicker(json, source) {
  const rows = rowsById(json, source);
  const quotes = Object.entries(source.ids).flatMap(([symbol, id]) => {
    const priceUsd = numberAt(rows.get(id), source.price);
    // Delisted pairs stay listed at a price of 0.
    if (!(priceUsd > 0)) return [];
    const change = numberAt(rows.get(id), source.change);
    // Fifteen digits drop the binary noise of scaling: 0.0129 * 100 is 1.29.
    const change24hPct = change === null ? null : Number((change * source.scale).toPrecision(15));
    return { symbol, priceUsd, change24hPct };
  });
  if (quotes.length === 0) {
    throw new ApiError(
      "source_failed",
      `${NAME} gave no price. Check list, id, price and ids in quoteSource.`,
    );
  }
  return quotes;
}

/** Asks for every asset at once, so nothing that a client sends reaches the provider. */
export async function fetchQuotes(source, signal) {
  const ids = [...new Set(Object.values(source.ids))].map(encodeURIComponent).join(",");
  const limits = { name: NAME, maxBytes: 8 * MEGABYTE, headers: source.headers };
  const json = await downloadJson(source.url.replaceAll("{ids}", ids), limits, signal);
  return readTicker(json, source);
}
