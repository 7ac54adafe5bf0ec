import { SEED_PASSWORD } from "../dev/testLogins";
import { getButton, getText, openTab, pressButton } from "./support/actions";
import { signIn } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createOpponents, scheduleMatch } from "./support/matches";
import { listMessageTexts, sendMessage, waitForPersistedText } from "./support/messages";

test("a message written offline arrives exactly once after a restart and a reconnection", async ({
  api,
  openPhone,
}) => {
  const { homeCoach: hugo, awayCoach: alice } = await createOpponents(api);
  const hugoPage = await openPhone({ coach: hugo, path: `/coaches/${alice.id}` });
  const alicePage = await openPhone({ coach: alice, path: `/conversations/${hugo.id}` });
  await getButton(hugoPage, "Message").waitFor();
  await hugoPage.context().setOffline(true);
  await getButton(hugoPage, "Message").click();
  await sendMessage(hugoPage, "Written in a tunnel");
  await getText(hugoPage, "Sending…").waitFor();

  await hugoPage.reload();
  await expect(getText(hugoPage, "Sending…")).toBeVisible();
  expect(await listMessageTexts(alice, hugo)).toEqual([]);
  await hugoPage.context().setOffline(false);

  await expect(getText(alicePage, "Written in a tunnel")).toHaveCount(1);
  await hugoPage.getByRole("img", { name: "Sent" }).waitFor();
  await expect(getText(hugoPage, "Written in a tunnel")).toHaveCount(1);
  expect(await listMessageTexts(alice, hugo)).toEqual(["Written in a tunnel"]);
});

test("a cold start in airplane mode shows the cached lists and disables posting", async ({
  api,
  openPhone,
}) => {
  const page = await openPhone({ coach: await signIn(api, "karim@example.org", SEED_PASSWORD) });
  const firstCard = getButton(page, /(Hosts|Travels)/).first();
  await firstCard.waitFor();
  await openTab(page, "Messages");
  await waitForPersistedText(page, "conversationPages");

  await page.context().setOffline(true);
  await page.goto("/");

  await expect(firstCard).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeVisible();
  await expect(getButton(page, "Create announcement")).toBeDisabled();
  await expect(getText(page, "Posting needs a connection")).toBeVisible();
  await openTab(page, "Messages");
  await expect(getButton(page, /^Sophie Martin/)).toBeVisible();
});

test("the next match opens offline although it was never opened before", async ({
  api,
  openPhone,
}) => {
  const opponents = await createOpponents(api);
  await scheduleMatch(opponents);
  const page = await openPhone({ coach: opponents.homeCoach });
  await waitForPersistedText(page, "getMatch");
  await page.context().setOffline(true);

  await page.goto("/profile");
  await pressButton(page, new RegExp(opponents.awayTeam.club));

  await expect(getButton(page, "Directions")).toBeVisible();
});
