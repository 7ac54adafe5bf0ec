import { type OwnCoach, useGetOwnCoachQuery, useUpdateOwnCoachMutation } from "@amical/api-client";
import { Screen, ScreenScroll, useToast } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { DiscardGuard } from "../../components/form/DiscardGuard";
import { FormChoiceField } from "../../components/form/FormChoiceField";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { QueryScreen } from "../../components/QueryScreen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { goBack } from "../../lib/navigation";
import { NameFields } from "../auth/NameFields";
import { coachDetailsSchema } from "../auth/schemas";
import { useRegionOptions } from "../places/regions";

export function EditDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const coachQuery = useGetOwnCoachQuery();
  return (
    <QueryScreen query={coachQuery} title={t("profile.details.title")}>
      {(coach) => <DetailsForm coach={coach} />}
    </QueryScreen>
  );
}

function DetailsForm({ coach }: { coach: OwnCoach }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const regionOptions = useRegionOptions();
  const [updateOwnCoach] = useUpdateOwnCoachMutation();
  const form = useForm({ resolver: zodResolver(coachDetailsSchema), defaultValues: coach });
  const { control } = form;
  const submission = useFormSubmission(form, async (coachUpdate) => {
    await updateOwnCoach({ coachUpdate }).unwrap();
    showToast(t("profile.details.saved"));
    goBack();
  });

  return (
    <Screen footer={<ActionButton label={t("common.save")} action={submission} />}>
      <ScreenHeader title={t("profile.details.title")} />
      <ScreenScroll>
        <FormProvider {...form}>
          <NameFields />
        </FormProvider>
        <FormChoiceField
          control={control}
          name="region"
          label={t("common.region")}
          options={regionOptions}
          presentation="sheet"
        />
      </ScreenScroll>
      <DiscardGuard control={control} />
    </Screen>
  );
}
