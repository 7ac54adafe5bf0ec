import { getButton, getText, pressButton, waitForSheetToClose } from "../support/actions";
import { setServerClockOffset } from "../support/api";
import { addGoal, endMatch } from "../support/liveMatch";
import { scheduleMatch } from "../support/matches";
import { defineScene } from "./capture";
import { AWAY_CLUB, createSceneOpponents, HOME_CLUB, LONG_CLUB } from "./sceneData";

/** Matches the start of `template`, up to its first placeholder. */
function buildPrefixPattern(template: string) {
  return new RegExp(`^${template.replace(/\{\{.*/, "").replace(/\s/g, "\\s")}`);
}

defineScene("live match and dispute", async ({ api, strings, openPhone, captureScreen }) => {
  const { live, matches, result } = strings;
  const opponents = await createSceneOpponents(api);
  const match = await scheduleMatch(opponents);
  const page = await openPhone({ coach: opponents.homeCoach, path: `/matches/${match.id}` });
  const awayPage = await openPhone({ coach: opponents.awayCoach });
  await pressButton(page, matches.start.action);
  await getText(page, live.timeline.emptyTitle).waitFor();
  await captureScreen(page, "live-empty");

  await addGoal(page, HOME_CLUB, "Noah", strings);
  await captureScreen(awayPage, "live-bar");
  await awayPage.getByRole("timer").click();
  await addGoal(awayPage, HOME_CLUB, live.scorer.unknown, strings);
  await captureScreen(page, "live-same-goal");

  await getButton(page, live.deletion.duplicate).first().click();
  await getButton(page, live.deletion.duplicate).first().waitFor({ state: "detached" });
  await setServerClockOffset(api, 37);
  await page.reload();
  await getText(page, "38′").waitFor();
  await addGoal(page, AWAY_CLUB, "10", strings);
  await pressButton(page, `${live.addGoal} · ${HOME_CLUB}`);
  await captureScreen(page, "live-scorer-sheet");
  await pressButton(page, /Inès/);
  await waitForSheetToClose(page);
  await captureScreen(page, "live");

  await pressButton(page, live.timeline.undo);
  await captureScreen(page, "live-delete-goal");
  await pressButton(page, live.deletion.cancel);
  await pressButton(page, live.end.action);
  await captureScreen(page, "live-end");
  await pressButton(page, live.end.cancel);

  await page.context().setOffline(true);
  await addGoal(page, HOME_CLUB, "Tiago", strings);
  await captureScreen(page, "live-offline");

  await endMatch(awayPage, strings);
  await getText(awayPage, result.unreported.title).waitFor();
  await captureScreen(awayPage, "result-submit");
  await pressButton(awayPage, buildPrefixPattern(result.submit));
  await getText(awayPage, result.sent.title).waitFor();
  await captureScreen(awayPage, "result-waiting");

  await page.context().setOffline(false);
  await getText(page, live.rejection.title_one).waitFor();
  await captureScreen(page, "live-rejected-goal");
  await pressButton(page, live.rejection.reviewResult);
  await captureScreen(page, "result-request");

  await pressButton(page, result.dispute);
  await pressButton(page, result.stepper.increment.replace("{{team}}", HOME_CLUB));
  await captureScreen(page, "result-dispute-sheet");
  await pressButton(page, buildPrefixPattern(result.submit));
  await getText(awayPage, result.disputed.title).waitFor();
  await captureScreen(awayPage, "result-disputed");

  await pressButton(awayPage, buildPrefixPattern(result.confirm));
  await getButton(awayPage, result.confirmed.whoPlayed).waitFor();
  await captureScreen(awayPage, "result-confirmed");
});

defineScene(
  "live match with a long club and the same kit",
  async ({ api, strings, openPhone, captureScreen }) => {
    const { live, matches, result } = strings;
    const opponents = await createSceneOpponents(api, { club: LONG_CLUB, kitColor: "blue" });
    const match = await scheduleMatch(opponents);
    const path = `/matches/${match.id}`;
    await setServerClockOffset(api, 30);
    const page = await openPhone({ coach: opponents.homeCoach, path: `${path}/result` });
    await page.getByRole("heading", { name: result.unstarted.title }).waitFor();
    await captureScreen(page, "result-enter-score");

    await page.goto(path);
    await pressButton(page, matches.start.action);
    await addGoal(page, LONG_CLUB, live.scorer.ownGoal, strings);
    await pressButton(page, live.pause);
    await getButton(page, live.resume).waitFor();
    await captureScreen(page, "live-paused");

    await page.context().setOffline(true);
    await addGoal(page, HOME_CLUB, "Jean-Baptiste", strings);
    await captureScreen(page, "live-paused-offline");
  },
);
