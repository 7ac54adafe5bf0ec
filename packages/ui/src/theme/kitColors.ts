import { brandColors } from "./themes";

const LIGHT_TEXT = brandColors.white;
const DARK_TEXT = brandColors.onAccent;

/** Each kit colour, with a text colour that has a contrast of at least 4.5:1 on it. */
export const kitColors = {
  blue: { fill: "#1f57b8", text: LIGHT_TEXT },
  sky: { fill: "#6cbcf0", text: DARK_TEXT },
  navy: { fill: "#24407a", text: LIGHT_TEXT },
  green: { fill: "#127a55", text: LIGHT_TEXT },
  yellow: { fill: "#f2b90d", text: DARK_TEXT },
  orange: { fill: "#f58a2e", text: DARK_TEXT },
  red: { fill: "#c62a2f", text: LIGHT_TEXT },
  maroon: { fill: "#821f3b", text: LIGHT_TEXT },
  pink: { fill: "#f48fb9", text: DARK_TEXT },
  purple: { fill: "#5b37a8", text: LIGHT_TEXT },
  black: { fill: "#2b2a26", text: LIGHT_TEXT },
  white: { fill: "#f1efe9", text: DARK_TEXT },
};

export type KitColorName = keyof typeof kitColors;
