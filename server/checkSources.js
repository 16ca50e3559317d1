import { runCommand } from "./command.js";
import { readConfig } from "./config/configFile.js";
import { ApiError } from "./errors.js";
import { createFeedReader } from "./feeds/feedReader.js";
import { readSettings } from "./settings.js";
import { sourceChecks } from "./sourceChecks.js";
import { withDeadline } from "./sources/deadline.js";

const CONCURRENCY = 6;
const HELP = `Usage: npm run check-sources

Reads the weather source, the ticker and every feed of the category lists once, with
the same environment as the server. Exits with 1 if any of them fails.`;

function asFailure(error) {
  if (!(error instanceof ApiError)) throw error;
  return { level: "FAIL", text: error.message };
}

await runCommand(HELP, async () => {
  const settings = readSettings(process.env);
  const config = await readConfig(settings.configFile);
  const feedReader = createFeedReader(settings);
  const waiting = sourceChecks({ settings, config, feedReader }).values();
  const counts = { ok: 0, warn: 0, FAIL: 0 };

  async function checkInTurn() {
    for (const { name, run } of waiting) {
      const { level, text } = await withDeadline(settings.sourceTimeoutMs, run).catch(asFailure);
      counts[level] += 1;
      console.log(`${level.padEnd(4)}  ${name}: ${text}`);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, checkInTurn)).finally(feedReader.close);
  console.log(`\nSources: ${counts.ok} ok, ${counts.warn} with warnings, ${counts.FAIL} failed.`);
  if (counts.FAIL > 0) process.exitCode = 1;
});
