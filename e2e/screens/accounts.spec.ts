import { randomInt } from "node:crypto";

import type { Route } from "@playwright/test";

import {
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "../support/actions";
import { PASSWORD } from "../support/api";
import { defineScene } from "./capture";

defineScene(
  "sign-up and sign-in",
  async ({ strings: { auth, common, errors }, openPhone, captureScreen }) => {
    const page = await openPhone();
    await getText(page, auth.welcome.pitch).waitFor();
    await captureScreen(page, "welcome");

    await pressButton(page, auth.signUp.title);
    await getField(page, auth.firstName).fill("Zoé");
    await getField(page, auth.lastName).fill("Lemaître");
    await getField(page, auth.email).fill(`zoe.lemaitre${randomInt(10_000)}@example.org`);
    await getField(page, auth.password).fill("court");
    await pressButton(page, auth.signUp.submit);
    await captureScreen(page, "sign-up-errors");

    await getField(page, auth.password).fill(PASSWORD);
    await pressButton(page, new RegExp(common.region));
    await captureScreen(page, "region-sheet");
    await selectOption(page, "Bretagne");
    await waitForSheetToClose(page);
    const registrationRoute = new Promise<Route>((resolve) =>
      page.route("**/auth/register", resolve, { times: 1 }),
    );
    await pressButton(page, auth.signUp.submit);
    await captureScreen(page, "sign-up-submitting");

    await (await registrationRoute).abort();
    await getText(page, errors.network).waitFor();
    await captureScreen(page, "sign-up-network-error");

    await pressButton(page, common.retry);
    await getText(page, auth.mailbox.title).waitFor();
    await captureScreen(page, "check-mailbox");

    await pressButton(page, auth.signIn.title);
    await getField(page, auth.password).fill(PASSWORD);
    await pressButton(page, auth.signIn.title);
    await getText(page, errors.unverified).waitFor();
    await captureScreen(page, "sign-in-unverified");

    await pressButton(page, auth.forgotPassword.title);
    await captureScreen(page, "forgot-password");
  },
);

defineScene(
  "settings",
  async ({ strings: { auth, common, profile }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/profile" });
    await getText(page, "Karim Benali").waitFor();
    await captureScreen(page, "profile");

    await pressButton(page, profile.settings.title);
    await captureScreen(page, "settings");

    await pressButton(page, new RegExp(profile.theme.title));
    await captureScreen(page, "theme-sheet");
    await selectOption(page, profile.theme.system);
    await waitForSheetToClose(page);

    await pressButton(page, new RegExp(profile.details.title));
    await captureScreen(page, "edit-details");

    await getField(page, auth.lastName).fill("Ben");
    await pressButton(page, common.back);
    await captureScreen(page, "discard-changes");

    await page.goto("/unknown");
    await getText(page, common.notFound).waitFor();
    await captureScreen(page, "not-found");
  },
);
