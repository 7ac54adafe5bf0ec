/** Checks the exported iOS and Android bundles: their size, and that they hold no dev/ module. */

import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";
const MAX_BUNDLE_BYTES = 7_000_000;

function isDevelopmentModule(sourcePath: string): boolean {
  return !sourcePath.includes("node_modules/") && /(^|\/)(dev|e2e|tests)\//.test(sourcePath);
}

for (const platform of ["ios", "android"]) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  if (!fileName) throw new Error(`${directory} has no bundle`);
  const bundlePath = path.join(directory, fileName);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const developmentModules = sourceMap.sources.filter(isDevelopmentModule);
  if (developmentModules.length > 0)
    throw new Error(`The ${platform} bundle includes ${developmentModules.join(", ")}`);

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes, ${sourceMap.sources.length} modules`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle is over ${MAX_BUNDLE_BYTES} bytes`);
}
