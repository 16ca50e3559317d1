import serveStatic from "@fastify/static";

export const PAGE_HEADERS = {
  "content-security-policy": [
    "default-src 'self'",
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // No publisher may see a reader, so pictures too come only through the backend.
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
  ].join("; "),
  "referrer-policy": "no-referrer",
  "x-content-type-options": "nosniff",
};

const HASHED_FILE = /^\/(?:_expo\/static|assets)\//;

/** Serves the web build, from the .br and .gz files that it holds beside each text file. */
export async function webApp(app, { root }) {
  app.addHook("onSend", async (request, reply) => {
    if (reply.statusCode >= 400) return;
    const isHashed = HASHED_FILE.test(request.url);
    reply.headers({
      ...PAGE_HEADERS,
      "cache-control": isHashed ? "public, max-age=31536000, immutable" : "no-cache",
    });
  });

  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    acceptRanges: false,
    suppressWarning: true,
  });
}
