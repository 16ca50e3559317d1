import Fastify from "fastify";
import { REQUEST_TIMEOUT_MS } from "../../contract/limits.js";
import { API_HEADERS } from "./answerCache.js";
import { apiRoutes } from "./apiRoutes.js";
import { createErrorHandler, notFound, refuseUnreadableRequest } from "./errorAnswers.js";
import { webApp } from "./webApp.js";

const PREFLIGHT_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-headers": "*",
  "access-control-max-age": 86400,
};

export function createApp(context, webRoot) {
  const sendError = createErrorHandler(context.log);
  // Fastify's logger stays off: it records addresses and query strings.
  const app = Fastify({
    trustProxy: context.settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: 1024,
    // To clients a 503 means "not configured", so requests during a shutdown are still served.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadableRequest,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  app.options("*", (request, reply) => reply.code(204).headers(PREFLIGHT_HEADERS).send());
  app.get("/healthz", (request, reply) =>
    reply.headers({ ...API_HEADERS, "cache-control": "no-store" }).send({ status: "ok" }),
  );
  app.register(apiRoutes, { context });
  app.register(webApp, { root: webRoot });
  if (context.samples) app.register(context.samples.storyPages);
  return app;
}
