import { en, fr } from "@amical/locales";
import type { Page } from "@playwright/test";
import axe, { type AxeResults } from "axe-core";

import { SEED_PASSWORD } from "../../dev/testLogins";
import { type Api, type Coach, signIn } from "../support/api";
import { expect, type PhoneOptions, test } from "../support/fixtures";

const LANGUAGES = [
  { language: "fr", strings: fr },
  { language: "en", strings: en },
];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const IDLE_FRAME_COUNT = 15;
const AXE_OPTIONS = {
  runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
  // This rule reads the initials drawn in a decorative crest or avatar as a control's label.
  rules: { "label-content-name-mismatch": { enabled: false } },
};

type Scene = {
  api: Api;
  strings: typeof en;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  signInSeededCoach: (firstName: string) => Promise<Coach>;
  /** Checks the current state with axe, and saves it in both themes. */
  captureScreen: (page: Page, name: string) => Promise<void>;
};

async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Waits for the DOM to stop changing, since no event reports the end of a sheet's animation. */
function waitForIdleDom(page: Page) {
  return page.evaluate(async (frameCount) => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

async function captureThemes(page: Page, name: string, variant: string) {
  await waitForIdleDom(page);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    // Tamagui sets this class once it has rendered the theme.
    await page.locator(`body.t_${colorScheme}`).waitFor({ state: "attached" });
    const path = `screenshots/${variant}-${colorScheme}/${name}.png`;
    await page.screenshot({ path });
    expect.soft(await listAxeViolations(page), path).toEqual([]);
  }
}

/** Scrolls the heading `name` to the top of its list, below a margin. */
export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "16px";
    heading.scrollIntoView();
  });
}

/** Declares a walk through some screens, which runs in each language and at each width. */
export function defineScene(title: string, visitScreens: (scene: Scene) => Promise<void>) {
  for (const { language, strings } of LANGUAGES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${language}-${viewport.width}`;
      test(`${title} @${variant}`, ({ api, openPhone }) => {
        test.slow();
        return visitScreens({
          api,
          strings,
          openPhone: (options) =>
            openPhone({ locale: language, viewport, deviceScaleFactor: 2, ...options }),
          async signInSeededCoach(firstName) {
            const coach = await signIn(api, `${firstName}@example.org`, SEED_PASSWORD);
            await coach.request("PATCH", "/me", { language });
            return coach;
          },
          captureScreen: (page, name) => captureThemes(page, name, variant),
        });
      });
    }
  }
}
