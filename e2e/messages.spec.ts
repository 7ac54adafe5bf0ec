import { getButton, getText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createOpponents } from "./support/matches";
import { allowPush, listPushes, sendMessage } from "./support/messages";

test("acceptance 7: a message arrives in real time with a push, and shows no e-mail address", async ({
  api,
  openPhone,
}) => {
  const { homeCoach: hugo, awayCoach: alice } = await createOpponents(api);
  const hugoPage = await openPhone({ coach: hugo, path: `/coaches/${alice.id}` });
  const alicePage = await openPhone({
    coach: alice,
    path: "/profile",
    pushPermission: "undetermined",
  });
  await allowPush(alicePage, "Turn on notifications");

  await pressButton(hugoPage, "Message");
  await sendMessage(hugoPage, "Free on Saturday?");

  await openTab(alicePage, "Messages, 1 unread");
  await pressButton(alicePage, /Hugo Lambert.*Free on Saturday.*1 unread/);
  await sendMessage(alicePage, "Yes, at ten");
  await expect(getText(hugoPage, "Yes, at ten")).toBeVisible();
  await expect
    .poll(() => listPushes(api, alicePage))
    .toContainEqual(expect.objectContaining({ body: "Hugo Lambert wrote to you." }));
  expect(await hugoPage.content()).not.toContain(alice.email);
  expect(await alicePage.content()).not.toContain(hugo.email);

  await pressButton(alicePage, "Back");
  await expect(alicePage.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
});

test("acceptance 12: with push denied, the profile has a banner and messages appear on open", async ({
  api,
  openPhone,
}) => {
  const { homeCoach: hugo, awayCoach: alice } = await createOpponents(api);
  const hugoPage = await openPhone({ coach: hugo, path: `/conversations/${alice.id}` });
  const alicePage = await openPhone({
    coach: alice,
    path: `/conversations/${hugo.id}`,
    pushPermission: "undetermined",
  });
  await sendMessage(alicePage, "Free on Saturday?");
  await Promise.all([
    alicePage.waitForEvent("dialog").then((dialog) => dialog.dismiss()),
    pressButton(alicePage, "Notify me"),
  ]);
  await pressButton(alicePage, "Back");
  await openTab(alicePage, "Profile");
  await expect(getText(alicePage, /Notifications are off/)).toBeVisible();

  await alicePage.goto("about:blank");
  await sendMessage(hugoPage, "Yes, at ten");
  await hugoPage.getByRole("img", { name: "Sent" }).waitFor();
  await alicePage.goto("/messages");

  await expect(getButton(alicePage, /Hugo Lambert.*Yes, at ten.*1 unread/)).toBeVisible();
});
