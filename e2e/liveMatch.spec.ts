import type { MatchDetail } from "@amical/api-client";
import type { Page } from "@playwright/test";

import { getButton, getText, pressButton, waitForSheetToClose } from "./support/actions";
import { setServerClockOffset } from "./support/api";
import { test as base, expect } from "./support/fixtures";
import { addGoal, endMatch, setVisibility } from "./support/liveMatch";
import { createOpponents, type Opponents, scheduleMatch } from "./support/matches";

type LiveMatch = Opponents & { path: string; homePage: Page; awayPage: Page };

const test = base.extend<{ liveMatch: LiveMatch }>({
  // The home coach starts the match, and the away coach joins it from the bar on the home tabs.
  liveMatch: async ({ api, openPhone }, provide) => {
    const opponents = await createOpponents(api);
    const path = `/matches/${(await scheduleMatch(opponents)).id}`;
    const homePage = await openPhone({ coach: opponents.homeCoach, path });
    const awayPage = await openPhone({ coach: opponents.awayCoach });
    await pressButton(homePage, "Start the match");
    await getClock(awayPage).click();
    await provide({ ...opponents, path, homePage, awayPage });
  },
});

function getClock(page: Page) {
  return page.getByRole("timer");
}

test("acceptance 9: two goals read 2–0 and the minute excludes the pause", async ({
  api,
  liveMatch: { homePage, awayPage, homeTeam, homeCoach, path },
}) => {
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await addGoal(homePage, homeTeam.club, "Unknown scorer");
  await setServerClockOffset(api, 10);
  await pressButton(homePage, "Pause");
  await expect(getClock(awayPage)).toHaveAccessibleName("Minute 11, paused");

  await setVisibility(homePage, "hidden");
  await setServerClockOffset(api, 15);
  await setVisibility(homePage, "visible");
  await pressButton(homePage, "Resume");
  await expect(getClock(homePage)).toHaveAccessibleName("Minute 11");
  await endMatch(homePage);

  await expect(getButton(homePage, "Submit 2 – 0")).toBeVisible();
  await expect(getText(homePage, "#9 · Noah")).toBeVisible();
  await expect(getButton(awayPage, "Submit 2 – 0")).toBeVisible();
  await expect(getText(awayPage, /^#9$/)).toBeVisible();
  expect(await homeCoach.request<MatchDetail>("GET", path)).toMatchObject({ minute: 11 });
});

test("acceptance 10: the opponent confirms 2–0 and the match is in both histories", async ({
  liveMatch: { homePage, awayPage, homeTeam, awayTeam },
}) => {
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await addGoal(homePage, homeTeam.club, "Own goal");
  await endMatch(homePage);
  await pressButton(homePage, "Submit 2 – 0");

  await pressButton(awayPage, "Confirm 2 – 0");

  for (const [page, opponent, score] of [
    [homePage, awayTeam, "2 – 0"],
    [awayPage, homeTeam, "0 – 2"],
  ] as const) {
    await expect(page.getByRole("heading", { name: "Result confirmed" })).toBeVisible();
    await page.goto("/profile");
    await getText(page, /^History$/).click();
    await expect(getButton(page, new RegExp(opponent.club))).toContainText(score);
  }
});

test("acceptance 11: a goal added in airplane mode syncs once back online", async ({
  liveMatch: { homePage, awayPage, homeTeam },
}) => {
  await homePage.context().setOffline(true);
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await expect(getText(homePage, /^Offline/)).toBeVisible();
  await expect(getText(homePage, "Pending")).toBeVisible();
  await expect(getText(awayPage, "No goals yet")).toBeVisible();

  await homePage.context().setOffline(false);

  await expect(getButton(awayPage, /#9/)).toContainText("1 – 0");
  await expect(getText(homePage, "Pending")).toBeHidden();
});

test("offline goals survive a restart and sync in order, once", async ({
  liveMatch: { homePage, homeTeam, awayTeam, homeCoach, path },
}) => {
  await homePage.context().setOffline(true);
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await addGoal(homePage, awayTeam.club, "#10");
  await addGoal(homePage, homeTeam.club, "Own goal");
  await pressButton(homePage, "Undo last goal");
  await pressButton(homePage, "Delete the goal");
  await waitForSheetToClose(homePage);
  await addGoal(homePage, homeTeam.club, "#7 · Inès");

  await homePage.reload();
  await expect(getText(homePage, "Pending")).toHaveCount(3);
  await homePage.context().setOffline(false);

  await expect(getText(homePage, "Pending")).toHaveCount(0);
  const { goals } = await homeCoach.request<MatchDetail>("GET", path);
  expect(goals.map(({ playerNumber }) => playerNumber)).toEqual([9, 10, 7]);
});

test("a goal that syncs after the end leads to a dispute, and then to an agreement", async ({
  liveMatch: { homePage, awayPage, homeTeam, awayCoach },
}) => {
  await homePage.context().setOffline(true);
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await pressButton(homePage, "Back");
  await endMatch(awayPage);
  await pressButton(awayPage, "Submit 0 – 0");
  await homePage.context().setOffline(false);
  await expect(homePage.getByRole("alert")).toContainText("#9 · Noah");

  await pressButton(homePage, "Review the result");
  await pressButton(homePage, "Dispute");
  await pressButton(homePage, `One more goal for ${homeTeam.club}`);
  await pressButton(homePage, "Submit 1 – 0");
  await expect(homePage).toHaveURL(`/conversations/${awayCoach.id}`);
  await expect(getText(awayPage, "Your scores differ")).toBeVisible();
  await pressButton(awayPage, "Confirm 1 – 0");

  await pressButton(homePage, "Back");
  await expect(homePage.getByRole("heading", { name: "Result confirmed" })).toBeVisible();
});

test("the minute is right after 20 minutes in the background, without a connection", async ({
  api,
  liveMatch: { homePage },
}) => {
  await homePage.context().setOffline(true);
  await setVisibility(homePage, "hidden");
  await setServerClockOffset(api, 20);
  await homePage.clock.setSystemTime(Date.now() + 20 * 60_000);

  await setVisibility(homePage, "visible");

  await expect(getClock(homePage)).toHaveText("21′");
});

test("the minute is right on a device whose clock is 10 minutes ahead", async ({
  api,
  liveMatch: { homePage, awayPage, homeTeam },
}) => {
  await setServerClockOffset(api, 20);
  await homePage.clock.setSystemTime(Date.now() + 30 * 60_000);

  await homePage.reload();

  await expect(getClock(homePage)).toHaveText("21′");
  await addGoal(homePage, homeTeam.club, "#9 · Noah");
  await expect(getButton(awayPage, /#9/)).toContainText("21′");
});
