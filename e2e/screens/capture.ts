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
/** The duration of a sheet's spring animation, which no DOM event reports. */
const ANIMATION_DURATION_MS = 500;
const AXE_OPTIONS = { runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"] };

type Scene = {
  api: Api;
  strings: typeof en;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  signInSeededCoach: (firstName: string) => Promise<Coach>;
  /** Checks the current state with axe, and saves it in both themes and at both widths. */
  captureScreen: (page: Page, name: string) => Promise<void>;
};

async function listAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function captureVariants(page: Page, name: string, language: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const path = `screenshots/${language}-${colorScheme}-${viewport.width}/${name}.png`;
      await page.screenshot({ path });
      if (viewport.width === 390) expect.soft(await listAxeViolations(page), path).toEqual([]);
    }
  }
}

/** Declares a walk through some screens, which runs once in each language. */
export function defineScene(title: string, visitScreens: (scene: Scene) => Promise<void>) {
  for (const { language, strings } of LANGUAGES) {
    test(`${title} @${language}`, ({ api, openPhone }) => {
      test.slow();
      return visitScreens({
        api,
        strings,
        openPhone: (options) => openPhone({ locale: language, deviceScaleFactor: 2, ...options }),
        async signInSeededCoach(firstName) {
          const coach = await signIn(api, `${firstName}@example.org`, SEED_PASSWORD);
          await coach.request("PATCH", "/me", { language });
          return coach;
        },
        captureScreen: (page, name) => captureVariants(page, name, language),
      });
    });
  }
}
