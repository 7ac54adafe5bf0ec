import { type OwnTeam, useListTeamOpenItemsQuery, useUpdateTeamMutation } from "@amical/api-client";
import { useToast } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmission } from "../../components/form/useFormSubmission";
import { NotFoundScreen } from "../../components/NotFoundScreen";
import { QueryScreen } from "../../components/QueryScreen";
import { goBack } from "../../lib/navigation";
import { useAppDispatch } from "../../store/hooks";
import { ArchiveTeamRow } from "./ArchiveTeamRow";
import { TeamForm } from "./form/TeamForm";
import { teamSchema } from "./form/teamSchema";
import { buildTeamInput, buildTeamValues } from "./form/teamValues";
import { storeOwnTeam } from "./ownTeamCache";
import { useOwnTeams } from "./useOwnTeams";

export function EditTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const teamsQuery = useOwnTeams();
  return (
    <QueryScreen query={teamsQuery} title={t("teams.edit.title")}>
      {(teams) => <TeamEditor initialTeam={teams.find((team) => team.id === id)} />}
    </QueryScreen>
  );
}

/** Keeps `initialTeam`, which archiving removes from the list while its sheet is still closing. */
function TeamEditor({ initialTeam }: { initialTeam: OwnTeam | undefined }): ReactNode {
  const [team] = useState(initialTeam);
  return team ? <EditTeamForm team={team} /> : <NotFoundScreen />;
}

function EditTeamForm({ team }: { team: OwnTeam }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const openItems = useListTeamOpenItemsQuery({ id: team.id }).currentData?.items ?? [];
  const [updateTeam] = useUpdateTeamMutation();
  const form = useForm({ resolver: zodResolver(teamSchema), defaultValues: buildTeamValues(team) });
  const submission = useFormSubmission(form, async (values) => {
    const teamInput = buildTeamInput(values);
    dispatch(storeOwnTeam(await updateTeam({ id: team.id, teamInput }).unwrap()));
    showToast(t("teams.edit.saved"));
    goBack();
  });

  return (
    <TeamForm
      form={form}
      submission={submission}
      title={t("teams.edit.title")}
      isSportLocked={openItems.length > 0}
    >
      {/* Without the reset, leaving would ask about the unsaved changes of an archived team. */}
      <ArchiveTeamRow team={team} onArchived={() => form.reset()} />
    </TeamForm>
  );
}
