import type { PageAnnouncementCard } from "@amical/api-client";

import {
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "../support/actions";
import { postAnnouncement, showInterest } from "../support/announcements";
import { type Coach } from "../support/api";
import { defineScene, scrollToHeading } from "./capture";
import {
  AWAY_CLUB,
  createSceneCoach,
  createSceneTeam,
  getMorningSlot,
  LONG_CLUB,
} from "./sceneData";

const FEED_URL = /\/announcements\?/;

async function getAnnouncementPath(coach: Coach, club: string) {
  const { items } = await coach.request<PageAnnouncementCard>("GET", "/announcements?limit=50");
  return `/announcements/${items.find(({ team }) => team.club.includes(club))?.id}`;
}

defineScene(
  "match mode",
  async ({ strings: { announcements, common }, openPhone, signInSeededCoach, captureScreen }) => {
    const { feed, filters } = announcements;
    const page = await openPhone({ coach: await signInSeededCoach("karim") });
    await getText(page, "US Bondy").first().waitFor();
    await captureScreen(page, "feed");

    await getText(page, LONG_CLUB).evaluate((club) => club.scrollIntoView({ block: "center" }));
    await captureScreen(page, "feed-long-name");

    await page.reload();
    await pressButton(page, filters.forMyTeam);
    await captureScreen(page, "feed-team-sheet");
    await selectOption(page, /U13 A/);
    await waitForSheetToClose(page);
    await pressButton(page, feed.sort.recent);
    await captureScreen(page, "feed-filtered");

    await page.context().setOffline(true);
    await getText(page, feed.postNeedsConnection).waitFor();
    await captureScreen(page, "feed-offline");
    await page.context().setOffline(false);

    await page.route(FEED_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
    await pressButton(page, new RegExp(filters.radiusTitle));
    await captureScreen(page, "feed-radius-sheet");
    await selectOption(page, /^10\skm/);
    await getText(page, announcements.empty.title).waitFor();
    await captureScreen(page, "feed-empty");

    await page.route(FEED_URL, (route) => route.abort());
    await pressButton(page, feed.sort.soonest);
    await getText(page, common.loadFailed).waitFor();
    await captureScreen(page, "feed-error");

    await page.route(FEED_URL, () => undefined);
    await pressButton(page, common.retry);
    await captureScreen(page, "feed-loading");
  },
);

defineScene(
  "announcement form",
  async ({
    api,
    strings: { announcements, common, errors },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const { form } = announcements;
    const path = "/announcements/new";
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path });
    const sameDayButton = getButton(page, /^\d.*U13/);
    await sameDayButton.waitFor();
    await captureScreen(page, "announcement-form");

    await sameDayButton.click();
    await captureScreen(page, "announcement-form-same-day");

    await page.reload();
    await selectOption(page, form.side.away);
    await getField(page, common.date).fill("2020-01-04");
    await pressButton(page, form.submit);
    await getText(page, errors.kickoff_in_past).waitFor();
    await getField(page, form.place.away).fill("Stade des Guilands, montreu");
    await getText(page, /93100/).waitFor();
    await captureScreen(page, "announcement-form-error");

    const newCoachPage = await openPhone({ coach: await createSceneCoach(api), path });
    await getText(newCoachPage, form.noTeamTitle).waitFor();
    await captureScreen(newCoachPage, "announcement-form-no-team");
  },
);

defineScene(
  "open announcements",
  async ({
    api,
    strings: { announcements, common, teams },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const coach = await signInSeededCoach("karim");
    const page = await openPhone({ coach, path: await getAnnouncementPath(coach, "ES Montreuil") });
    await getText(page, announcements.suggestions.title).waitFor();
    await captureScreen(page, "announcement-own");

    await pressButton(page, common.moreActions);
    await pressButton(page, announcements.withdrawal.action);
    await getText(page, announcements.withdrawal.title).waitFor();
    await captureScreen(page, "announcement-withdrawal");

    await pressButton(page, common.cancel);
    await waitForSheetToClose(page);
    await scrollToHeading(page, announcements.suggestions.title);
    await captureScreen(page, "announcement-suggestions");

    const clubsByState = { other: "FC Vincennes", "long-name": "Saint-Rémy", answered: "Créteil" };
    for (const [state, club] of Object.entries(clubsByState)) {
      await page.goto(await getAnnouncementPath(coach, club));
      await getText(page, announcements.detail.poster).waitFor();
      await captureScreen(page, `announcement-${state}`);
    }

    const newCoach = await createSceneCoach(api);
    const path = await getAnnouncementPath(coach, "US Bondy");
    const newCoachPage = await openPhone({ coach: newCoach, path });
    await getButton(newCoachPage, teams.add.title).waitFor();
    await captureScreen(newCoachPage, "announcement-no-team");

    await createSceneTeam(newCoach, { name: "U12 A", category: "U12" });
    await createSceneTeam(newCoach, { name: "U12 B", category: "U12" });
    await newCoachPage.reload();
    await getButton(newCoachPage, announcements.interest.changeTeam).waitFor();
    await captureScreen(newCoachPage, "announcement-several-teams");
  },
);

defineScene(
  "closed announcements",
  async ({ api, strings: { announcements }, openPhone, captureScreen }) => {
    const poster = await createSceneCoach(api);
    const opponent = await createSceneCoach(api, "Alice", "Moreau");
    // An announcement notifies every coach of its sport, and no test login has a street team.
    const posterTeam = await createSceneTeam(poster, { sport: "street" });
    const opponentTeam = await createSceneTeam(opponent, { sport: "street", club: AWAY_CLUB });
    const matched = await postAnnouncement(poster, posterTeam, getMorningSlot(7));
    const interest = await showInterest(opponent, opponentTeam, matched.id);
    await poster.request("POST", `/interests/${interest.id}/accept`);
    const withdrawn = await postAnnouncement(opponent, opponentTeam, getMorningSlot(14));
    await opponent.request("POST", `/announcements/${withdrawn.id}/withdraw`);

    const page = await openPhone({ coach: poster, path: `/announcements/${matched.id}` });
    await getText(page, announcements.closed.ownMatch).waitFor();
    await captureScreen(page, "announcement-matched");

    await page.goto(`/announcements/${withdrawn.id}`);
    await getText(page, announcements.closed.cancelled).waitFor();
    await captureScreen(page, "announcement-withdrawn");

    await page.goto(`/announcements/${crypto.randomUUID()}`);
    await getText(page, announcements.detail.notFound).waitFor();
    await captureScreen(page, "announcement-not-found");
  },
);
