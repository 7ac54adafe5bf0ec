import type { ListAnnouncementsApiResponse } from "@amical/api-client";
import type { Page } from "@playwright/test";

import { SEED_PASSWORD } from "../dev/testLogins";
import { getButton, openTab } from "./support/actions";
import { type Api, signIn } from "./support/api";
import { expect, type PhoneOptions, test } from "./support/fixtures";
import { waitForPersistedText } from "./support/messages";

const FEED_URL = /(?<!\/me)\/announcements\?/;
const ANNOUNCEMENT_COUNT = 1000;
const PAGE_SIZE = 50;

/** Opens Match mode on pages that repeat one seeded announcement, at "Ground 1" to "Ground 1000". */
async function openLargeFeed(api: Api, openPhone: (options: PhoneOptions) => Promise<Page>) {
  const coach = await signIn(api, "hugo@example.org", SEED_PASSWORD);
  const {
    items: [template],
  } = await coach.request<ListAnnouncementsApiResponse>("GET", "/announcements");
  const page = await openPhone({ coach, path: "/messages" });
  await page.route(FEED_URL, (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get("cursor"));
    const numbers = Array.from({ length: PAGE_SIZE }, (_, index) => offset + index + 1);
    const items = numbers.map((number) => ({
      ...template,
      id: String(number),
      place: `Ground ${number}`,
    }));
    const nextCursor = offset + PAGE_SIZE < ANNOUNCEMENT_COUNT ? String(offset + PAGE_SIZE) : null;
    return route.fulfill({ json: { items, nextCursor } });
  });
  await openTab(page, "Match mode");
  await getButton(page, /Ground 1\D/).waitFor();
  return page;
}

test("a feed of 1,000 announcements mounts a bounded number of rows", async ({
  api,
  openPhone,
}) => {
  const page = await openLargeFeed(api, openPhone);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await getButton(page, /Ground 1000/).count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(await getButton(page, /Ground \d+/).count()).toBeLessThan(40);
});

test("a cached feed renders while its request is unanswered", async ({ api, openPhone }) => {
  const page = await openLargeFeed(api, openPhone);
  await waitForPersistedText(page, "Ground 1");
  await page.route(`${api.url}/**`, () => undefined);

  await page.reload();

  await expect(getButton(page, /Ground 1\D/)).toBeVisible({ timeout: 10_000 });
});
