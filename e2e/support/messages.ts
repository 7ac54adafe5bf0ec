import type { PageChatMessage } from "@amical/api-client";
import { expect, type Page } from "@playwright/test";

import { getField, pressAndAcceptDialog, pressButton } from "./actions";
import type { Api, Coach } from "./api";

type Push = { pushToken: string; title: string; body: string; data: Record<string, string> };

export async function sendMessage(page: Page, text: string) {
  await getField(page, "Your message").fill(text);
  await pressButton(page, "Send");
}

/** Returns the texts that the server has stored for the two coaches, newest first. */
export async function listMessageTexts(coach: Coach, otherCoach: Coach) {
  const path = `/conversations/${otherCoach.id}/messages`;
  const { items } = await coach.request<PageChatMessage>("GET", path);
  return items.map((message) => message.text);
}

/** Returns the pushes that the server has sent to the phone of `page`. */
export async function listPushes(api: Api, page: Page) {
  const pushToken = await page.evaluate(() => localStorage.getItem("preview.pushToken"));
  const pushes = await api.request<Push[]>("GET", "/dev/push-notifications");
  return pushes.filter((push) => push.pushToken === pushToken);
}

/** Presses `buttonName`, allows notifications, and waits for the push token to be registered. */
export async function allowPush(page: Page, buttonName: string) {
  await Promise.all([
    page.waitForResponse("**/me/push-token"),
    pressAndAcceptDialog(page, buttonName),
  ]);
}

/** Waits for the throttled write of the cache, so that a restart finds `text` in it. */
export async function waitForPersistedText(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("amical.v1.api")))
    .toContain(text);
}
