import { startServer } from "../start.js";
import { startAllSources } from "./allSources.js";
import { startSource } from "./sourceServer.js";

async function bodyOf(response) {
  const type = response.headers.get("content-type") ?? "";
  if (type.startsWith("image/webp")) return Buffer.from(await response.arrayBuffer());
  return type.includes("json") ? response.json() : response.text();
}

/** A backend on a free port, closed after the test. Its clock stands at `time` until moved. */
export async function startBackend(t, env = {}, { time = Date.now(), ...options } = {}) {
  const backend = { time, logs: [] };
  const server = await startServer({
    env: { PORT: "0", ...env },
    now: () => backend.time,
    log: (line) => backend.logs.push(line),
    ...options,
  });
  t.after(server.close);

  async function get(path, headers = {}) {
    const response = await fetch(server.url + path, { headers });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  }

  return Object.assign(backend, server, { get });
}

/** A source server that is closed after the test. */
export async function sourceFor(t, answer) {
  const source = await startSource(answer);
  t.after(source.close);
  return source;
}

/** A backend with all three sources set up, and those sources. */
export async function startConfigured(t, env, options) {
  const sources = await startAllSources();
  t.after(sources.source.close);
  return { ...sources, backend: await startBackend(t, { ...sources.env, ...env }, options) };
}
