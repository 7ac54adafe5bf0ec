import { useThemeName } from "tamagui";

import { type ColorName, themes } from "./themes";

/** Returns the colour values of the current theme, for components that take no Tamagui token. */
export function useColors(): Record<ColorName, string> {
  return useThemeName() === "dark" ? themes.dark : themes.light;
}
