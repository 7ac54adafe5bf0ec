import type { CoachSummary } from "@amical/api-client";
import { Avatar, Row, TextButton, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatCoachName } from "../../lib/text";
import { openCoachProfile } from "./openCoachProfile";

type CoachRowProps = { coach: CoachSummary; teamId: string | null; subtitle: string };

/** The coach of the team `teamId`: a link to their profile, beside one to the conversation. */
export function CoachRow({ coach, teamId, subtitle }: CoachRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap="$3">
      <YStack flex={1}>
        <Row
          leading={<Avatar person={coach} size={38} />}
          title={formatCoachName(coach)}
          subtitle={subtitle}
          trailing={null}
          onPress={() => openCoachProfile(coach.id, teamId)}
        />
      </YStack>
      <TextButton
        label={t("common.message")}
        onPress={() => router.navigate(`/conversations/${coach.id}`)}
      />
    </XStack>
  );
}
