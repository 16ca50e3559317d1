import { SECOND } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { createFeedService } from "../feeds/feedService.js";
import { createQuoteService } from "../quotes/quoteService.js";
import { createThumbnailService } from "../thumbnails/thumbnailService.js";
import { createWeatherService } from "../weather/weatherService.js";
import { API_HEADERS } from "./answerCache.js";
import { createClientOf } from "./clientOf.js";
import { readQuery } from "./queries.js";
import { createRateLimit } from "./rateLimit.js";

const CONFIG_FRESH_MS = 30 * SECOND;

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

/** Sends ready answers before Fastify sees the request, which would double their cost. */
function addShortcut(app, answers, admits) {
  app.server.removeAllListeners("request").on("request", (request, response) => {
    const answer = request.method === "GET" && answers.find(request);
    if (answer && admits(request)) answers.send(answer, response);
    else app.routing(request, response);
  });
}

/** The five routes of the spec behind one rate limit, and thumbnails behind another. */
export async function apiRoutes(app, { context }) {
  const { settings, config, answers, gazetteer, samples, now } = context;
  const clientOf = createClientOf(settings.trustProxy);
  const requests = createRateLimit(settings.rateLimit, "requests");
  // Counted apart, so that scrolling through the news never costs a reader the briefing.
  const thumbnails = createRateLimit(settings.rateLimit, "thumbnails");
  addShortcut(app, answers, (request) => requests.admits(clientOf(request)));

  function route(path, parameters, produce) {
    app.get(path, async (request, reply) => {
      const client = clientOf(request.raw);
      requests.enforce(client);
      const answer = await answers.findOrBuild(request, () =>
        produce(readQuery(request.query, parameters), { client, origin: originOf(request) }),
      );
      answers.send(answer, reply.hijack().raw);
    });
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
  app.get("/thumbnail", async (request, reply) => {
    const client = clientOf(request.raw);
    thumbnails.enforce(client);
    const picture = await getThumbnail(readQuery(request.query, ["url"]), { client });
    return reply.headers(THUMBNAIL_HEADERS).send(picture);
  });
}
