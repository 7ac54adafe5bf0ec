import { getButton, getField, getText, pressButton, selectOption } from "./support/actions";
import { postAnnouncement } from "./support/announcements";
import { createUniqueName, waitForMail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createOpponents, sendChallenge } from "./support/matches";

test("a block cancels the challenge that its confirmation lists", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await sendChallenge(opponents);
  const page = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
  await pressButton(page, `Coach of ${opponents.homeTeam.club}`);

  await pressButton(page, "More actions");
  await pressButton(page, "Block Hugo");
  await getText(page, `Challenge with ${opponents.homeTeam.club}`).waitFor();
  await pressButton(page, "Block");

  await expect(page.getByRole("heading", { name: "Alice Moreau" })).toBeVisible();
  await expect(getText(page, "Challenge received")).toBeHidden();
});

test("an unblocked coach can be challenged again", async ({ api, openPhone }) => {
  const { homeCoach, awayCoach } = await createOpponents(api);
  await homeCoach.request("PUT", `/coaches/${awayCoach.id}/block`);
  const page = await openPhone({ coach: homeCoach, path: "/settings" });
  await pressButton(page, "Blocked coaches");

  await pressButton(page, "Unblock Alice Moreau");
  await getText(page, "You have not blocked anyone").waitFor();
  await page.goto(`/coaches/${awayCoach.id}`);

  await expect(getButton(page, "Challenge")).toBeVisible();
});

test("a report is mailed to the operator", async ({ api, openPhone }) => {
  const { homeCoach, awayCoach } = await createOpponents(api);
  const page = await openPhone({ coach: homeCoach, path: `/coaches/${awayCoach.id}` });
  const note = createUniqueName("Not a coach of this club");

  await pressButton(page, "More actions");
  await pressButton(page, "Report this coach");
  await selectOption(page, "Fake profile");
  await getField(page, "Details (optional)").fill(note);
  await pressButton(page, "Send the report");

  const mail = await waitForMail(api, "operator@example.org", "coach, fake_profile");
  expect(mail.text).toContain(note);
});

test("a block from an announcement removes it from Match mode", async ({ api, openPhone }) => {
  const { homeCoach, homeTeam, awayCoach } = await createOpponents(api);
  await postAnnouncement(homeCoach, homeTeam);
  const page = await openPhone({ coach: awayCoach });

  await pressButton(page, new RegExp(homeTeam.club));
  await pressButton(page, "More actions");
  await pressButton(page, "Block Hugo");
  await pressButton(page, "Block");

  await expect(page.getByRole("heading", { name: "Announcements" })).toBeVisible();
  await expect(getText(page, homeTeam.club)).toBeHidden();
});
