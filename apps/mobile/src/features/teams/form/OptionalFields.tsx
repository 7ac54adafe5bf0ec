import { enumValues, fieldLimits } from "@amical/api-client";
import { Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormChoiceField } from "../../../components/form/FormChoiceField";
import { FormTextField } from "../../../components/form/FormTextField";
import type { TeamFieldsProps } from "./teamSchema";

const { minimum, maximum } = fieldLimits.TeamInput.playersPerSide;
const PLAYERS_PER_SIDE_VALUES = Array.from(
  { length: maximum - minimum + 1 },
  (_, index) => maximum - index,
);

export function OptionalFields({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const unspecifiedOption = { value: null, label: t("teams.form.unspecified") };
  const genderOptions = enumValues.Gender.map((value) => ({
    value,
    label: t(`enums.gender.${value}`),
  }));
  const playersPerSideOptions = PLAYERS_PER_SIDE_VALUES.map((value) => ({
    value,
    label: t("enums.playersPerSide", { playersPerSide: value }),
  }));
  return (
    <Section title={t("teams.form.optionalDetails")}>
      <FormChoiceField
        control={control}
        name="gender"
        label={t("teams.fields.gender")}
        options={[unspecifiedOption, ...genderOptions]}
        presentation="sheet"
      />
      <FormChoiceField
        control={control}
        name="playersPerSide"
        label={t("teams.fields.playersPerSide")}
        options={[unspecifiedOption, ...playersPerSideOptions]}
        presentation="sheet"
      />
      <FormTextField
        control={control}
        name="division"
        label={t("teams.fields.division")}
        placeholder={t("teams.form.divisionPlaceholder")}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Section>
  );
}
