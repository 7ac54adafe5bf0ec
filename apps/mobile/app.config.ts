import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "fr.amical.app";
const PITCH_GREEN = "#1b7a30";

const config: ExpoConfig = {
  name: "Amical",
  slug: "amical",
  scheme: "amical",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "../../locales/en/native.json", fr: "../../locales/fr/native.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryAddUsageDescription: "Amical saves the image to your photos." },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds players' names, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#ffd02b",
    },
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-calendar", { remindersPermission: false }],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PITCH_GREEN }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: PITCH_GREEN },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
