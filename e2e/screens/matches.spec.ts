import { getText, pressButton, selectOption } from "../support/actions";
import { getParisSlot, PASSWORD, setServerClockOffset } from "../support/api";
import { createConfirmedMatch, findMatch, scheduleMatch } from "../support/matches";
import { defineScene, scrollToHeading } from "./capture";
import { createSceneOpponents, createSceneTeam, getMorningSlot, LONG_CLUB } from "./sceneData";

defineScene(
  "match lists",
  async ({ api, strings: { matches, profile }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await scrollToHeading(page, matches.upcoming.next);
    await captureScreen(page, "upcoming-matches");

    await scrollToHeading(page, matches.upcoming.latestResults);
    await captureScreen(page, "upcoming-latest-results");

    await pressButton(page, matches.upcoming.seeAll);
    await getText(page, matches.history.allTeams).waitFor();
    await page.getByRole("progressbar").waitFor({ state: "detached" });
    await captureScreen(page, "history");

    const livePage = await openPhone({ coach: await signInSeededCoach("awa"), path: "/profile" });
    await getText(livePage, matches.upcoming.kickoffPassed).waitFor();
    await captureScreen(livePage, "upcoming-in-progress");

    const { homeCoach } = await createSceneOpponents(api);
    const emptyPage = await openPhone({ coach: homeCoach, path: "/profile" });
    await getText(emptyPage, matches.upcoming.emptyTitle).waitFor();
    await captureScreen(emptyPage, "upcoming-empty");

    await selectOption(emptyPage, profile.views.history);
    await getText(emptyPage, matches.history.emptyTitle).waitFor();
    await captureScreen(emptyPage, "history-empty");
  },
);

defineScene(
  "match detail",
  async ({ api, strings: { common, matches }, openPhone, signInSeededCoach, captureScreen }) => {
    const coach = await signInSeededCoach("karim");
    const nextMatch = await findMatch(coach, "upcoming", ({ state }) => state === "scheduled");
    const page = await openPhone({ coach, path: `/matches/${nextMatch.id}` });
    await getText(page, matches.leastUsed.title).waitFor();
    await captureScreen(page, "match-scheduled");

    await pressButton(page, common.moreActions);
    await captureScreen(page, "match-menu");

    await pressButton(page, matches.cancel.action);
    await getText(page, matches.cancel.title).waitFor();
    await captureScreen(page, "match-cancel-sheet");

    const cancelledMatch = await findMatch(coach, "upcoming", ({ state }) => state === "cancelled");
    await page.goto(`/matches/${cancelledMatch.id}`);
    await getText(page, matches.cancelled.repost).waitFor();
    await captureScreen(page, "match-cancelled");

    const wonMatch = await findMatch(coach, "history", ({ outcome }) => outcome === "won");
    await page.goto(`/matches/${wonMatch.id}`);
    await getText(page, matches.rematch).waitFor();
    await captureScreen(page, "match-confirmed");

    await pressButton(page, matches.shareResult.title);
    await captureScreen(page, "match-share-result");

    await page.goto(`/matches/${crypto.randomUUID()}`);
    await getText(page, matches.notFound).waitFor();
    await captureScreen(page, "match-not-found");

    await page.route(`${api.url}/matches/*`, () => undefined);
    await page.reload();
    await page.getByRole("progressbar").waitFor();
    await captureScreen(page, "match-loading");
  },
);

defineScene("match edge cases", async ({ api, strings: { matches }, openPhone, captureScreen }) => {
  const opponents = await createSceneOpponents(api);
  opponents.homeTeam = await createSceneTeam(opponents.homeCoach, { club: LONG_CLUB });
  const playedMatch = await createConfirmedMatch(api, opponents, { homeScore: 12, awayScore: 10 });
  const nextMatch = await scheduleMatch(opponents, getMorningSlot(2));
  const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${nextMatch.id}` });
  await getText(page, matches.lastMeeting).waitFor();
  await captureScreen(page, "match-before-start");

  await page.context().setOffline(true);
  await captureScreen(page, "match-offline");
  await page.context().setOffline(false);

  // A larger offset would let the cron jobs end the seeded live match.
  const unstartedMatch = await scheduleMatch(opponents, getParisSlot({ minutes: 30 }));
  await setServerClockOffset(api, 60);
  await page.goto(`/matches/${unstartedMatch.id}`);
  await getText(page, matches.enterScore).waitFor();
  await captureScreen(page, "match-after-kickoff");

  await opponents.awayCoach.request("DELETE", "/me", { password: PASSWORD });
  await page.goto(`/matches/${playedMatch.id}`);
  await getText(page, matches.deletedTeam).waitFor();
  await captureScreen(page, "match-deleted-team");
});
