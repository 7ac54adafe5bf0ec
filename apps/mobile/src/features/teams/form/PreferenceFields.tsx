import { enumValues } from "@amical/api-client";
import { Field, Section, Touchable, XStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormChoiceField } from "../../../components/form/FormChoiceField";
import { FormTextField } from "../../../components/form/FormTextField";
import { toggleSelection } from "../selection";
import { WeekdayTile } from "../WeekdayTile";
import type { TeamFieldsProps } from "./teamSchema";

export function PreferenceFields({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("teams.preferences.title")}>
      <PreferredDaysField control={control} />
      <FormChoiceField
        control={control}
        name="prefSide"
        label={t("teams.fields.prefSide")}
        options={enumValues.SidePreference.map((value) => ({
          value,
          label: t(`teams.form.side.${value}`),
        }))}
        presentation="segments"
      />
      <FormTextField
        control={control}
        name="prefNote"
        label={t("teams.fields.prefNote")}
        placeholder={t("teams.form.notePlaceholder")}
        hint={t("teams.form.preferencesHint")}
        multiline
      />
    </Section>
  );
}

function PreferredDaysField({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: preferredDays, onChange },
  } = useController({ control, name: "prefDays" });
  return (
    <Field label={t("teams.fields.prefDays")}>
      <XStack role="group" aria-label={t("teams.fields.prefDays")} marginHorizontal={-2}>
        {enumValues.Weekday.map((day) => (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={t(`enums.weekday.${day}`)}
            aria-checked={preferredDays.includes(day)}
            onPress={() => onChange(toggleSelection(enumValues.Weekday, preferredDays, day))}
            style={{ flex: 1, height: 44, paddingHorizontal: 2 }}
          >
            <WeekdayTile day={day} isPreferred={preferredDays.includes(day)} />
          </Touchable>
        ))}
      </XStack>
    </Field>
  );
}
