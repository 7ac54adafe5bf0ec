import type { ReactNode } from "react";
import { TamaguiProvider } from "tamagui";

import { ToastProvider } from "./components/Toast";
import { tamaguiConfig } from "./theme/config";
import type { ThemeName } from "./theme/themes";

type UiProviderProps = { themeName: ThemeName; children: ReactNode };

export function UiProvider({ themeName, children }: UiProviderProps): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <ToastProvider>{children}</ToastProvider>
    </TamaguiProvider>
  );
}
