import { act, screen, userEvent } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import type { Adapters } from "../src/adapters/types";
import { AppProviders } from "../src/AppProviders";
import { type Session, signedIn } from "../src/store/session";
import { loadStore } from "../src/store/store";
import { createTestAdapters } from "./adapters";
import { OWN_COACH_ID } from "./factories/coaches";
import { API_URL } from "./server";

export const TEST_SESSION: Session = {
  token: "session-token",
  coachId: OWN_COACH_ID,
  isRemembered: true,
};

/** Loads a store as a start of the app does, and leaves fake timers on. */
export async function loadTestStore(tokenStorage = createTestAdapters().tokenStorage) {
  jest.useFakeTimers({ now: Date.now() });
  const store = loadStore(API_URL, tokenStorage);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

type RenderOptions = {
  /** The route's path and query parameters. */
  params?: Record<string, string>;
  isSignedIn?: boolean;
  adapters?: Partial<Adapters>;
};

/** Renders `Component` as a route with the app's providers. Every other route is blank. */
export async function renderScreen(
  Component: () => ReactNode,
  { params, isSignedIn = true, adapters: overrides }: RenderOptions = {},
) {
  const adapters = createTestAdapters(overrides);
  const store = await loadTestStore(adapters.tokenStorage);
  if (isSignedIn) store.dispatch(signedIn(TEST_SESSION));
  const { getPathname, getSearchParams } = renderRouter(
    {
      _layout: () => <Stack />,
      screen: () => <Component />,
      index: () => null,
      "[...path]": () => null,
    },
    {
      initialUrl: `/screen?${new URLSearchParams(params)}`,
      wrapper: ({ children }) => (
        <AppProviders store={store} adapters={adapters}>
          {children}
        </AppProviders>
      ),
    },
  );
  await advanceTime(0);
  return { store, adapters, getPathname, getSearchParams };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
  // An option in a sheet is applied once the sheet has closed.
  await advanceTime(1000);
}

export async function toggleCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("checkbox", { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setNetworkConnected(isConnected: boolean) {
  await advanceTime(0);
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall ?? [];
  await act(async () => listener?.({ isConnected }));
}
