import type { PageMatchSummary } from "@amical/api-client";

import {
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "../support/actions";
import { defineScene, scrollToHeading } from "./capture";
import { createSceneCoach, createSceneTeam, LONG_CLUB } from "./sceneData";

defineScene(
  "add a team",
  async ({ api, strings: { common, profile, teams }, openPhone, captureScreen }) => {
    const page = await openPhone({ coach: await createSceneCoach(api), path: "/profile" });
    await selectOption(page, profile.views.teams);
    await getText(page, teams.empty.title).waitFor();
    await captureScreen(page, "teams-empty");

    await page.goto("/teams/new?next=announcement");
    await getField(page, teams.fields.club).waitFor();
    await captureScreen(page, "add-team");

    await getField(page, teams.fields.club).fill("ES Montreuil");
    await selectOption(page, teams.kitColors.blue);
    await getField(page, teams.fields.groundAddress).fill("Stade des Guilands, montreu");
    await pressButton(page, common.save);
    await getButton(page, /93100/).scrollIntoViewIfNeeded();
    await captureScreen(page, "add-team-errors");

    await pressButton(page, teams.squad.title);
    await getField(page, teams.squad.label).fill("Effectif U13\n9. Noah\nAdam #9\nMaël\nInès (7)");
    await captureScreen(page, "paste-squad");

    await pressButton(page, teams.squad.add_other.replace("{{count}}", "2"));
    await waitForSheetToClose(page);
    await getField(page, teams.players.number.replace("{{position}}", "2")).fill("9");
    await scrollToHeading(page, teams.fields.players);
    await captureScreen(page, "team-players");
  },
);

defineScene(
  "own teams",
  async ({
    strings: { matches, profile, statistics, teams },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await selectOption(page, profile.views.teams);
    await captureScreen(page, "teams");

    await pressButton(page, /ES Montreuil · U13 A/);
    await getText(page, matches.recentForm).waitFor();
    await captureScreen(page, "team-season");
    await scrollToHeading(page, statistics.playingTime.title);
    await captureScreen(page, "team-playing-time");

    await pressButton(page, statistics.season.previous);
    await pressButton(page, statistics.season.previous);
    await getText(page, statistics.season.empty.title).waitFor();
    await page.context().setOffline(true);
    await captureScreen(page, "team-empty-season-offline");
    await page.context().setOffline(false);

    await pressButton(page, teams.edit.title);
    await captureScreen(page, "edit-team");
    await scrollToHeading(page, teams.preferences.title);
    await captureScreen(page, "edit-team-preferences");

    await pressButton(page, teams.archive.action);
    await captureScreen(page, "archive-team");
  },
);

defineScene(
  "playing time",
  async ({ strings: { statistics }, openPhone, signInSeededCoach, captureScreen }) => {
    const coach = await signInSeededCoach("karim");
    const { items } = await coach.request<PageMatchSummary>("GET", "/matches?view=history");
    const page = await openPhone({ coach, path: `/matches/${items[0]?.id}/playing-time` });
    await getText(page, statistics.lineup.title).waitFor();
    await captureScreen(page, "playing-time");
  },
);

defineScene(
  "team with a long name and no players",
  async ({ api, strings: { statistics }, openPhone, captureScreen }) => {
    const coach = await createSceneCoach(api);
    const team = await createSceneTeam(coach, { club: LONG_CLUB, players: [] });
    const page = await openPhone({ coach, path: `/teams/${team.id}` });
    await getText(page, statistics.noPlayers.title).waitFor();
    await captureScreen(page, "team-without-players");
  },
);
