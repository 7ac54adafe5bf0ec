import { statSync } from "node:fs";
import path from "node:path";

import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import { type Api, type Coach, createApi } from "./api";
import { startApiServer } from "./apiServer";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/preview/dist");
// No server listens there: each browser context answers its requests from `PREVIEW_DIRECTORY`.
const PREVIEW_ORIGIN = "http://localhost:8090";

export type PhoneOptions = BrowserContextOptions & {
  /** Signed in with Remember me. Without one, the phone is a fresh install. */
  coach?: Coach;
  path?: string;
  pushPermission?: "undetermined" | "granted" | "denied";
};

type TestFixtures = { api: Api; openPhone: (options?: PhoneOptions) => Promise<Page> };
type WorkerFixtures = { apiServer: Awaited<ReturnType<typeof startApiServer>> };

function resolvePreviewFile(url: string) {
  const filePath = path.join(PREVIEW_DIRECTORY, decodeURIComponent(new URL(url).pathname));
  return statSync(filePath, { throwIfNoEntry: false })?.isFile()
    ? filePath
    : path.join(PREVIEW_DIRECTORY, "index.html");
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  // Each worker has its own API process, because a test can move the server's clock.
  apiServer: [
    async ({ browserName: _browserName }, provide) => {
      const apiServer = await startApiServer();
      await provide(apiServer);
      await apiServer.dispose();
    },
    { scope: "worker" },
  ],

  api: async ({ apiServer }, provide, testInfo) => {
    const api = createApi(apiServer.url);
    await provide(api);
    await api.request("POST", "/dev/clock", { offsetSeconds: 0 });
    if (testInfo.status !== "passed")
      await testInfo.attach("api.log", { body: apiServer.getLog() });
  },

  openPhone: async ({ browser, api }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(
      async ({ coach, path: initialPath = "/", pushPermission = "granted", ...options } = {}) => {
        const session = coach
          ? { token: coach.token, coachId: coach.id, isRemembered: true }
          : null;
        const localStorage = [
          { name: "preview.apiUrl", value: api.url },
          { name: "preview.pushPermission", value: pushPermission },
          { name: "preview.session", value: JSON.stringify(session) },
        ];
        const context = await browser.newContext({
          ...options,
          baseURL: PREVIEW_ORIGIN,
          permissions: ["local-network-access"],
          storageState: { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage }] },
        });
        contexts.push(context);
        // Like an installed app, the bundle then loads offline too.
        await context.route(`${PREVIEW_ORIGIN}/**`, (route) =>
          route.fulfill({ path: resolvePreviewFile(route.request().url()) }),
        );
        const page = await context.newPage();
        page.on("pageerror", (error) => pageErrors.push(error));
        await page.goto(initialPath);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
