import type { Route } from "@playwright/test";

import { getField, getText, pressButton, waitForSheetToClose } from "../support/actions";
import { defineScene } from "./capture";
import { createSceneOpponents } from "./sceneData";

defineScene(
  "conversations",
  async ({ strings: { common, messages }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/messages" });
    // The seeded threads must stay unread for the next run of the scene.
    await page.route("**/read", (route) => route.abort());
    await getText(page, "Sophie Martin").waitFor();
    await captureScreen(page, "conversations");

    await pressButton(page, /^Sophie Martin/);
    await getText(page, new RegExp(`${messages.nextMatch}|${messages.currentMatch}`))
      .first()
      .waitFor();
    await captureScreen(page, "thread");

    await getField(page, messages.composer).fill("Rendez-vous au stade. ".repeat(92));
    await captureScreen(page, "thread-too-long");

    await page.context().setOffline(true);
    await getField(page, messages.composer).fill("Oui, juste derrière la tribune.");
    await pressButton(page, messages.send);
    await captureScreen(page, "thread-offline");

    await pressButton(page, common.back);
    await captureScreen(page, "conversations-offline");

    await pressButton(page, /^Anne-Sophie/);
    await captureScreen(page, "thread-offline-uncached");
  },
);

defineScene(
  "first message",
  async ({ api, strings: { common, messages, notifications }, openPhone, captureScreen }) => {
    const { homeCoach, awayCoach } = await createSceneOpponents(api);
    const page = await openPhone({
      coach: homeCoach,
      path: "/messages",
      pushPermission: "undetermined",
    });
    await getText(page, messages.empty.title).waitFor();
    await captureScreen(page, "conversations-empty");

    const historyRoute = new Promise<Route>((resolve) =>
      page.route("**/messages?*", resolve, { times: 1 }),
    );
    await page.goto(`/conversations/${awayCoach.id}`);
    await getText(page, "Alice Moreau").waitFor();
    await captureScreen(page, "thread-loading");

    await page.route("**/messages?*", (route) => route.abort());
    await (await historyRoute).abort();
    await getText(page, common.loadFailed).waitFor();
    await captureScreen(page, "thread-error");

    await page.unrouteAll();
    await pressButton(page, common.retry);
    await getText(page, messages.emptyThread).waitFor();
    await captureScreen(page, "thread-empty");

    await getField(page, messages.composer).fill("Bonjour, un amical samedi ?");
    await pressButton(page, messages.send);
    await getText(page, notifications.prompt.title).waitFor();
    await captureScreen(page, "push-prompt");

    await pressButton(page, notifications.prompt.cancel);
    await waitForSheetToClose(page);
    await awayCoach.request("PUT", `/coaches/${homeCoach.id}/block`);
    await getField(page, messages.composer).fill("Ou dimanche matin ?");
    await pressButton(page, messages.send);
    await page.getByRole("heading", { name: messages.coachUnavailable }).waitFor();
    await captureScreen(page, "thread-unavailable");
  },
);
