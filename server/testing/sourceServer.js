import { once } from "node:events";
import { createServer } from "node:http";

/**
 * A loopback server that stands in for a weather server, ticker or publisher. `answer` may be
 * replaced at any time. It is `(url, response) => body`: bytes and text are sent as they are,
 * anything else as JSON, and undefined leaves the response to the function.
 */
export async function startSource(answer) {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, source.url);
    source.requests.push({ url, headers: request.headers });
    const body = await source.answer(url, response);
    if (body === undefined) return;
    response.end(typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen({ port: 0, host: "127.0.0.1", backlog: 2048 }), "listening");
  const { port } = server.address();
  const source = {
    url: `http://127.0.0.1:${port}`,
    port,
    answer,
    requests: [],
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  return source;
}

/** An `answer` that sends only a status. */
export const status =
  (code, headers = {}) =>
  (url, response) => {
    response.writeHead(code, headers).end();
  };

/** An `answer` that never comes. */
export const silence = () => undefined;

/** Makes `source` keep requests waiting until the function that this gives is called. */
export function holdAnswers(source, answer) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  source.answer = (url, response) => released.then(() => answer(url, response));
  return release;
}
