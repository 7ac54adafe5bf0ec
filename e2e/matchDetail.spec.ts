import { getButton, getField, getText, pressAndAcceptDialog, pressButton } from "./support/actions";
import { getParisSlot, MONTREUIL, setServerClockOffset } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createOpponents, scheduleMatch } from "./support/matches";

test("the slot of a cancelled match is posted as an announcement", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const { id, date, time } = await scheduleMatch(opponents, getParisSlot({ days: 3 }));
  const homePage = await openPhone({ coach: opponents.homeCoach, path: "/profile" });
  const awayPage = await openPhone({ coach: opponents.awayCoach, path: `/matches/${id}` });

  await pressButton(awayPage, "More actions");
  await pressButton(awayPage, "Cancel the match");
  await getField(awayPage, "Reason (optional)").fill("Half of the team is ill");
  await pressButton(awayPage, "Cancel the match");
  await pressButton(homePage, /Cancelled/);
  await expect(getText(homePage, "Half of the team is ill")).toBeVisible();
  await pressButton(homePage, "Post an announcement");
  await pressButton(homePage, "Post announcement");

  await expect
    .poll(() => opponents.homeCoach.request("GET", "/me/announcements"))
    .toMatchObject({ items: [{ date, time, place: MONTREUIL.place }] });
});

test("a match is passed to the calendar, maps and messaging apps", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const match = await scheduleMatch(opponents, getParisSlot({ days: 3 }));
  const page = await openPhone({ coach: opponents.awayCoach, path: `/matches/${match.id}` });
  const title = `Friendly match: ${match.homeTeam.club} U13 A – ${match.awayTeam.club} U13 A`;
  const expectedTextsByButton = {
    Calendar: [title, new Date(match.kickoff).toISOString(), MONTREUIL.place],
    Directions: [MONTREUIL.place],
    "Send the details to the team": [title, `kickoff at ${match.time}`, MONTREUIL.place],
  };

  for (const [buttonName, expectedTexts] of Object.entries(expectedTextsByButton)) {
    const dialogText = await pressAndAcceptDialog(page, buttonName);

    for (const expectedText of expectedTexts) expect(dialogText).toContain(expectedText);
  }
});

test("the reminder of the day before opens the match", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await scheduleMatch(opponents, getParisSlot({ days: 2 }));
  const page = await openPhone({ coach: opponents.homeCoach, path: "/notifications" });

  await setServerClockOffset(api, 26 * 60);
  await pressButton(page, /Your match is coming up/);

  await expect(getButton(page, "Start the match")).toBeDisabled();
  await expect(getText(page, opponents.awayTeam.club)).toBeVisible();
});
