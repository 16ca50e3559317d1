import { isIP } from "node:net";
import * as v from "valibot";
import { REQUEST_TIMEOUT_MS } from "../contract/limits.js";
import { SECOND } from "../contract/time.js";
import { SetupError } from "./errors.js";

// The app gives up at REQUEST_TIMEOUT_MS, and must have its answer before that.
const MAX_SOURCE_TIMEOUT_MS = REQUEST_TIMEOUT_MS - SECOND;

// It goes between the parentheses of a header.
const CONTACT = /^(?=[!-'*-~]+$)(?:https?:\/\/.+|[^@]+@[^@]+)$/i;

const wholeNumber = (min, max) =>
  v.config(v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(min), v.maxValue(max)), {
    message: `must be a whole number from ${min} to ${max}`,
  });

const commaList = (text) => text.split(/[\s,]+/).filter(Boolean);

export const isWebAddress = (text) => /^https?:\/\//i.test(text) && URL.canParse(text);

/** A host as sockets name it: lower case, in punycode, and IPv6 without its brackets. */
function socketHost(text) {
  const written = isIP(text) === 6 ? `[${text}]` : text;
  const isBareHost = /^(?:[^:/?#@*]+|\[[\da-f:.]+\])$/i.test(written);
  const hostname = isBareHost ? URL.parse(`http://${written}`)?.hostname : undefined;
  return hostname?.replace(/^\[|\]$/g, "");
}

function isAddressRange(text) {
  const [address, bits = "0"] = text.split("/");
  const family = isIP(address);
  return family > 0 && /^\d+$/.test(bits) && Number(bits) <= (family === 4 ? 32 : 128);
}

/** "true" is one hop: trusting every hop would let a client choose its own address. */
function proxyTrust(text) {
  const hops = { true: 1, false: 0 }[text.toLowerCase()] ?? Number(text);
  if (Number.isInteger(hops) && hops >= 0) return hops > 0 && ((address, hop) => hop < hops);
  const ranges = commaList(text);
  return ranges.every(isAddressRange) ? ranges : undefined;
}

const environment = v.object({
  PORT: v.optional(wholeNumber(0, 65535), "8080"),
  HOST: v.optional(v.string(), "127.0.0.1"),
  WEATHER_URL: v.optional(v.pipe(v.string(), v.check(isWebAddress, "must be an http(s) address"))),
  WEATHER_CONCURRENCY: v.optional(wholeNumber(1, 1024), "64"),
  CONTACT: v.optional(
    v.pipe(v.string(), v.regex(CONTACT, "must be an email or http(s) address, in ASCII")),
  ),
  CONFIG_FILE: v.optional(v.string()),
  FEED_ALLOW_HOSTS: v.pipe(
    v.optional(v.string(), ""),
    v.transform((text) => commaList(text).map(socketHost)),
    v.everyItem(Boolean, "must list host names or IP addresses, without scheme, port or path"),
  ),
  RATE_LIMIT: v.optional(wholeNumber(1, Number.MAX_SAFE_INTEGER), "600"),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), "false"),
    v.transform(proxyTrust),
    v.check(
      (trust) => trust !== undefined,
      "must be true, false, a number of proxies, or a list of their addresses",
    ),
  ),
  SOURCE_TIMEOUT_MS: v.optional(wholeNumber(1, MAX_SOURCE_TIMEOUT_MS), `${MAX_SOURCE_TIMEOUT_MS}`),
});

/** Reads the environment. An empty variable counts as unset. */
export function readSettings(env) {
  const given = Object.keys(environment.entries)
    .map((name) => [name, String(env[name] ?? "").trim()])
    .filter(([, value]) => value !== "");
  const { output, issues } = v.safeParse(environment, Object.fromEntries(given));
  if (issues) throw new SetupError(`${v.getDotPath(issues[0])} ${issues[0].message}.`);
  return {
    port: output.PORT,
    host: output.HOST,
    weatherUrl: output.WEATHER_URL,
    sourceConcurrency: output.WEATHER_CONCURRENCY,
    contact: output.CONTACT,
    configFile: output.CONFIG_FILE,
    feedAllowHosts: output.FEED_ALLOW_HOSTS,
    rateLimit: output.RATE_LIMIT,
    trustProxy: output.TRUST_PROXY,
    sourceTimeoutMs: output.SOURCE_TIMEOUT_MS,
  };
}
