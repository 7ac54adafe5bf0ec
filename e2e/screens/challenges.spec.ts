import { getButton, getField, getText, pressButton, selectOption } from "../support/actions";
import { createCoach, createTeam, getParisSlot } from "../support/api";
import { createOpponents, scheduleMatch, sendChallenge } from "../support/matches";
import { defineScene } from "./capture";

const LONG_CLUB_NAME = "Entente Sportive Saint-Rémy-en-Bouzemont-Saint-Genest";

defineScene(
  "challenge form",
  async ({ api, strings: { challenges, common }, openPhone, signInSeededCoach, captureScreen }) => {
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

    const newCoach = await createCoach(api);
    await page.goto(`/challenges/new?coachId=${newCoach.id}`);
    await getButton(page, common.message).waitFor();
    await captureScreen(page, "challenge-form-no-opponent-team");

    await createTeam(newCoach, { sport: "street" });
    await page.reload();
    await getButton(page, challenges.noOwnTeam.action).waitFor();
    await captureScreen(page, "challenge-form-no-own-team");
  },
);

defineScene(
  "pending challenges",
  async ({ strings: { challenges, common }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await getButton(page, common.accept).waitFor();
    await captureScreen(page, "challenge-sections");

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
    const opponents = await createOpponents(api);
    const { homeCoach, awayCoach } = opponents;
    const homeTeam = await createTeam(homeCoach, { club: LONG_CLUB_NAME, category: "U14" });
    const challenge = await sendChallenge({ ...opponents, homeTeam });
    const page = await openPhone({ coach: awayCoach, path: "/profile" });
    await getButton(page, common.accept).waitFor();
    await captureScreen(page, "challenge-sections-warning");

    await api.request("POST", "/dev/clock", { offsetSeconds: 3600 });
    await page.goto(`/challenges/${challenge.id}`);
    await getText(page, challenges.detail.outcome.expired).waitFor();
    await captureScreen(page, "challenge-expired");

    for (const [coach, action, status] of [
      [homeCoach, "withdraw", "cancelled"],
      [awayCoach, "decline", "declined"],
      [awayCoach, "accept", "accepted"],
    ] as const) {
      const { id } = await sendChallenge(opponents, getParisSlot({ days: 3 }));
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
    const opponents = await createOpponents(api);
    const match = await scheduleMatch(opponents, { ...getParisSlot({ days: 7 }), time: "10:30" });
    const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${match.id}` });
    await pressButton(page, common.moreActions);
    await pressButton(page, challenges.reschedule.title);
    await getField(page, common.date).fill(getParisSlot({ days: 14 }).date);
    await captureScreen(page, "reschedule-form");

    await pressButton(page, challenges.reschedule.submit);
    const receiverPage = await openPhone({ coach: opponents.awayCoach, path: "/profile" });
    await pressButton(receiverPage, /propose/);
    await getText(receiverPage, challenges.reschedule.notice).waitFor();
    await captureScreen(receiverPage, "reschedule-received");
  },
);
