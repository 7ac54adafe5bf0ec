import { getText, pressButton } from "../support/actions";
import { defineScene } from "./capture";
import { createSceneCoach } from "./sceneData";

defineScene(
  "notifications",
  async ({
    api,
    strings: { notifications, profile },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const coach = await signInSeededCoach("karim");
    const page = await openPhone({ coach, path: "/notifications", pushPermission: "denied" });
    await getText(page, notifications.markAllRead).waitFor();
    await captureScreen(page, "inbox");

    await pressButton(page, profile.settings.notifications);
    await captureScreen(page, "notification-settings-push-denied");

    const newCoachPage = await openPhone({
      coach: await createSceneCoach(api),
      path: "/notifications",
      pushPermission: "undetermined",
    });
    await getText(newCoachPage, notifications.empty.title).waitFor();
    await captureScreen(newCoachPage, "inbox-empty");

    await newCoachPage.goto("/profile");
    await getText(newCoachPage, notifications.banner.undetermined).waitFor();
    await captureScreen(newCoachPage, "profile-push-undetermined");
  },
);
