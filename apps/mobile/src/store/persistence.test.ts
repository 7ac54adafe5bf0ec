import { api } from "@amical/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createTestAdapters } from "../../tests/adapters";
import { buildOwnCoach } from "../../tests/factories/coaches";
import { advanceTime, loadTestStore, TEST_SESSION } from "../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../tests/server";
import { selectPreferences } from "./preferences";
import { selectSession, signedIn, signedOut } from "./session";
import type { AppStore } from "./store";

const CACHE_STORAGE_KEY = "amical.v1.api";

async function startSession(session = TEST_SESSION) {
  const { tokenStorage } = createTestAdapters();
  const store = await loadTestStore(tokenStorage);
  store.dispatch(signedIn(session));
  await fetchOwnCoach(store);
  return { store, restartApp: () => loadTestStore(tokenStorage) };
}

async function fetchOwnCoach(store: AppStore) {
  void store.dispatch(
    api.endpoints.getOwnCoach.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
  await advanceTime(1000);
}

function getCachedCoach(store: AppStore) {
  return api.endpoints.getOwnCoach.select()(store.getState()).data;
}

it("restores a remembered session after a restart", async () => {
  const { restartApp } = await startSession();

  expect(selectSession((await restartApp()).getState())).toEqual(TEST_SESSION);
});

it("restores the cache after a restart", async () => {
  const { restartApp } = await startSession();

  expect(getCachedCoach(await restartApp())).toEqual(buildOwnCoach());
});

it("restores an entry whose last refetch failed", async () => {
  const { store, restartApp } = await startSession();
  mockNetworkError("get", "/me");

  await fetchOwnCoach(store);

  expect(getCachedCoach(await restartApp())).toEqual(buildOwnCoach());
});

it("keeps the cache in memory with Remember me off", async () => {
  await startSession({ ...TEST_SESSION, isRemembered: false });

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain("Benali");
});

it("erases the stored cache on sign-out", async () => {
  const { store } = await startSession();

  store.dispatch(signedOut());
  await advanceTime(1000);

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain("Benali");
});

it("discards a stored cache that has no session", async () => {
  await startSession();

  expect(getCachedCoach(await loadTestStore())).toBeUndefined();
});

it("keeps an unused entry after its tag is invalidated", async () => {
  const { store } = await startSession();

  store.dispatch(api.util.invalidateTags(["coaches"]));
  await advanceTime(120_000);

  expect(getCachedCoach(store)).toEqual(buildOwnCoach());
});

it("keeps the stored cache under 2 MB", async () => {
  const { store } = await startSession();
  mockRoute(
    "get",
    "/conversations/:coachId/messages",
    buildPage(Array.from({ length: 50 }, () => ({ text: "⚽".repeat(2000) }))),
  );

  for (let index = 0; index < 20; index++)
    void store.dispatch(api.endpoints.messagePages.initiate({ coachId: String(index) }));
  await advanceTime(1000);

  const storedCache = (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? "";
  const byteCount = new TextEncoder().encode(storedCache).length;
  expect(byteCount).toBeGreaterThan(1_000_000);
  expect(byteCount).toBeLessThan(2_000_000);
});

it("opens preferences stored in format 1", async () => {
  await AsyncStorage.setItem("amical.v1.preferences", '{"language":"fr","theme":"dark"}');

  const store = await loadTestStore();

  expect(selectPreferences(store.getState())).toEqual({ language: "fr", theme: "dark" });
});
