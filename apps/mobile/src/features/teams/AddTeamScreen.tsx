import {
  enumValues,
  type OwnTeam,
  type Region,
  useCreateTeamMutation,
  useGetOwnCoachQuery,
} from "@amical/api-client";
import { Banner, useToast } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmission } from "../../components/form/useFormSubmission";
import { QueryScreen } from "../../components/QueryScreen";
import { goBack } from "../../lib/navigation";
import { useAppDispatch } from "../../store/hooks";
import { TeamForm } from "./form/TeamForm";
import { teamSchema, type TeamValues, type ValidTeamValues } from "./form/teamSchema";
import { buildNewTeamValues, buildTeamInput } from "./form/teamValues";
import { storeOwnTeam } from "./ownTeamCache";
import { useOwnTeams } from "./useOwnTeams";

export function AddTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const coachQuery = useGetOwnCoachQuery();
  const teamsQuery = useOwnTeams();
  return (
    <QueryScreen query={coachQuery} title={t("teams.add.title")}>
      {(coach) => (
        <QueryScreen query={teamsQuery} title={t("teams.add.title")}>
          {(teams) => <AddTeamForm region={coach.region} latestTeam={teams.at(-1)} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

type AddTeamFormProps = { region: Region; latestTeam: OwnTeam | undefined };

function AddTeamForm({ region, latestTeam }: AddTeamFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ sport?: string; next?: string }>();
  const sport = enumValues.Sport.find((value) => value === params.sport) ?? "football";
  const isForAnnouncement = params.next === "announcement";
  const [clientId] = useState(randomUUID);
  const [createTeam] = useCreateTeamMutation();
  const form = useForm<TeamValues, unknown, ValidTeamValues>({
    resolver: zodResolver(teamSchema),
    defaultValues: buildNewTeamValues(region, sport, latestTeam),
  });
  const submission = useFormSubmission(form, async (values) => {
    const teamCreation = { ...buildTeamInput(values), clientId };
    dispatch(storeOwnTeam(await createTeam({ teamCreation }).unwrap()));
    showToast(t("teams.add.saved"));
    if (isForAnnouncement) router.replace("/announcements/new");
    else goBack();
  });

  return (
    <TeamForm
      form={form}
      submission={submission}
      title={t("teams.add.title")}
      notice={
        isForAnnouncement && (
          <Banner tone="success" icon={Megaphone} message={t("teams.add.neededForAnnouncement")} />
        )
      }
    />
  );
}
