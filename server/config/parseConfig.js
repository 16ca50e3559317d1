import * as v from "valibot";
import { withDefaults } from "../../contract/defaultConfig.js";
import { cleanFeedUrl } from "../../contract/feedUrl.js";
import { remoteConfig, REWARD_THEMES } from "../../contract/records/config.js";
import { assetSymbol, webUrl } from "../../contract/records/fields.js";
import { SetupError } from "../errors.js";
import { isWebAddress } from "../settings.js";
import { readJson } from "./readJson.js";

const text = v.pipe(v.string(), v.nonEmpty());

const quoteSource = v.strictObject({
  url: v.pipe(v.string(), v.check(isWebAddress, "Expected an http(s) address")),
  list: v.optional(v.string()),
  id: v.optional(text),
  price: text,
  change: v.optional(text),
  scale: v.optional(v.pipe(v.number(), v.gtValue(0)), 1),
  headers: v.optional(
    v.record(
      v.pipe(v.string(), v.regex(/^[\w-]+$/, "Expected a header name")),
      v.pipe(v.string(), v.regex(/^[ -~]*$/, "Expected one line of ASCII")),
    ),
  ),
  ids: v.pipe(
    v.record(assetSymbol, v.pipe(v.union([text, v.number()]), v.transform(String))),
    v.minEntries(1, "Expected at least one symbol"),
  ),
});

const { key: category, value: feedLists } = remoteConfig.entries.categoryFeeds;
const knownTheme = v.looseObject({ themeId: v.picklist(REWARD_THEMES) });

// Stricter than the app, so that a misspelt field is reported and not ignored.
const configFile = v.strictObject({
  ...v.partial(remoteConfig).entries,
  categoryFeeds: v.optional(v.record(category, v.strictObject(feedLists.entries))),
  streakRewards: v.optional(v.pipe(remoteConfig.entries.streakRewards, v.array(knownTheme))),
  // Allowed and ignored, so that a saved /config answer is a valid file.
  fetchedAt: v.optional(v.string()),
  quoteSource: v.optional(quoteSource),
  weatherCredit: v.optional(v.strictObject({ text, url: v.optional(webUrl) })),
});

// Valibot's own messages quote the value, which may be a key.
function describeIssue({ type, expected, received }) {
  if (expected === "never") return "Unknown field";
  if (received === "undefined") return "Missing field";
  if (type === "non_empty") return "Expected some text";
  if (type === "max_length") return `Expected a length ${expected}`;
  return `Expected ${expected ?? `a valid ${type}`}`;
}

function refuse(field, problem) {
  throw new SetupError(`CONFIG_FILE: ${field}: ${problem}.`);
}

function refuseRepeats(field, list, key) {
  const keys = list.map((entry) => entry[key]);
  const index = keys.findIndex((value, at) => keys.indexOf(value) < at);
  if (index >= 0) refuse(`${field}.${index}.${key}`, "Listed twice");
}

/** Every feed of the category lists, as `{field, url}`; `url` is undefined if it is no address. */
export const listedFeeds = (categoryFeeds) =>
  Object.entries(categoryFeeds).flatMap(([category, lists]) =>
    Object.entries(lists).flatMap(([language, urls]) =>
      urls.map((url, index) => ({
        field: `categoryFeeds.${category}.${language}.${index}`,
        url: cleanFeedUrl(url).url,
      })),
    ),
  );

/** The config file's bytes, over the bundled defaults. Only `remote` may reach a client. */
export function parseConfig(bytes) {
  const json = readJson(bytes);
  if (json?.constructor !== Object) throw new SetupError("CONFIG_FILE must hold a JSON object.");
  const { output, issues } = v.safeParse(configFile, json, { message: describeIssue });
  if (issues) refuse(v.getDotPath(issues[0]), issues[0].message);

  const remote = v.parse(remoteConfig, withDefaults(output));
  refuseRepeats("assetCatalogue", remote.assetCatalogue, "symbol");
  refuseRepeats("streakRewards", remote.streakRewards, "themeId");
  const feeds = listedFeeds(remote.categoryFeeds);
  const broken = feeds.find(({ url }) => !url);
  if (broken) refuse(broken.field, "Expected an http(s) address");

  return {
    remote,
    listedFeedUrls: new Set(feeds.map(({ url }) => url)),
    quoteSource: output.quoteSource,
    weatherCredit: output.weatherCredit ?? null,
  };
}
