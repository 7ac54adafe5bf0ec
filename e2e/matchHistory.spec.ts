import { SEED_PASSWORD } from "../dev/testLogins";
import {
  getButton,
  getText,
  pressAndAcceptDialog,
  pressButton,
  selectOption,
} from "./support/actions";
import { createTeam, getParisSlot, signIn } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createConfirmedMatch, createOpponents, findMatch, scheduleMatch } from "./support/matches";

test("the history is filtered by team", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const homeTeam = await createTeam(opponents.homeCoach, { name: "U13 B" });
  await createConfirmedMatch(api, opponents, { homeScore: 3, awayScore: 1 });
  await createConfirmedMatch(api, { ...opponents, homeTeam }, { homeScore: 0, awayScore: 2 });
  const page = await openPhone({ coach: opponents.homeCoach, path: "/profile" });
  await pressButton(page, "See all");

  await selectOption(page, /U13 B/);

  await expect(getText(page, "0 – 2")).toBeVisible();
  await expect(getText(page, "3 – 1")).toBeHidden();
});

test("a confirmed result becomes the last meeting", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await createConfirmedMatch(api, opponents, { homeScore: 3, awayScore: 1 });
  const match = await scheduleMatch(opponents, getParisSlot({ days: 7 }));

  const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${match.id}` });

  await expect(getText(page, "Last meeting")).toBeVisible();
  await expect(getButton(page, /3\s–\s1 Won/)).toBeVisible();
});

test("a confirmed result shows in the opponent's recent form", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  await createConfirmedMatch(api, opponents, { homeScore: 3, awayScore: 1 });

  const page = await openPhone({
    coach: opponents.homeCoach,
    path: `/coaches/${opponents.awayCoach.id}`,
  });

  await expect(page.getByRole("img", { name: "Lost" })).toBeVisible();
});

test("the shared image of a result names no player", async ({ api, openPhone }) => {
  const coach = await signIn(api, "karim@example.org", SEED_PASSWORD);
  const match = await findMatch(coach, "history", ({ outcome }) => outcome === "won");
  const scorerNames = match.goals.flatMap((goal) => goal.playerName ?? []);
  const page = await openPhone({ coach, path: `/matches/${match.id}` });
  await pressButton(page, "Share the result");

  const imageText = await pressAndAcceptDialog(page, "Share the image");

  expect(imageText).toContain(`${match.homeScore}\u00a0–\u00a0${match.awayScore}`);
  expect(scorerNames).not.toEqual([]);
  expect(scorerNames.filter((name) => imageText.includes(name))).toEqual([]);
});
