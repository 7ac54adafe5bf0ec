// Hermes has no Intl.PluralRules, and i18next would then apply English plural rules to French.
import "intl-pluralrules";
import type { Language } from "@amical/api-client";
import { en, fr } from "@amical/locales";
import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: selectSupportedLanguage(getLocales()),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
void i18n.use(initReactI18next).init();

/** Returns the first language of `locales` that the app has, or else English. */
export function selectSupportedLanguage(locales: Locale[]): Language {
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === "fr" || code === "en") ?? "en";
}

export function getCurrentLanguage(): Language {
  return i18n.language === "fr" ? "fr" : "en";
}
