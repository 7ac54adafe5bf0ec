import { useColors, useThemeName } from "@amical/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";

import { useLinkAfterSignIn } from "../features/auth/useLinkAfterSignIn";
import { useAppSelector } from "../store/hooks";
import { selectSession } from "../store/session";

export { RecoveryScreen as ErrorBoundary } from "../components/RecoveryScreen";

export default function RootLayout(): ReactNode {
  const { background } = useColors();
  const isDark = useThemeName() === "dark";
  const isSignedIn = useAppSelector(selectSession) !== null;
  useLinkAfterSignIn(isSignedIn);
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
