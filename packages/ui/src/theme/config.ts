import { createFont, createTamagui, createTokens } from "tamagui";

import { themes } from "./themes";

/** Each weight is a family of its own, because Android cannot select a loaded font by weight. */
export const fontFamilies = {
  medium: "Montserrat_500Medium",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
  extrabold: "Montserrat_800ExtraBold",
};

function createMontserratFont(family: string) {
  return createFont({ family, size: { true: 15 } });
}

export const tamaguiConfig = createTamagui({
  themes,
  tokens: createTokens({
    space: { 0: 0, 0.5: 2, 1: 4, 1.5: 6, 2: 8, 3: 12, 4: 16, true: 16, 5: 20, 6: 24, 8: 32 },
    size: { touchTarget: 44, true: 44, control: 52 },
    radius: { badge: 8, field: 12, button: 14, card: 16, true: 16, sheet: 24, round: 999 },
    zIndex: { true: 0 },
  }),
  fonts: {
    body: createMontserratFont(fontFamilies.medium),
    semibold: createMontserratFont(fontFamilies.semibold),
    bold: createMontserratFont(fontFamilies.bold),
    extrabold: createMontserratFont(fontFamilies.extrabold),
  },
  settings: {
    defaultFont: "body",
    disableSSR: true,
    styleCompat: "react-native",
    defaultPosition: "relative",
  },
});

type AmicalConfig = typeof tamaguiConfig;

declare module "tamagui" {
  interface TamaguiCustomConfig extends AmicalConfig {}
}
