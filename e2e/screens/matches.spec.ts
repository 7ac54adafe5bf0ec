import { getText, pressButton, selectOption } from "../support/actions";
import { createTeam, getParisSlot, PASSWORD } from "../support/api";
import {
  createConfirmedMatch,
  createOpponents,
  findMatch,
  scheduleMatch,
} from "../support/matches";
import { defineScene } from "./capture";

defineScene(
  "match lists",
  async ({ api, strings: { matches, profile }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await getText(page, matches.upcoming.next).evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, "upcoming-matches");

    await getText(page, matches.upcoming.latestResults).evaluate((heading) =>
      heading.scrollIntoView(),
    );
    await captureScreen(page, "upcoming-latest-results");

    await pressButton(page, matches.upcoming.seeAll);
    await captureScreen(page, "history");

    const livePage = await openPhone({ coach: await signInSeededCoach("awa"), path: "/profile" });
    await getText(livePage, matches.upcoming.kickoffPassed).scrollIntoViewIfNeeded();
    await captureScreen(livePage, "upcoming-in-progress");

    const { homeCoach } = await createOpponents(api);
    const emptyPage = await openPhone({ coach: homeCoach, path: "/profile" });
    await getText(emptyPage, matches.upcoming.emptyTitle).waitFor();
    await captureScreen(emptyPage, "upcoming-empty");

    await selectOption(emptyPage, profile.views.history);
    await captureScreen(emptyPage, "history-empty");
  },
);

defineScene(
  "match detail",
  async ({ strings: { common, matches }, openPhone, signInSeededCoach, captureScreen }) => {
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
  },
);

defineScene("match edge cases", async ({ api, strings: { matches }, openPhone, captureScreen }) => {
  const opponents = await createOpponents(api);
  opponents.homeTeam = await createTeam(opponents.homeCoach, {
    club: "Entente Sportive Saint-Rémy-en-Bouzemont-Saint-Genest",
  });
  const playedMatch = await createConfirmedMatch(api, opponents, { homeScore: 12, awayScore: 10 });
  const nextMatch = await scheduleMatch(opponents, getParisSlot({ days: 2 }));
  const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${nextMatch.id}` });
  await getText(page, matches.lastMeeting).waitFor();
  await captureScreen(page, "match-before-start");

  await page.context().setOffline(true);
  await captureScreen(page, "match-offline");
  await page.context().setOffline(false);

  await api.request("POST", "/dev/clock", { offsetSeconds: 3 * 24 * 3600 });
  await page.reload();
  await getText(page, matches.enterScore).waitFor();
  await captureScreen(page, "match-after-kickoff");

  await opponents.awayCoach.request("DELETE", "/me", { password: PASSWORD });
  await page.goto(`/matches/${playedMatch.id}`);
  await getText(page, matches.deletedTeam).waitFor();
  await captureScreen(page, "match-deleted-team");
});
