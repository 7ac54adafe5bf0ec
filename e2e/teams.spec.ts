import type { PageOwnTeam } from "@amical/api-client";
import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "./support/actions";
import { createCoach, createTeam } from "./support/api";
import { expect, test } from "./support/fixtures";
import { submitNewTeam } from "./support/forms";
import { createConfirmedMatch, createOpponents, scheduleMatch } from "./support/matches";

async function openEditTeam(profilePage: Page) {
  await selectOption(profilePage, "Teams");
  await pressButton(profilePage, /U13 A Football/);
  await pressButton(profilePage, "Edit team");
}

test("a team added with a full address gets its commune and region", async ({ api, openPhone }) => {
  const coach = await createCoach(api, { region: "bretagne" });
  const page = await openPhone({ coach, path: "/profile" });
  await selectOption(page, "Teams");
  await pressButton(page, "Add team");

  await submitNewTeam(page, "FC Issy");

  await expect(getButton(page, /FC Issy · U13 A/)).toBeVisible();
  const { items } = await coach.request<PageOwnTeam>("GET", "/me/teams");
  expect(items).toMatchObject([{ groundCommune: "Issy-les-Moulineaux", region: "ile_de_france" }]);
});

test("edited preferences show on the team screen", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  await createTeam(coach);
  const page = await openPhone({ coach, path: "/profile" });
  await openEditTeam(page);

  await page.getByRole("checkbox", { name: "Saturday" }).click();
  await page.getByRole("checkbox", { name: "Wednesday" }).click();
  await pressButton(page, "Save");

  await expect(
    page.getByRole("img", { name: "Preferred days: Wednesday, Saturday" }),
  ).toBeVisible();
});

test("a pasted squad joins the team, except a taken number", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  await createTeam(coach, { players: [{ number: 1, name: "Lucas" }] });
  const page = await openPhone({ coach, path: "/profile" });
  await openEditTeam(page);

  await pressButton(page, "Paste a squad");
  await getField(page, "List of players").fill("Prénom\tN°\nNoah\t9\n\nInès\t7\nAdam\t1");
  await getText(page, "This number is taken").waitFor();
  await pressButton(page, "Add 2 players");
  await waitForSheetToClose(page);
  await pressButton(page, "Save");

  await expect(page.getByRole("img", { name: /0 matches/ })).toHaveText([/Lucas/, /Inès/, /Noah/]);
});

test("archiving a team cancels the match that its confirmation lists", async ({
  api,
  openPhone,
}) => {
  const opponents = await createOpponents(api);
  const match = await scheduleMatch(opponents);
  const page = await openPhone({ coach: opponents.homeCoach, path: "/profile" });
  await openEditTeam(page);
  await getField(page, "Division").fill("D1");

  await pressButton(page, "Archive team");
  await page.getByRole("dialog").getByText(opponents.awayTeam.club).waitFor();
  await pressButton(page, "Archive");

  await expect(getText(page, "No team yet")).toBeVisible();
  expect(await opponents.awayCoach.request("GET", `/matches/${match.id}`)).toMatchObject({
    state: "cancelled",
  });
});

test("ticked players count in the season, fewest matches first", async ({ api, openPhone }) => {
  const opponents = await createOpponents(api);
  const match = await createConfirmedMatch(api, opponents, { homeScore: 2, awayScore: 0 });
  const page = await openPhone({
    coach: opponents.homeCoach,
    path: `/matches/${match.id}/playing-time`,
  });

  await page.getByRole("checkbox", { name: "Inès" }).click();
  await pressButton(page, "Save");
  await getText(page, "Playing time saved").waitFor();
  await page.goto(`/teams/${opponents.homeTeam.id}`);

  await expect(page.getByRole("img", { name: /\d match/ })).toHaveText([
    /Noah.*0 matches/,
    /Inès.*1 match/,
  ]);
});
