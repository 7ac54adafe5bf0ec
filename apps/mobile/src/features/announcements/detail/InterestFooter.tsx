import type { AnnouncementDetail, EligibleTeam, Sport } from "@amical/api-client";
import { Button, OptionSheet, Text, TextButton, useSheet } from "@amical/ui";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddTeamButton } from "../../teams/AddTeamButton";
import { buildTeamOption } from "../../teams/teamOptions";
import { useFeedFilters } from "../feed/useFeedFilters";
import { InterestOffer } from "./InterestOffer";

/** Returns the team that filters Match mode if its category fits, else the server's first choice. */
function findDefaultTeam(
  teams: EligibleTeam[],
  filterTeamId: string | null,
): EligibleTeam | undefined {
  const filterTeam = teams.find(({ team }) => team.id === filterTeamId);
  return filterTeam && !filterTeam.warnings.includes("category_mismatch") ? filterTeam : teams[0];
}

/** The footer of another coach's open announcement. */
export function InterestFooter({ announcement }: { announcement: AnnouncementDetail }): ReactNode {
  const { t } = useTranslation();
  const teamSheet = useSheet();
  const { filters } = useFeedFilters();
  const [pickedTeamId, setPickedTeamId] = useState<string>();
  const { coach, eligibleTeams, isAnswered } = announcement;
  const availableTeams = eligibleTeams.filter(({ canShowInterest }) => canShowInterest);
  const defaultTeam = isAnswered ? undefined : findDefaultTeam(availableTeams, filters.teamId);
  const offeredTeam = availableTeams.find(({ team }) => team.id === pickedTeamId) ?? defaultTeam;

  if (eligibleTeams.length === 0) return <AddTeamPrompt sport={announcement.team.sport} />;
  return (
    <>
      {offeredTeam ? (
        <InterestOffer
          announcement={announcement}
          eligibleTeam={offeredTeam}
          onChangeTeam={availableTeams.length > 1 ? teamSheet.open : undefined}
        />
      ) : (
        <Button
          icon={MessageCircle}
          label={t("announcements.detail.messageCoach", { name: coach.firstName })}
          onPress={() => router.navigate(`/conversations/${coach.id}`)}
        />
      )}
      {!offeredTeam && availableTeams.length > 0 && (
        <TextButton label={t("announcements.interest.offerOtherTeam")} onPress={teamSheet.open} />
      )}
      <OptionSheet
        sheet={teamSheet}
        title={t("announcements.interest.teamTitle")}
        options={availableTeams.map(({ team }) => buildTeamOption(team))}
        value={offeredTeam?.team.id}
        onSelect={setPickedTeamId}
      />
    </>
  );
}

function AddTeamPrompt({ sport }: { sport: Sport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" textAlign="center">
        {t("announcements.interest.teamRequired", {
          sport: t(`enums.sport.${sport}`).toLowerCase(),
        })}
      </Text>
      <AddTeamButton sport={sport} />
    </>
  );
}
