import { Button, XStack } from "@amical/ui";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";

type CoachActionsProps = {
  coachId: string;
  /** The team to challenge. `undefined` when the coach has no team. */
  teamId: string | undefined;
};

export function CoachActions({ coachId, teamId }: CoachActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      <XStack gap="$2">
        <Button
          label={t("common.message")}
          variant="secondary"
          icon={MessageCircle}
          flexGrow={1}
          onPress={() => router.navigate(`/conversations/${coachId}`)}
        />
        <OnlineButton
          label={t("coaches.challenge")}
          variant="accent"
          icon={Swords}
          flexGrow={2}
          isDisabled={teamId === undefined}
          onPress={() =>
            router.navigate({ pathname: "/challenges/new", params: { coachId, toTeamId: teamId } })
          }
        />
      </XStack>
    </>
  );
}
