/** Runs the page of the device's map adapter in Chromium. No request leaves the browser. */

import { buildMapPage, MAP_LOAD_TIMEOUT_MS } from "@amical/mobile/src/adapters/map/mapPage";
import { expect, type Page, type Request, type Route, test } from "@playwright/test";

import { VINCENNES } from "./support/api";
import { buildYandexStandIn } from "./support/yandexStandIn";

const BASE_URL = "https://amical.example.org/";

type ScriptHandler = (route: Route) => Promise<void>;

test.use({ viewport: { width: 360, height: 168 }, offline: true });

function serveScript(body: string): ScriptHandler {
  return (route) => route.fulfill({ contentType: "text/javascript", body });
}

async function openMapPage(
  page: Page,
  {
    apiKey = "test-key",
    handleScript = serveScript(buildYandexStandIn({ readyState: "resolved" })),
  } = {},
) {
  const messages: string[] = [];
  const scriptRequests: Request[] = [];
  const html = buildMapPage({ ...VINCENNES, apiKey, theme: "light", dotColor: "#ff0000" });
  await page.clock.install();
  await page.exposeFunction("recordMessage", (message: string) => messages.push(message));
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (message) => recordMessage(message) }",
  );
  await page.route("**", (route) => {
    if (route.request().isNavigationRequest()) {
      return route.fulfill({ contentType: "text/html", body: html });
    }
    scriptRequests.push(route.request());
    return handleScript(route);
  });
  await page.goto(BASE_URL, { waitUntil: "domcontentloaded" });
  return { messages, scriptRequests };
}

test("the page requests the v3 script with the encoded API key", async ({ page }) => {
  const { scriptRequests } = await openMapPage(page, { apiKey: 'a&b"</script>' });

  await expect
    .poll(() => scriptRequests.map((request) => request.url()))
    .toEqual(["https://api-maps.yandex.ru/v3/?apikey=a%26b%22%3C%2Fscript%3E&lang=en_RU"]);
});

test("the script request has the base URL as its Referer", async ({ page }) => {
  const { scriptRequests } = await openMapPage(page);

  await expect.poll(() => scriptRequests[0]?.headers().referer).toBe(BASE_URL);
});

test("the street map is centred on the ground, longitude first", async ({ page }) => {
  await openMapPage(page);

  const map = page.locator("[data-has-scheme-layer]");
  await expect(map).toHaveAttribute("data-lng", "2.4377");
  await expect(map).toHaveAttribute("data-lat", "48.8486");
});

test("the red dot is centred on the ground", async ({ page }) => {
  await openMapPage(page);

  const dot = page.locator("#dot");
  await expect(dot).toHaveCSS("background-color", "rgb(255, 0, 0)");
  expect(await dot.boundingBox()).toEqual({ x: 170, y: 74, width: 20, height: 20 });
});

test("a drawn map posts ready and no timeout", async ({ page }) => {
  const { messages } = await openMapPage(page);
  await page.locator("#dot").waitFor();

  await page.clock.runFor(MAP_LOAD_TIMEOUT_MS);

  expect(messages).toEqual(["ready"]);
});

const FAILURES: { cause: string; handleScript: ScriptHandler; expectedMessage: string }[] = [
  {
    cause: "a network error",
    handleScript: (route) => route.abort("internetdisconnected"),
    expectedMessage: "script_error",
  },
  {
    cause: "a rejected API key",
    handleScript: (route) => route.fulfill({ status: 403 }),
    expectedMessage: "script_error",
  },
  {
    cause: "a script that does not define ymaps3",
    handleScript: serveScript(""),
    expectedMessage: "api_error",
  },
  {
    cause: "a rejected ymaps3.ready",
    handleScript: serveScript(buildYandexStandIn({ readyState: "rejected" })),
    expectedMessage: "api_error",
  },
];

for (const { cause, handleScript, expectedMessage } of FAILURES) {
  test(`${cause} posts ${expectedMessage}`, async ({ page }) => {
    const { messages } = await openMapPage(page, { handleScript });

    await expect.poll(() => messages).toEqual([expectedMessage]);
  });
}

const TIMEOUT_CAUSES: Record<string, ScriptHandler> = {
  "an unanswered script request": async () => undefined,
  "a pending ymaps3.ready": serveScript(buildYandexStandIn({ readyState: "pending" })),
};

for (const [cause, handleScript] of Object.entries(TIMEOUT_CAUSES)) {
  test(`${cause} posts timeout`, async ({ page }) => {
    const { messages } = await openMapPage(page, { handleScript });

    await page.clock.runFor(MAP_LOAD_TIMEOUT_MS);

    await expect.poll(() => messages).toEqual(["timeout"]);
  });
}
