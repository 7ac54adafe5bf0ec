import type { MatchDetail } from "@amical/api-client";

import { getText, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addGoal } from "./support/liveMatch";
import { createOpponents, scheduleMatch } from "./support/matches";
import { listMessageTexts, sendMessage } from "./support/messages";

/** Longer than the app's longest reconnection backoff. */
const RECOVERY_TIMEOUT_MS = 45_000;

test("a conversation recovers after the API process is killed", async ({
  api,
  apiServer,
  openPhone,
}) => {
  const { homeCoach: sender, awayCoach: recipient } = await createOpponents(api);
  const senderPage = await openPhone({ coach: sender, path: `/conversations/${recipient.id}` });
  const recipientPage = await openPhone({ coach: recipient, path: `/conversations/${sender.id}` });
  await sendMessage(senderPage, "Before the outage");
  await getText(recipientPage, "Before the outage").waitFor();

  await apiServer.killProcess();
  await sendMessage(senderPage, "During the outage");
  await apiServer.startProcess();

  await expect(getText(recipientPage, "During the outage")).toHaveCount(1, {
    timeout: RECOVERY_TIMEOUT_MS,
  });
  expect(await listMessageTexts(recipient, sender)).toEqual([
    "During the outage",
    "Before the outage",
  ]);
});

test("a live match recovers after the API process is killed", async ({
  api,
  apiServer,
  openPhone,
}) => {
  const opponents = await createOpponents(api);
  const { homeCoach, awayCoach, homeTeam } = opponents;
  const { id } = await scheduleMatch(opponents);
  const homePage = await openPhone({ coach: homeCoach, path: `/matches/${id}` });
  await pressButton(homePage, /^Start/);
  await addGoal(homePage, homeTeam.club, /Noah/);
  const awayPage = await openPhone({ coach: awayCoach, path: `/matches/${id}/live` });
  await getText(awayPage, "1 – 0").first().waitFor();

  await apiServer.killProcess();
  await addGoal(homePage, homeTeam.club, /Inès/);
  await apiServer.startProcess();

  await expect(getText(awayPage, "2 – 0").first()).toBeVisible({ timeout: RECOVERY_TIMEOUT_MS });
  const { goals } = await homeCoach.request<MatchDetail>("GET", `/matches/${id}`);
  expect(goals.map((goal) => goal.playerName)).toEqual(["Noah", "Inès"]);
});
