import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, readFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { after, before, describe, test } from "node:test";
import { feedPath, startAllSources, thumbnailPath } from "../server/testing/allSources.js";
import { eventually } from "../server/testing/eventually.js";
import { plainPicture } from "../server/testing/pictures.js";
import { scratchFolder } from "../server/testing/scratch.js";
import { startProcess } from "../server/testing/serverProcess.js";
import { silence, startSource } from "../server/testing/sourceServer.js";

const NGINX = [...process.env.PATH.split(delimiter), "/usr/sbin"]
  .map((folder) => join(folder, "nginx"))
  .find(existsSync);
const REQUESTS = 1500;
const READERS = 16;

const TEMP_PATHS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];
const MAIN_CONFIG = `daemon off; pid nginx.pid; error_log error.log; events {}
  http { ${TEMP_PATHS.map((name) => `${name}_temp_path ${name};`).join(" ")} include site.conf; }`;

/** The shipped file, with only its addresses and paths changed. */
function siteConfig(port, replicas) {
  const changes = {
    "listen 80;": `listen 127.0.0.1:${port};`,
    "server 127.0.0.1:8081;": `server ${new URL(replicas[0].url).host};`,
    "server 127.0.0.1:8082;": `server ${new URL(replicas[1].url).host};`,
    "/dev/shm/daily-briefing": "cache",
    "/var/log/nginx/daily-briefing.log": "access.log",
  };
  let text = readFileSync(new URL("nginx.conf", import.meta.url), "utf8");
  for (const [shipped, local] of Object.entries(changes)) {
    assert.ok(text.includes(shipped), `nginx.conf has "${shipped}"`);
    text = text.replace(shipped, local);
  }
  return text;
}

async function startNginx(replicas) {
  const { port, url, close: freePort } = await startSource(silence);
  await freePort();
  const site = siteConfig(port, replicas);
  const folder = scratchFolder({ "nginx.conf": MAIN_CONFIG, "site.conf": site });
  // Started as root, the workers run as another user.
  chmodSync(folder, 0o755);
  const args = ["-p", folder, "-c", "nginx.conf", "-e", "stderr"];
  const child = spawn(NGINX, args, { stdio: "inherit" });
  const exited = once(child, "exit");
  async function stop() {
    child.kill();
    await exited;
  }
  const logs = () => ["access.log", "error.log"].map((name) => readFileSync(join(folder, name)));
  return { url, stop, logs };
}

describe("two replicas behind nginx", { skip: !NGINX && "nginx is not installed" }, () => {
  let sources, nginx;
  let replicas = [];

  async function get(path, headers) {
    const response = await fetch(nginx.url + path, { headers });
    const cache = response.headers.get("x-cache");
    return { status: response.status, cache, body: await response.json() };
  }

  before(async () => {
    sources = await startAllSources();
    const env = { ...sources.env, TRUST_PROXY: "true", RATE_LIMIT: "100000" };
    replicas = await Promise.all([startProcess(env), startProcess(env)]);
    nginx = await startNginx(replicas);
    await eventually(() => get("/healthz"));
  });
  after(async () => {
    await nginx?.stop();
    await Promise.all([...replicas.map((replica) => replica.stop()), sources.source.close()]);
  });

  test("public answers come from the cache, also for a client without gzip", async () => {
    for (const path of Object.values(sources.paths)) {
      // A weather answer expires at each quarter of an hour, which may fall between two requests.
      await eventually(async () => {
        const first = await get(path);
        const again = await get(path, { "accept-encoding": "identity" });
        assert.deepEqual([again.status, again.cache, again.body], [200, "HIT", first.body]);
      });
    }
  });

  test("a thumbnail comes from the cache", async (t) => {
    const publisher = await startSource(() => plainPicture(9, 9).png().toBuffer());
    t.after(publisher.close);
    const ask = () => fetch(nginx.url + thumbnailPath(publisher.url));
    await (await ask()).arrayBuffer();
    const { headers } = await ask();
    assert.deepEqual([headers.get("x-cache"), headers.get("content-type")], ["HIT", "image/webp"]);
  });

  test("a reader's own feed and a search are never cached", async () => {
    for (const path of [feedPath(`${sources.source.url}/own.xml`), "/places?q=Potsdam"]) {
      await get(path);
      const { status, cache } = await get(path);
      assert.deepEqual([status, cache], [200, "MISS"]);
    }
  });

  test("no request fails when a replica is killed under load", async () => {
    const failures = [];
    const numbers = Array(REQUESTS).keys();
    async function reader() {
      for (const number of numbers) {
        if (number === REQUESTS / 3) process.kill(replicas[0].pid, "SIGKILL");
        // All different, so that each one needs a replica.
        const path =
          number % 4 ? `/places?q=Potsdam&n=${number}` : `/weather?lat=48.15&lon=${number / 100}`;
        const { status } = await get(path).catch((error) => ({ status: error.message }));
        if (status !== 200) failures.push(status);
      }
    }
    await Promise.all(Array.from({ length: READERS }, reader));
    assert.deepEqual(failures, []);
    await assert.rejects(fetch(`${replicas[0].url}/healthz`));
  });

  test("the logs hold no address, coordinates, search text or feed URL", async () => {
    await nginx.stop();
    const logs = nginx.logs().join("");
    assert.match(logs, /\/weather 200/);
    assert.doesNotMatch(logs, /127\.0\.0\.1|lat=|Potsdam|own\.xml/);
  });
});
