import { isIPv6 } from "node:net";
import { fileURLToPath } from "node:url";
import { watchConfig } from "./config/configFile.js";
import { SetupError } from "./errors.js";
import { createFeedReader } from "./feeds/feedReader.js";
import { createAnswerCache } from "./http/answerCache.js";
import { createApp } from "./http/app.js";
import { gracefulClose } from "./http/gracefulClose.js";
import { loadGazetteer } from "./places/gazetteer.js";
import { readSettings } from "./settings.js";
import { createFailureLog } from "./sources/failureLog.js";

const WEB_BUILD = fileURLToPath(new URL("../dist", import.meta.url));
// Readers arrive together. Past Node's default of 511, their connections would be dropped.
const BACKLOG = 4096;
const LISTEN_ADVICE = { EADDRINUSE: "the port is taken; set PORT to another" };

// Loaded on demand, since a production server has no use for them or their memory.
const startSamples = async (options) =>
  (await import("./samples/sampleSources.js")).startSampleSources(options);

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: BACKLOG });
  } catch (error) {
    const advice = LISTEN_ADVICE[error.code] ?? `${error.code}; check HOST and PORT`;
    throw new SetupError(`Cannot listen on ${host}:${port}: ${advice}.`);
  }
  const reachable = ["0.0.0.0", "::"].includes(host) ? "127.0.0.1" : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${app.server.address().port}`;
}

/**
 * Starts the backend, and gives `{url, close, unconfigured}`. With `samples`, the sources named in
 * `unconfigured` are replaced by local ones. `now` is the clock for forecasts, caches and back-off.
 */
export async function startServer({
  env,
  samples: useSamples = false,
  now = Date.now,
  log = console.error,
  webRoot = WEB_BUILD,
}) {
  const settings = readSettings(env);
  const answers = createAnswerCache(now);
  const config = await watchConfig(settings.configFile, { log, onChange: answers.clear });
  const withNews = useSamples && !settings.weatherUrl && !settings.configFile;
  const samples = useSamples ? await startSamples({ now, withNews }) : null;
  const feedReader = createFeedReader(settings);
  const logFailure = createFailureLog(log, now);
  const gazetteer = loadGazetteer();

  const context = {
    settings,
    config,
    answers,
    samples,
    feedReader,
    gazetteer,
    now,
    log,
    logFailure,
  };
  const app = createApp(context, webRoot);
  const closeApp = gracefulClose(app);

  async function close() {
    config.close();
    await closeApp();
    await Promise.all([feedReader.close(), samples?.close()]);
  }

  const url = await listen(app, settings).catch(async (error) => {
    await close();
    throw error;
  });
  const unconfigured = {
    weather: !settings.weatherUrl,
    quotes: !config.current.quoteSource,
    news: withNews,
  };
  return { url, close, unconfigured: Object.keys(unconfigured).filter((key) => unconfigured[key]) };
}
