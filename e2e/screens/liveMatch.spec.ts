import { getButton, getText, pressButton, waitForSheetToClose } from "../support/actions";
import { type Api, createCoach, createTeam } from "../support/api";
import { addGoal, endMatch, setServerClockOffset } from "../support/liveMatch";
import { scheduleMatch } from "../support/matches";
import { defineScene } from "./capture";

const HOME_CLUB = "ES Vitry";
const AWAY_CLUB = "FC Saint-Dizier";
const LONG_CLUB = "Entente Sportive Saint-Rémy-en-Bouzemont-Saint-Genest";
const GROUND = { place: "Stade municipal, Vitry-le-François", lat: 48.7247, lng: 4.5844 };
const PLAYERS = "Lucas Adam Maël Sacha Lina Ethan Inès Rayan Noah Jade Tiago Jean-Baptiste"
  .split(" ")
  .map((name, index) => ({ name, number: index + 1 }));

/** A scene must not change seeded matches, so it plays one between coaches of another region. */
async function arrangeMatch(api: Api, awayClub: string, awayKitColor: "red" | "blue") {
  const region = "grand_est";
  const homeCoach = await createCoach(api, { firstName: "Hugo", lastName: "Lambert", region });
  const awayCoach = await createCoach(api, { firstName: "Alice", lastName: "Moreau", region });
  const team = { region, players: PLAYERS, club: HOME_CLUB, kitColor: "blue" } as const;
  const homeTeam = await createTeam(homeCoach, team, GROUND);
  const awayTeam = await createTeam(
    awayCoach,
    { ...team, club: awayClub, name: "U13 B", kitColor: awayKitColor },
    GROUND,
  );
  const { id } = await scheduleMatch({ homeCoach, awayCoach, homeTeam, awayTeam });
  return { homeCoach, awayCoach, path: `/matches/${id}` };
}

/** Matches the start of `template`, up to its first placeholder. */
function buildPrefixPattern(template: string) {
  return new RegExp(`^${template.replace(/\{\{.*/, "").replace(/\s/g, "\\s")}`);
}

defineScene("live match and dispute", async ({ api, strings, openPhone, captureScreen }) => {
  const { live, matches, result } = strings;
  const { homeCoach, awayCoach, path } = await arrangeMatch(api, AWAY_CLUB, "red");
  const page = await openPhone({ coach: homeCoach, path });
  const awayPage = await openPhone({ coach: awayCoach });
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
    const { homeCoach, path } = await arrangeMatch(api, LONG_CLUB, "blue");
    await setServerClockOffset(api, 30);
    const page = await openPhone({ coach: homeCoach, path: `${path}/result` });
    await page.getByRole("heading", { name: result.unstarted.title }).waitFor();
    await captureScreen(page, "result-enter-score");

    await page.goto(path);
    await pressButton(page, matches.start.action);
    await addGoal(page, LONG_CLUB, live.scorer.ownGoal, strings);
    await pressButton(page, live.pause);
    await captureScreen(page, "live-paused");

    await page.context().setOffline(true);
    await addGoal(page, HOME_CLUB, "Jean-Baptiste", strings);
    await captureScreen(page, "live-paused-offline");
  },
);
