import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";
import { quote } from "../../contract/records/quote.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { NEEDS_RECORDINGS, recording } from "../testing/recordings.js";
import { scratchConfig } from "../testing/scratch.js";
import { status } from "../testing/sourceServer.js";

async function serve(t, body, mapping) {
  const source = await sourceFor(t, () => body);
  const quoteSource = { url: `${source.url}/ticker?ids={ids}`, ...mapping };
  const backend = await startBackend(t, { CONFIG_FILE: scratchConfig({ quoteSource }) });
  async function figures(symbols) {
    const quotes = v.parse(v.array(quote), (await backend.get(`/quotes?symbols=${symbols}`)).body);
    return quotes.map(({ symbol, priceUsd, change24hPct }) => [symbol, priceUsd, change24hPct]);
  }
  return { source, backend, figures };
}

const KEYED = { price: "usd", change: "day", ids: { BTC: "bit coin", ETH: "ether" } };

test("one request for every asset serves all readers' lists", async (t) => {
  const body = { "bit coin": { usd: 70000, day: 2.1 }, ether: { usd: 3000, day: 0 } };
  const { source, figures } = await serve(t, body, { ...KEYED, headers: { "X-Key": "k" } });
  assert.deepEqual(await figures("eth,NOPE, BTC,ETH"), [
    ["ETH", 3000, 0],
    ["BTC", 70000, 2.1],
  ]);
  assert.deepEqual(await figures("NOPE"), []);
  const sent = source.requests.map(({ url, headers }) => [url.search, headers["x-key"]]);
  assert.deepEqual(sent, [["?ids=bit%20coin,ether", "k"]]);
});

test("a nested list is read by id, with strings, fractions and gaps", async (t) => {
  const rows = [
    { id: 1, last: ["0.00001234"], rate: "0.0129" },
    { id: 2, last: ["5"], rate: null },
    { id: 3, last: ["6"], rate: "" },
    { id: 4, last: ["0.00000000"], rate: "0" },
    { id: 5, last: [null], rate: "1" },
    null,
  ];
  const ids = { A: 1, B: "2", C: 3, D: 4, E: 5, F: 6 };
  const mapping = { list: "data.rows", id: "id", price: "last.0", change: "rate", scale: 100, ids };
  const { figures } = await serve(t, { data: { rows } }, mapping);
  assert.deepEqual(await figures("A,B,C,D,E,F"), [
    ["A", 0.00001234, 1.29],
    ["B", 5, null],
    ["C", 6, null],
  ]);
});

test("a mapping that finds nothing is a 502 that names the fields to check", async (t) => {
  for (const [mapping, message] of [
    [KEYED, /list, id, price and ids/],
    [{ ...KEYED, list: "data" }, /quoteSource\.list/],
  ]) {
    const { backend } = await serve(t, { other: { usd: 1 } }, mapping);
    const answer = await backend.get("/quotes?symbols=BTC");
    assert.equal(answer.status, 502);
    assert.match(answer.body.message, message);
  }
});

test("the ticker's key does not follow a redirect", async (t) => {
  const elsewhere = await sourceFor(t, () => ({ ether: { usd: 1 } }));
  const { source, backend } = await serve(t, {}, { ...KEYED, headers: { "X-Key": "k" } });
  source.answer = status(302, { location: elsewhere.url });
  assert.equal((await backend.get("/quotes?symbols=ETH")).status, 502);
  assert.equal(elsewhere.requests.length, 0);
});

test("recorded tickers give their own figures", NEEDS_RECORDINGS, async (t) => {
  const cases = {
    "coingecko-markets": [
      "bitcoin",
      { id: "id", price: "current_price", change: "price_change_percentage_24h" },
      42652,
      "-0.79",
    ],
    "coingecko-simple-price": [
      "bitcoin",
      { price: "usd", change: "usd_24h_change" },
      62055,
      "-0.69",
    ],
    "coingecko-simple-price-partial": [
      "bitcoin",
      { price: "usd", change: "usd_24h_change" },
      49357,
      null,
    ],
    "binance-24hr": [
      "BTCUSDT",
      { id: "symbol", price: "lastPrice", change: "priceChangePercent" },
      9912.33,
      "-4.32",
    ],
    "coinpaprika-tickers": [
      "btc-bitcoin",
      { id: "id", price: "quotes.USD.price", change: "quotes.USD.percent_change_24h" },
      30538.078793975994,
      "1.24",
    ],
    "coinlore-tickers": [
      90,
      { list: "data", id: "id", price: "price_usd", change: "percent_change_24h" },
      45310.36,
      "-2.17",
    ],
    "coincap-assets": [
      "bitcoin",
      { list: "data", id: "id", price: "priceUsd", change: "changePercent24Hr" },
      3578.282896841949,
      "0.34",
    ],
    "kucoin-all-tickers": [
      "BTC-USDT",
      { list: "data.ticker", id: "symbol", price: "last", change: "changeRate", scale: 100 },
      3962.704301,
      "1.29",
    ],
    "kraken-ticker": ["BCHEUR", { list: "result", price: "c.0" }, 355.4, null],
  };
  for (const [name, [id, mapping, price, change]] of Object.entries(cases)) {
    const bytes = recording(`quotes/${name}.json`);
    const { figures } = await serve(t, bytes, { ...mapping, ids: { COIN: id } });
    const [[, priceUsd, change24hPct]] = await figures("COIN");
    assert.deepEqual([priceUsd, change24hPct?.toFixed(2) ?? null], [price, change], name);
  }
});
