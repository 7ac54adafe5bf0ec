import { en } from "@amical/locales";
import type { Page } from "@playwright/test";

import { pressButton, waitForSheetToClose } from "./actions";

/** Moves the app to the background or back, which `AppState` reads from the page's visibility. */
export async function setVisibility(page: Page, visibilityState: "hidden" | "visible") {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

export async function addGoal(page: Page, club: string, scorer: string | RegExp, { live } = en) {
  await pressButton(page, `${live.addGoal} · ${club}`);
  await page.getByRole("dialog").getByRole("button", { name: scorer }).click();
  await waitForSheetToClose(page);
}

export async function endMatch(page: Page, { live } = en) {
  await pressButton(page, live.end.action);
  await pressButton(page, live.end.confirm);
}
