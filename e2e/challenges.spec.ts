import {
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  selectOption,
} from "./support/actions";
import { getParisSlot } from "./support/api";
import { expect, test } from "./support/fixtures";
import {
  createConfirmedMatch,
  createOpponents,
  scheduleMatch,
  sendChallenge,
} from "./support/matches";

test("acceptance 8: an accepted challenge schedules a match", async ({ api, openPhone }) => {
  const { homeCoach, awayCoach, homeTeam, awayTeam } = await createOpponents(api);
  const senderPage = await openPhone({ coach: homeCoach, path: `/coaches/${awayCoach.id}` });
  const receiverPage = await openPhone({ coach: awayCoach, path: "/profile" });

  await pressButton(senderPage, "Challenge");
  await getField(senderPage, "Time").fill("16:45");
  await selectOption(senderPage, "Elsewhere");
  await getField(senderPage, "Address").fill("Stade Jean Bouin, 92130 Issy les Moulineaux");
  await pressButton(senderPage, /Issy-les-Moulineaux/);
  await pressButton(senderPage, "Send the challenge");
  await expect(getText(senderPage, "Invitation sent")).toBeVisible();
  await expect(getButton(senderPage, "Challenge")).toBeVisible();
  await pressButton(receiverPage, "Accept");
  await getText(receiverPage, "Next match").waitFor();
  await pressButton(senderPage, "Back");
  await openTab(senderPage, "Profile");

  const matchCardName = new RegExp(`${homeTeam.club}.*16:45.*${awayTeam.club}.*Stade Jean Bouin`);
  await expect(getButton(receiverPage, matchCardName)).toBeVisible();
  await expect(getButton(senderPage, matchCardName)).toBeVisible();
});

test("the sender sees that a challenge is declined", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const { id } = await sendChallenge(opponents);
  const senderPage = await openPhone({ coach: opponents.homeCoach, path: `/challenges/${id}` });
  const receiverPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });

  await pressButton(receiverPage, "Decline");
  await pressButton(receiverPage, "Decline the invitation");

  await expect(getText(senderPage, "This invitation was declined.")).toBeVisible();
});

test("a withdrawn challenge leaves the receiver's profile", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await sendChallenge(opponents);
  const senderPage = await openPhone({ coach: opponents.homeCoach, path: "/profile" });
  const receiverPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
  await getText(receiverPage, "Challenge received").waitFor();

  await pressButton(senderPage, /Your U13 A challenge/);
  await pressButton(senderPage, "Withdraw the invitation");
  await pressButton(senderPage, "Withdraw");

  await expect(getText(receiverPage, "Challenge received")).toBeHidden();
});

test("an accepted proposal of another date moves the match", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const { id } = await scheduleMatch(opponents, { ...getParisSlot({ days: 3 }), time: "10:00" });
  const senderPage = await openPhone({ coach: opponents.awayCoach, path: `/matches/${id}` });
  const receiverPage = await openPhone({ coach: opponents.homeCoach, path: "/profile" });

  await pressButton(senderPage, "More actions");
  await pressButton(senderPage, "Propose another date");
  await getField(senderPage, "Date").fill(getParisSlot({ days: 10 }).date);
  await getField(senderPage, "Time").fill("16:45");
  await pressButton(senderPage, "Send the proposal");
  await pressButton(receiverPage, "Accept");

  const matchCardName = new RegExp(`${opponents.homeTeam.club}.*16:45.*${opponents.awayTeam.club}`);
  await expect(getButton(receiverPage, matchCardName)).toBeVisible();
});

test("Rematch challenges the opponent of a played match", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await createConfirmedMatch(api, opponents, { homeScore: 2, awayScore: 0 });
  const senderPage = await openPhone({ coach: opponents.homeCoach, path: "/profile" });
  const receiverPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
  await selectOption(senderPage, "History");
  await pressButton(senderPage, new RegExp(opponents.awayTeam.club));

  await pressButton(senderPage, "Rematch");
  await pressButton(senderPage, "Send the challenge");

  await expect(getText(receiverPage, `${opponents.homeTeam.club} challenges your`)).toBeVisible();
});
