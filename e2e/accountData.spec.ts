import { getButton, getField, getText, pressButton, selectOption } from "./support/actions";
import { createCoach, createTeam, PASSWORD, waitForMail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createConfirmedMatch, createOpponents } from "./support/matches";

test("an export is mailed to the coach", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  const team = await createTeam(coach);
  const page = await openPhone({ coach, path: "/settings" });

  await pressButton(page, "Export my data");
  await pressButton(page, "Send the file");

  const mail = await waitForMail(api, coach.email, "Your Amical data");
  expect(mail.attachments?.[0]?.content).toContain(team.club);
});

test("the opponent of a deleted account keeps the result", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await createConfirmedMatch(api, opponents, { homeScore: 2, awayScore: 0 });
  const page = await openPhone({ coach: opponents.homeCoach, path: "/settings" });

  await pressButton(page, "Delete account");
  await getField(page, "Password").fill(PASSWORD);
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete for good");
  await getText(page, "Your account is deleted").waitFor();
  await getButton(page, "Sign up").waitFor();

  const opponentPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
  await selectOption(opponentPage, "History");
  await expect(getText(opponentPage, "Deleted team")).toBeVisible();
});

test("a deletion from the web page signs the phone out", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  const appPage = await openPhone({ coach, path: "/profile" });
  const webPage = await openPhone({ path: `${api.url}/delete-account?language=en` });

  await getField(webPage, "E-mail").fill(coach.email);
  await getField(webPage, "Password").fill(PASSWORD);
  await pressButton(webPage, "Delete for good");
  await getText(webPage, "Your account is deleted").waitFor();

  await expect(getButton(appPage, "Sign up")).toBeVisible();
});
