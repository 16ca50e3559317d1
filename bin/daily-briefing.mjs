#!/usr/bin/env node
import { serve } from "../server/serve.js";

await serve({
  usage: `Usage: daily-briefing

Serves the Daily Briefing app and its backend. A source that is not configured is
replaced by a local sample, which the app marks as such.`,
  samples: true,
});
