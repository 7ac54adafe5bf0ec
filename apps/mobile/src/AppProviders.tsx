import { UiProvider } from "@amical/ui";
import { useLocales } from "expo-localization";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { AdaptersContext, useAdapters } from "./adapters/context";
import type { Adapters } from "./adapters/types";
import { i18n, selectSupportedLanguage } from "./lib/i18n";
import { useAppSelector } from "./store/hooks";
import { watchConnectivity } from "./store/network";
import { selectPreferences } from "./store/preferences";
import type { AppStore } from "./store/store";

type AppProvidersProps = { store: AppStore; adapters: Adapters; children: ReactNode };

export function AppProviders({ store, adapters, children }: AppProvidersProps): ReactNode {
  useEffect(() => watchConnectivity(store.dispatch), [store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <Provider store={store}>
              <PreferencesProvider>{children}</PreferencesProvider>
            </Provider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Applies the coach's language and theme, which follow the device by default. */
function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { setColorScheme } = useAdapters();
  const preferences = useAppSelector(selectPreferences);
  const deviceLanguage = selectSupportedLanguage(useLocales());
  const deviceTheme = useColorScheme() === "dark" ? "dark" : "light";
  const language = preferences.language === "system" ? deviceLanguage : preferences.language;
  const themeName = preferences.theme === "system" ? deviceTheme : preferences.theme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    setColorScheme(preferences.theme === "system" ? "unspecified" : preferences.theme);
  }, [preferences.theme, setColorScheme]);

  return <UiProvider themeName={themeName}>{children}</UiProvider>;
}
