/** Starts the API, the Expo server for a phone, and the browser preview. */

import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";

import { concurrently } from "concurrently";

const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? "localhost";
}

function checkServerPackages(): void {
  const { status } = spawnSync("poetry", [
    "-C",
    "server",
    "run",
    "python",
    "-c",
    "import amical, fastapi",
  ]);
  if (status === 0) return;
  console.error(
    "The server's packages are missing: install Poetry, then run `poetry -C server install`.",
  );
  process.exit(1);
}

function prepareDatabase(): void {
  const { status } = spawnSync(
    "poetry",
    ["-C", "server", "run", "python", "-m", "dev", "--prepare-only"],
    { stdio: "inherit" },
  );
  if (status !== 0) process.exit(1);
}

checkServerPackages();
prepareDatabase();

const host = findLanAddress();
const apiUrl = `http://${host}:${API_PORT}`;
const expoEnvironment = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
};

console.log(`
Browser preview   http://localhost:${PREVIEW_PORT}
Phone (Expo Go)   exp://${host}:${PHONE_PORT}
API               http://localhost:${API_PORT}
Mailbox           http://localhost:${API_PORT}/dev/mailbox
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: "poetry -C server run python -m dev --host 0.0.0.0",
      env: { API_PORT, PUBLIC_URL: apiUrl },
    },
    {
      name: "phone",
      command: `expo start --port ${PHONE_PORT}`,
      cwd: "apps/mobile",
      env: expoEnvironment,
    },
    {
      name: "preview",
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: "dev/preview",
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ["failure", "success"] },
);
result.catch(() => process.exit(1));
