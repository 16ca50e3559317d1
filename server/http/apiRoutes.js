import rateLimiter, { normalizeIP } from "@fastify/rate-limit";
import { MINUTE, SECOND } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { createFeedService } from "../feeds/feedService.js";
import { createQuoteService } from "../quotes/quoteService.js";
import { createThumbnailService } from "../thumbnails/thumbnailService.js";
import { createWeatherService } from "../weather/weatherService.js";
import { API_HEADERS } from "./answerCache.js";
import { readQuery } from "./queries.js";

const CONFIG_FRESH_MS = 30 * SECOND;
const MAX_TRACKED_CLIENTS = 50_000;

// A shared cache would hand one client's counts to the others.
const NO_COUNT_HEADERS = {
  "x-ratelimit-limit": false,
  "x-ratelimit-remaining": false,
  "x-ratelimit-reset": false,
};

const THUMBNAIL_HEADERS = {
  ...API_HEADERS,
  "content-type": "image/webp",
  "cache-control": "public, max-age=86400",
};

function originOf({ protocol, host }) {
  const origin = URL.parse(`${protocol === "https" ? "https" : "http"}://${host}`)?.origin;
  if (!origin) throw new ApiError("bad_query", "The Host header is not a host.");
  return origin;
}

const callerOf = (request) => ({ origin: originOf(request), client: normalizeIP(request.ip) });

/** The five routes of the spec, behind one rate limit. */
export async function apiRoutes(app, { context }) {
  const { settings, config, answers, gazetteer, samples, now } = context;
  await app.register(rateLimiter, {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: MAX_TRACKED_CLIENTS,
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: (request, { max, after }) =>
      new ApiError("too_many_requests", `Over ${max} requests a minute. Try again in ${after}.`),
  });

  function route(path, parameters, produce) {
    const answer = (request) => produce(readQuery(request.query, parameters), callerOf(request));
    app.get(path, answers.handler(answer));
  }

  route("/config", [], () => ({
    body: {
      ...config.current.remote,
      ...(samples?.categoryFeeds && { categoryFeeds: samples.categoryFeeds }),
      fetchedAt: new Date(now()).toISOString(),
    },
    validUntil: now() + CONFIG_FRESH_MS,
    isPublic: true,
  }));
  route("/places", ["q", "lang"], ({ q, lang }) => ({ body: gazetteer.search(q, lang) }));
  route("/weather", ["lat", "lon", "lang"], createWeatherService(context));
  route("/quotes", ["symbols"], createQuoteService(context));
  route("/feed", ["url", "fresh"], createFeedService(context));

  const getThumbnail = createThumbnailService(context);
  // Counted apart, so that scrolling through the news never costs a reader the briefing.
  const ownCount = { config: { rateLimit: { cache: MAX_TRACKED_CLIENTS } } };
  app.get("/thumbnail", ownCount, async (request, reply) => {
    const picture = await getThumbnail(readQuery(request.query, ["url"]), callerOf(request));
    return reply.headers(THUMBNAIL_HEADERS).send(picture);
  });
}
