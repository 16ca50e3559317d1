import { serve } from "./serve.js";

await serve({
  usage: `Usage: npm run server

Runs the backend, and serves the web build if there is one. It never serves sample data.`,
  samples: false,
});
