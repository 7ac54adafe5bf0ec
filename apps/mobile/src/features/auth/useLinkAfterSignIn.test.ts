import { renderHook } from "@testing-library/react-native";
import type * as ExpoLinking from "expo-linking";
import { router } from "expo-router";

import { ANNOUNCEMENT_ID } from "../../../tests/factories/announcements";
import { useLinkAfterSignIn } from "./useLinkAfterSignIn";

const PATH = `/announcements/${ANNOUNCEMENT_ID}`;
const APP_URL = `amical:/${PATH}`;

// expo-router/testing-library has already replaced this module.
const linking = jest.requireMock<typeof ExpoLinking>("expo-linking");
const addEventListener = jest.spyOn(linking, "addEventListener");
const pushRoute = jest.spyOn(router, "push").mockImplementation();

function launchApp(url: string, { isSignedIn = false } = {}) {
  jest.spyOn(linking, "getLinkingURL").mockReturnValue(url);
  const { rerender } = renderHook(useLinkAfterSignIn, { initialProps: isSignedIn });
  return { signIn: () => rerender(true), signOut: () => rerender(false) };
}

it("opens the link that launched the app after sign-in", () => {
  launchApp(APP_URL).signIn();

  expect(pushRoute).toHaveBeenCalledWith(PATH, { withAnchor: true });
});

it("does not open the link again at the next sign-in", () => {
  const app = launchApp(APP_URL);
  app.signIn();

  app.signOut();
  app.signIn();

  expect(pushRoute).toHaveBeenCalledTimes(1);
});

it("opens a link that is followed again after signing out", () => {
  const app = launchApp(APP_URL, { isSignedIn: true });
  app.signOut();

  addEventListener.mock.lastCall?.[1]({ url: APP_URL });
  app.signIn();

  expect(pushRoute).toHaveBeenCalledTimes(1);
});

it("ignores a link to a screen that links may not open", () => {
  launchApp("amical://settings/delete-account").signIn();

  expect(pushRoute).not.toHaveBeenCalled();
});
