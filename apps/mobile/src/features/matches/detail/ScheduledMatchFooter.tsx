import type { MatchDetail } from "@amical/api-client";
import { Text, XStack } from "@amical/ui";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { OnlineButton } from "../../../components/OnlineButton";
import { useAction } from "../../../components/useAction";
import { SECOND_MS } from "../../../lib/dates";
import { useAppDispatch, useServerNow } from "../../../store/hooks";
import { sendClockCommand } from "../../../store/realtime/commands";
import { formatStartAvailability } from "../kickoffLabels";
import { MATCH_DURATION_MS } from "./matchExports";

type ScheduledMatchFooterProps = { match: MatchDetail; onNotPlayed: () => void };

export function ScheduledMatchFooter({ match, onNotPlayed }: ScheduledMatchFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useServerNow(SECOND_MS);
  // The reply stores the live match, for which the screen redirects.
  const start = useAction(() => dispatch(sendClockCommand("match.start", match.id)));
  const canStart = now >= Date.parse(match.startAllowedAt);
  const msSinceKickoff = now - Date.parse(match.kickoff);
  const isProbablyOver = msSinceKickoff >= MATCH_DURATION_MS;
  return (
    <>
      {!canStart && (
        <Text variant="caption" textAlign="center">
          {formatStartAvailability(match, now)}
        </Text>
      )}
      <ActionButton
        label={t("matches.start.action")}
        variant={isProbablyOver ? "secondary" : "primary"}
        icon={Play}
        isIconFilled
        isDisabled={!canStart}
        action={start}
      />
      {msSinceKickoff >= 0 && (
        <XStack gap="$2">
          <OnlineButton
            label={t("matches.notPlayed.action")}
            variant="secondary"
            flexGrow={1}
            onPress={onNotPlayed}
          />
          <OnlineButton
            label={t("matches.enterScore")}
            variant={isProbablyOver ? "primary" : "secondary"}
            flexGrow={1}
            onPress={() => router.navigate(`/matches/${match.id}/result`)}
          />
        </XStack>
      )}
    </>
  );
}
