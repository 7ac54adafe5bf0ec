import { Banner, Screen, ScreenScroll } from "@amical/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/mini";

import { ActionButton } from "../../../components/ActionButton";
import { DiscardGuard } from "../../../components/form/DiscardGuard";
import { FormChoiceField } from "../../../components/form/FormChoiceField";
import { FormTextField } from "../../../components/form/FormTextField";
import { ScreenHeader } from "../../../components/ScreenHeader";
import type { Action } from "../../../components/useAction";
import { ADDRESS_CARET_MARGIN, AddressField } from "../../places/AddressField";
import { useRegionOptions } from "../../places/regions";
import { useCategoryOptions, useLevelOptions } from "../enumOptions";
import { CrestField } from "./CrestField";
import { OptionalFields } from "./OptionalFields";
import { PlayerFields } from "./PlayerFields";
import { PreferenceFields } from "./PreferenceFields";
import { SportField } from "./SportField";
import {
  type TeamFieldsProps,
  teamSchema,
  type TeamValues,
  type ValidTeamValues,
} from "./teamSchema";

const FIELD_NAMES = z.keyof(teamSchema).options;

type TeamFormProps = {
  form: UseFormReturn<TeamValues, unknown, ValidTeamValues>;
  submission: Action;
  title: string;
  isSportLocked?: boolean;
  /** Rendered above the fields. */
  notice?: ReactNode;
  /** Rendered below the fields. */
  children?: ReactNode;
};

export function TeamForm({
  form: { control, setFocus, setValue },
  submission,
  title,
  isSportLocked = false,
  notice,
  children,
}: TeamFormProps): ReactNode {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const levelOptions = useLevelOptions();
  const regionOptions = useRegionOptions();
  return (
    <Screen
      footer={
        <>
          <InvalidFieldsBanner control={control} />
          <ActionButton label={t("common.save")} action={submission} />
        </>
      }
    >
      <ScreenHeader title={title} navigationKind="close" />
      <ScreenScroll caretMargin={ADDRESS_CARET_MARGIN}>
        {notice}
        <CrestField control={control} />
        <FormTextField
          control={control}
          name="club"
          label={t("teams.fields.club")}
          placeholder={t("teams.form.clubPlaceholder")}
          autoComplete="organization"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus("name")}
        />
        <FormTextField
          control={control}
          name="name"
          label={t("teams.fields.name")}
          placeholder={t("teams.form.namePlaceholder")}
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SportField control={control} isLocked={isSportLocked} />
        <FormChoiceField
          control={control}
          name="category"
          label={t("teams.fields.category")}
          options={categoryOptions}
          presentation="sheet"
        />
        <FormChoiceField
          control={control}
          name="level"
          label={t("teams.fields.level")}
          options={levelOptions}
          presentation="chips"
        />
        <AddressField
          control={control}
          name="groundAddress"
          label={t("teams.fields.groundAddress")}
          onSelectPlace={(place) => setValue("region", place.region, { shouldDirty: true })}
        />
        <FormChoiceField
          control={control}
          name="region"
          label={t("teams.fields.region")}
          options={regionOptions}
          presentation="sheet"
        />
        <PreferenceFields control={control} />
        <OptionalFields control={control} />
        <PlayerFields control={control} />
        {children}
      </ScreenScroll>
      <DiscardGuard control={control} />
    </Screen>
  );
}

/** Names the invalid fields, which can be outside the viewport in a form of this length. */
function InvalidFieldsBanner({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const labels = FIELD_NAMES.filter((name) => errors[name]).map((name) =>
    t(`teams.fields.${name}`),
  );
  if (labels.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t("teams.form.invalidFields", { fields: labels.join(", ") })}
    />
  );
}
