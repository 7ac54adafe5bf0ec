import { getButton, getField, getText, pressButton, selectOption } from "../support/actions";
import { setServerClockOffset } from "../support/api";
import { scheduleMatch, sendChallenge } from "../support/matches";
import { defineScene } from "./capture";
import {
  createSceneCoach,
  createSceneOpponents,
  createSceneTeam,
  getMorningSlot,
  LONG_CLUB,
} from "./sceneData";

defineScene(
  "challenge form",
  async ({
    api,
    strings: { challenges, common, teams },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const opponent = await signInSeededCoach("sophie");
    const page = await openPhone({
      coach: await signInSeededCoach("karim"),
      path: `/challenges/new?coachId=${opponent.id}`,
    });
    await getButton(page, challenges.form.submit).waitFor();
    await captureScreen(page, "challenge-form");

    await selectOption(page, challenges.form.venues.other_address);
    await getField(page, challenges.form.address).fill("Stade Jean Bouin, Issy");
    await pressButton(page, challenges.form.submit);
    await captureScreen(page, "challenge-form-address");

    const newCoach = await createSceneCoach(api);
    await page.goto(`/challenges/new?coachId=${newCoach.id}`);
    await getButton(page, common.message).waitFor();
    await captureScreen(page, "challenge-form-no-opponent-team");

    await createSceneTeam(newCoach, { sport: "street" });
    await page.reload();
    await getButton(page, teams.add.title).waitFor();
    await captureScreen(page, "challenge-form-no-own-team");
  },
);

defineScene(
  "pending challenges",
  async ({ strings: { challenges, common }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await pressButton(page, /^US Bondy (défie|challenges)/);
    await getText(page, challenges.status.pending).waitFor();
    await captureScreen(page, "challenge-received");

    await pressButton(page, common.decline);
    await captureScreen(page, "challenge-decline");

    await page.goto("/profile");
    await pressButton(page, /(défient|challenge) Sporting Bagnolet/);
    await pressButton(page, challenges.withdraw.action);
    await captureScreen(page, "challenge-withdraw");

    await pressButton(page, common.cancel);
    await page.context().setOffline(true);
    await captureScreen(page, "challenge-sent-offline");
  },
);

defineScene(
  "closed challenges",
  async ({ api, strings: { challenges, common }, openPhone, captureScreen }) => {
    const opponents = await createSceneOpponents(api);
    const { homeCoach, awayCoach } = opponents;
    const homeTeam = await createSceneTeam(homeCoach, {
      club: LONG_CLUB,
      name: "U14",
      category: "U14",
    });
    const challenge = await sendChallenge({ ...opponents, homeTeam });
    const page = await openPhone({ coach: awayCoach, path: "/profile" });
    await getButton(page, common.accept).waitFor();
    await captureScreen(page, "challenge-sections-warning");

    await setServerClockOffset(api, 60);
    await page.goto(`/challenges/${challenge.id}`);
    await getText(page, challenges.detail.outcome.expired).waitFor();
    await captureScreen(page, "challenge-expired");

    for (const [coach, action, status] of [
      [homeCoach, "withdraw", "cancelled"],
      [awayCoach, "decline", "declined"],
      [awayCoach, "accept", "accepted"],
    ] as const) {
      const { id } = await sendChallenge(opponents, getMorningSlot(7));
      await coach.request("POST", `/challenges/${id}/${action}`);
      await page.goto(`/challenges/${id}`);
      await getText(page, challenges.detail.outcome[status]).waitFor();
      await captureScreen(page, `challenge-${status}`);
    }
  },
);

defineScene(
  "another date",
  async ({ api, strings: { challenges, common }, openPhone, captureScreen }) => {
    const opponents = await createSceneOpponents(api);
    const match = await scheduleMatch(opponents, getMorningSlot(7));
    const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${match.id}` });
    await pressButton(page, common.moreActions);
    await pressButton(page, challenges.reschedule.title);
    await getField(page, common.date).fill(getMorningSlot(14).date);
    await captureScreen(page, "reschedule-form");

    await pressButton(page, challenges.reschedule.submit);
    const receiverPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
    await pressButton(receiverPage, /propose/);
    await getText(receiverPage, challenges.reschedule.notice).waitFor();
    await captureScreen(receiverPage, "reschedule-received");

    await pressButton(receiverPage, common.accept);
    await getText(receiverPage, challenges.reschedule.accepted).waitFor();
    await captureScreen(receiverPage, "reschedule-accepted");
  },
);
