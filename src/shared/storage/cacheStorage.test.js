import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { cacheWritesSettled, readCached, writeCached } from "./cacheStorage";

const query = (queryKey, savedAs = queryKey) => ({
  queryKey,
  meta: { schema: v.string(), savedAs },
});

beforeEach(() => AsyncStorage.clear());

test("an answer too large to read back is not cached", async () => {
  writeCached(query(["small"]), "x");
  writeCached(query(["large"]), "я".repeat(400_000));
  await cacheWritesSettled();
  expect(await AsyncStorage.getAllKeys()).toEqual(["cache:small"]);
});

test("the answer to another question shows, but as due for a refresh", async () => {
  const quotes = (symbol) => query(["quotes", symbol], ["quotes"]);
  writeCached(quotes("BTC"), "prices");
  await cacheWritesSettled();
  expect((await readCached(quotes("BTC"))).savedAt).toBeGreaterThan(0);
  expect(await readCached(quotes("ETH"))).toEqual({ savedAt: 0, data: "prices" });
});

test("an entry of format 1 opens with its date", async () => {
  await AsyncStorage.setItem("cache:config", '{"version":1,"savedAt":5,"data":"old"}');
  expect(await readCached(query(["config"]))).toEqual({ savedAt: 5, data: "old" });
});
