import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

import { expect } from "@playwright/test";

const PYTHON_ARGUMENTS = ["-C", "server", "run", "python"];
const DROP_DATABASE_SCRIPT =
  "from dev.databases import DATABASE_URL, drop_database; drop_database(DATABASE_URL)";

function buildUniqueDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///");
  url.pathname = `amical_test_${randomUUID().replaceAll("-", "")}`;
  return url.href;
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  server.close();
  if (typeof address !== "object" || !address) throw new Error("The TCP server has no port");
  return address.port;
}

/** Starts the dev entry on a free port, with a seeded database of its own. */
export async function startApiServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    API_PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: buildUniqueDatabaseUrl(),
  };
  let child: ChildProcess;
  let log = "";

  function checkHealth() {
    if (child.exitCode !== null) throw new Error(`The API exited at startup:\n${log}`);
    return fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }

  async function startProcess() {
    child = spawn("poetry", [...PYTHON_ARGUMENTS, "-m", "dev"], {
      env,
      stdio: ["ignore", "ignore", "pipe"],
    });
    child.stderr?.on("data", (chunk) => (log += chunk));
    await expect.poll(checkHealth, { timeout: 90_000 }).toBe(true);
  }

  async function killProcess() {
    if (child.kill("SIGKILL")) await once(child, "exit");
  }

  async function dispose() {
    await killProcess();
    execFileSync("poetry", [...PYTHON_ARGUMENTS, "-c", DROP_DATABASE_SCRIPT], { env });
  }

  await startProcess();
  return { url, getLog: () => log, startProcess, killProcess, dispose };
}
