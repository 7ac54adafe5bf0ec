import type { FontVariant } from "react-native";
import { styled, Text as TamaguiText } from "tamagui";

const TABULAR_FIGURES: FontVariant[] = ["tabular-nums"];

export const Text = styled(TamaguiText, {
  color: "$color",
  fontFamily: "$body",
  fontSize: 15,
  lineHeight: 21,
  textAlign: "left",
  // iOS scales text up to 357%, at which a fixed header and footer leave no room for the content.
  maxFontSizeMultiplier: 2,

  variants: {
    variant: {
      score: {
        fontFamily: "$extrabold",
        fontSize: 54,
        lineHeight: 62,
        fontVariant: TABULAR_FIGURES,
      },
      figure: {
        fontFamily: "$extrabold",
        fontSize: 26,
        lineHeight: 32,
        fontVariant: TABULAR_FIGURES,
      },
      title: { fontFamily: "$bold", fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
      subtitle: { fontFamily: "$bold", fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
      heading: { fontFamily: "$bold", fontSize: 17, lineHeight: 22 },
      cardTitle: { fontFamily: "$bold", fontSize: 15, lineHeight: 20 },
      label: { fontFamily: "$semibold", fontSize: 14, lineHeight: 19 },
      secondary: { fontSize: 14, lineHeight: 20, color: "$colorSecondary" },
      caption: { fontSize: 13, lineHeight: 18, color: "$colorSecondary" },
      captionStrong: { fontFamily: "$semibold", fontSize: 13, lineHeight: 18 },
      badge: { fontFamily: "$semibold", fontSize: 12, lineHeight: 16 },
      section: {
        fontFamily: "$bold",
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.6,
        textTransform: "uppercase",
        color: "$colorSecondary",
      },
    },
  } as const,
});
