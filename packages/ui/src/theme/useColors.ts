import { useThemeName as useTamaguiThemeName } from "tamagui";

import { type ColorName, type ThemeName, themes } from "./themes";

export function useThemeName(): ThemeName {
  return useTamaguiThemeName() === "dark" ? "dark" : "light";
}

/** Returns the colour values of the current theme, for components that take no Tamagui token. */
export function useColors(): Record<ColorName, string> {
  return themes[useThemeName()];
}
