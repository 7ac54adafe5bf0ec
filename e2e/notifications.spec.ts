import { getButton, pressButton, selectOption } from "./support/actions";
import { postAnnouncement } from "./support/announcements";
import { createCoach, createTeam } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createOpponents, scheduleMatch } from "./support/matches";
import { allowPush, listPushes } from "./support/messages";

test("tapping a push opens its screen", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const page = await openPhone({
    coach: opponents.homeCoach,
    path: "/profile",
    pushPermission: "undetermined",
  });
  await allowPush(page, "Turn on notifications");
  const match = await scheduleMatch(opponents);
  const findPush = async () =>
    (await listPushes(api, page)).find(({ data }) => data.kind === "match_scheduled");
  await expect.poll(findPush).toBeDefined();

  await page.evaluate(
    (push) => dispatchEvent(new CustomEvent("preview.pushTap", { detail: push?.data })),
    await findPush(),
  );

  await expect(page).toHaveURL(`/matches/${match.id}`);
});

test("the bell leads to a notification, which opens its screen and becomes read", async ({
  api,
  openPhone,
}) => {
  const opponents = await createOpponents(api);
  const page = await openPhone({ coach: opponents.homeCoach });
  const match = await scheduleMatch(opponents);

  await pressButton(page, /Notifications, \d+ unread/);
  await pressButton(page, /^Match.*Unread$/);

  await expect(page).toHaveURL(`/matches/${match.id}`);
  await pressButton(page, "Back");
  await expect(getButton(page, /^Match.*just now$/)).toBeVisible();
});

test("the grouped notification opens Match mode with the new announcement", async ({
  api,
  openPhone,
}) => {
  const [poster, reader] = await Promise.all([
    createCoach(api),
    createCoach(api, { region: "bretagne" }),
  ]);
  const [team] = await Promise.all([createTeam(poster), createTeam(reader)]);
  const page = await openPhone({ coach: reader });
  await selectOption(page, "Coach mode");
  await pressButton(page, /^Notifications/);
  await postAnnouncement(poster, team);

  await pressButton(page, /New announcements/);

  await expect(getButton(page, new RegExp(team.club))).toBeVisible();
  await expect(page).toHaveURL("/");
});
