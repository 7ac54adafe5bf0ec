import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { expect } from "@playwright/test";

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  server.close();
  if (typeof address !== "object" || !address) throw new Error("The TCP server has no port");
  return address.port;
}

/** Starts the dev entry on a free port, with a seeded temporary database. */
export async function startApiServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    "poetry",
    ["-C", "server", "run", "python", "-m", "dev", "--temporary-database"],
    {
      env: { ...process.env, API_PORT: String(port), PUBLIC_URL: url },
      stdio: ["ignore", "ignore", "pipe"],
    },
  );
  let log = "";
  child.stderr.on("data", (chunk) => (log += chunk));

  await expect
    .poll(
      () => {
        if (child.exitCode !== null) throw new Error(`The API exited at startup:\n${log}`);
        return fetch(`${url}/health`).then(
          (response) => response.ok,
          () => false,
        );
      },
      { timeout: 90_000 },
    )
    .toBe(true);

  return {
    url,
    getLog: () => log,
    async stop() {
      child.kill();
      await once(child, "exit");
    },
  };
}
