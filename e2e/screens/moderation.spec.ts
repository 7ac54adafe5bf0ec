import { getButton, getText, pressButton, selectOption } from "../support/actions";
import { scheduleMatch, sendChallenge } from "../support/matches";
import { defineScene } from "./capture";
import { createSceneOpponents, getMorningSlot } from "./sceneData";

defineScene(
  "report and block",
  async ({ api, strings: { common, moderation }, openPhone, captureScreen }) => {
    const opponents = await createSceneOpponents(api);
    await scheduleMatch(opponents, getMorningSlot(7));
    await sendChallenge(opponents, getMorningSlot(14));
    const page = await openPhone({
      coach: opponents.homeCoach,
      path: `/conversations/${opponents.awayCoach.id}`,
    });
    await pressButton(page, common.moreActions);
    await captureScreen(page, "moderation-menu");

    await pressButton(page, moderation.report.title.conversation);
    await selectOption(page, moderation.report.reasons.spam);
    await captureScreen(page, "report-form");

    await pressButton(page, moderation.report.submit);
    await getText(page, moderation.report.sent.title).waitFor();
    await captureScreen(page, "report-sent");

    await pressButton(page, /Alice/);
    await getText(page, moderation.openItems.title).waitFor();
    await captureScreen(page, "block-confirmation");

    await pressButton(page, moderation.block.confirm);
    await page.getByRole("status").waitFor();
    await page.goto("/settings/blocked-coaches");
    await getButton(page, /Alice/).waitFor();
    await captureScreen(page, "blocked-coaches");

    await pressButton(page, /Alice/);
    await getText(page, moderation.blocked.emptyTitle).waitFor();
    await captureScreen(page, "blocked-coaches-empty");
  },
);
