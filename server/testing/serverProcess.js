import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const BACKEND_SCRIPT = new URL("../main.js", import.meta.url);

/** Runs a server script as its own process on a free port, and waits for the address it prints. */
export async function startProcess(env, script = BACKEND_SCRIPT) {
  const child = spawn(process.execPath, [fileURLToPath(script)], { env: { PORT: "0", ...env } });
  const exited = once(child, "close");
  let output = "";
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => {
        output += text;
        const address = /(http:\/\/\S+)\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(([code]) => reject(new Error(`Exited with ${code}: ${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
