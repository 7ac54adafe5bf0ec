import { enumValues, type OwnTeam } from "@amical/api-client";
import { Screen, ScreenScroll, SelectField } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { DiscardGuard } from "../../../components/form/DiscardGuard";
import { FormChoiceField } from "../../../components/form/FormChoiceField";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { KickoffFields } from "../../matches/KickoffFields";
import { ADDRESS_CARET_MARGIN, AddressField } from "../../places/AddressField";
import { buildTeamOption } from "../../teams/teamOptions";
import { type AnnouncementPrefill, announcementSchema, buildDefaultValues } from "./formValues";
import { SameDayAnnouncements } from "./SameDayAnnouncements";
import { usePostAnnouncement } from "./usePostAnnouncement";

const TEAM_DEPENDENT_FIELDS = ["date", "time", "side", "place"] as const;

type AnnouncementFormProps = {
  teams: OwnTeam[];
  initialTeam: OwnTeam;
  prefill: AnnouncementPrefill;
};

export function AnnouncementForm({
  teams,
  initialTeam,
  prefill,
}: AnnouncementFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: buildDefaultValues(initialTeam, prefill),
  });
  const { control } = form;
  const submission = useFormSubmission(form, usePostAnnouncement());
  const [teamId, date, side] = useWatch({ control, name: ["teamId", "date", "side"] });

  function getTeam(id: string): OwnTeam {
    return teams.find((team) => team.id === id) ?? initialTeam;
  }

  /** Selects the team `id`, and applies its defaults to the fields that the coach has not edited. */
  function selectTeam(id: string): void {
    const defaultValues = buildDefaultValues(getTeam(id), prefill);
    const uneditedFields = TEAM_DEPENDENT_FIELDS.filter(
      (name) => !form.getFieldState(name).isDirty,
    );
    for (const name of uneditedFields) form.resetField(name, { defaultValue: defaultValues[name] });
    form.setValue("teamId", id);
  }

  return (
    <FormProvider {...form}>
      <Screen footer={<ActionButton label={t("announcements.form.submit")} action={submission} />}>
        <ScreenHeader title={t("announcements.form.title")} navigationKind="close" />
        <ScreenScroll caretMargin={ADDRESS_CARET_MARGIN}>
          <SelectField
            label={t("announcements.form.team")}
            options={teams.map(buildTeamOption)}
            value={teamId}
            onChange={selectTeam}
          />
          <KickoffFields />
          <FormChoiceField
            control={control}
            name="side"
            label={t("announcements.form.sideLabel")}
            options={enumValues.Side.map((value) => ({
              value,
              label: t(`announcements.form.side.${value}`),
            }))}
            presentation="segments"
          />
          <AddressField
            control={control}
            name="place"
            label={t(`announcements.form.place.${side}`)}
            hint={side === "away" ? t("announcements.form.awayHint") : undefined}
          />
          <FormTextField
            control={control}
            name="note"
            label={t("announcements.form.note")}
            placeholder={t("announcements.form.notePlaceholder")}
            multiline
          />
          <SameDayAnnouncements team={getTeam(teamId)} date={date} />
        </ScreenScroll>
        <DiscardGuard control={control} />
      </Screen>
    </FormProvider>
  );
}
