/** Colours that are the same in both themes. */
export const brandColors = {
  accent: "#ffd02b",
  onAccent: "#17160f",
  pitch: "#1b7a30",
  pitchDark: "#0d3517",
  white: "#ffffff",
  whiteSecondary: "#d5dfea",
  whiteMuted: "rgba(255, 255, 255, 0.16)",
  signal: "#d6262c",
};

const light = {
  ...brandColors,
  background: "#f7f6f2",
  surface: "#ffffff",
  surfaceMuted: "#eeece6",
  surfaceRaised: "#ffffff",
  borderColor: "#e3e0d7",
  color: "#17160f",
  colorSecondary: "#655e49",
  primary: "#1b7a30",
  primarySoft: "#e4f4e7",
  onPrimary: "#ffffff",
  navy: "#1d2f4a",
  warning: "#7a5200",
  warningSoft: "#fff3cf",
  danger: "#c62a2f",
  dangerSoft: "#fdeaea",
};

const dark: typeof light = {
  ...brandColors,
  background: "#0f0e0b",
  surface: "#1c1a15",
  surfaceMuted: "#29271f",
  surfaceRaised: "#47433a",
  borderColor: "#33302a",
  color: "#f8f7f5",
  colorSecondary: "#b9b3a1",
  primary: "#5fd378",
  primarySoft: "#16301c",
  onPrimary: "#07230d",
  navy: "#22385a",
  warning: "#ffd666",
  warningSoft: "#362a06",
  danger: "#ff8b8e",
  dangerSoft: "#3b1517",
};

export const themes = { light, dark };

export type ThemeName = keyof typeof themes;
export type ColorName = keyof typeof light;

/** The background and foreground of badges and banners, by meaning. */
export const tones = {
  neutral: { background: "surfaceMuted", foreground: "color" },
  success: { background: "primarySoft", foreground: "primary" },
  warning: { background: "warningSoft", foreground: "warning" },
  danger: { background: "dangerSoft", foreground: "danger" },
  onDark: { background: "whiteMuted", foreground: "white" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
