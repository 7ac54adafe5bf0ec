const ESM_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@?tamagui",
  "@open-draft",
  "@reduxjs",
  "@shopify/flash-list",
  "immer",
  "lucide-react-native",
  "msw",
  "react-redux",
  "redux-remember",
  "rettime",
  "standard-navigation",
  "until-async",
];

/** @type {(platform: "ios" | "android") => import("jest").Config} */
function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/../../packages", "<rootDir>/../../locales"],
    // Tests start on a fixed Monday, so that their results do not depend on the day of the run.
    fakeTimers: { enableGlobally: true, now: Date.parse("2027-01-11T10:00") },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/tests/setup.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a cold run also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
