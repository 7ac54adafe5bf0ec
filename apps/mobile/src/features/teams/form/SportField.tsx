import { Badge, BadgeRow, Field } from "@amical/ui";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormChoiceField } from "../../../components/form/FormChoiceField";
import { useSportOptions } from "../enumOptions";
import type { TeamFieldsProps } from "./teamSchema";

export function SportField({
  control,
  isLocked,
}: TeamFieldsProps & { isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const sportOptions = useSportOptions();
  const sport = useWatch({ control, name: "sport" });
  const { dirtyFields } = useFormState({ control, name: "sport" });

  // A sport that was changed before the lock was known stays editable, so that it can be reverted.
  if (isLocked && !dirtyFields.sport) {
    return (
      <Field label={t("teams.fields.sport")} hint={t("errors.sport_locked")}>
        <BadgeRow>
          <Badge icon={Lock} label={t(`enums.sport.${sport}`)} />
        </BadgeRow>
      </Field>
    );
  }
  return (
    <FormChoiceField
      control={control}
      name="sport"
      label={t("teams.fields.sport")}
      options={sportOptions}
      presentation="segments"
    />
  );
}
