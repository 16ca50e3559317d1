import { DAY, HOUR, MINUTE } from "../../contract/time.js";
import { drift, seeded } from "./noise.js";

// prettier-ignore
const TYPICAL_PRICES = {
  BTC: 68000, ETH: 3200, SOL: 150, BNB: 580, XRP: 0.62, ADA: 0.45, DOGE: 0.13, TRX: 0.12, TON: 5.4,
  AVAX: 31, LINK: 14, DOT: 6.2, LTC: 78, SHIB: 0.000018,
};

function priceAt(symbol, time) {
  const typical = TYPICAL_PRICES[symbol] ?? 10 ** (seeded(symbol) * 4 - 2);
  const swing = (period, size) => size * (drift(`${symbol} ${period}`, time / period) - 0.5);
  return typical * (1 + swing(17 * HOUR, 0.1) + swing(3 * MINUTE, 0.002));
}

/** Made-up prices, keyed by symbol. */
export function sampleTicker(symbols, now) {
  const rows = symbols.map((symbol) => {
    const price = priceAt(symbol, now);
    const change = (price / priceAt(symbol, now - DAY) - 1) * 100;
    return [symbol, { price: price.toPrecision(6), change: change.toFixed(2) }];
  });
  return Object.fromEntries(rows);
}
