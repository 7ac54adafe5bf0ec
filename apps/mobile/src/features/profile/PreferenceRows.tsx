import { type Option, OptionSheet, Row, useSheet } from "@amical/ui";
import type { LucideIcon } from "lucide-react-native";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { type Preferences, preferencesChanged, selectPreferences } from "../../store/preferences";

const LANGUAGES = ["system", "fr", "en"] as const;
const THEMES = ["system", "light", "dark"] as const;

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const options = LANGUAGES.map((value) => ({ value, label: t(`profile.language.${value}`) }));
  return (
    <PreferenceRow
      name="language"
      icon={Languages}
      title={t("profile.language.title")}
      options={options}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const options = THEMES.map((value) => ({ value, label: t(`profile.theme.${value}`) }));
  return (
    <PreferenceRow name="theme" icon={SunMoon} title={t("profile.theme.title")} options={options} />
  );
}

type PreferenceRowProps<Name extends keyof Preferences> = {
  name: Name;
  icon: LucideIcon;
  title: string;
  options: Option<Preferences[Name]>[];
};

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const currentValue = useAppSelector(selectPreferences)[name];
  const currentOption = options.find((option) => option.value === currentValue);
  return (
    <>
      <Row icon={icon} title={title} subtitle={currentOption?.label} onPress={sheet.open} />
      <OptionSheet
        sheet={sheet}
        title={title}
        options={options}
        value={currentValue}
        onSelect={(value) => dispatch(preferencesChanged({ [name]: value }))}
      />
    </>
  );
}
