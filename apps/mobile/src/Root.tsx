import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Montserrat_800ExtraBold } from "@expo-google-fonts/montserrat/800ExtraBold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

import type { Adapters } from "./adapters/types";
import { AppProviders } from "./AppProviders";
import { type AppStore, loadStore } from "./store/store";

const routeContext = require.context("./app");

// The root layout hides it: on Android, the router renders nothing until it has the launch URL.
void SplashScreen.preventAutoHideAsync();

type RootProps = { adapters: Adapters; apiUrl: string };

export function Root({ adapters, apiUrl }: RootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Montserrat_500Medium,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
    Montserrat_800ExtraBold,
  });
  const [store, setStore] = useState<AppStore | null>(null);
  // After a `fontError`, text is drawn in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void loadStore(apiUrl, adapters.tokenStorage).then(setStore);
  }, [adapters, apiUrl]);

  if (!areFontsSettled || !store) return null;
  return (
    <AppProviders store={store} adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
