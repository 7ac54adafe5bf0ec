import { type MatchDetail, useListLeastUsedPlayersQuery } from "@amical/api-client";
import { Button, RowGroup, Section, Text, useToast } from "@amical/ui";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { PlayerRow } from "../../teams/PlayerRow";
import { MatchSection } from "../MatchSection";
import { formatMatchDetails } from "./matchExports";
import { MatchFacts } from "./MatchFacts";

export function ScheduledMatchBody({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MatchFacts match={match} />
      <SendDetailsButton match={match} />
      {match.lastMeeting && (
        <MatchSection title={t("matches.lastMeeting")} matches={[match.lastMeeting]} />
      )}
      <LeastUsedPlayerSection matchId={match.id} />
    </>
  );
}

function SendDetailsButton({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const showToast = useToast();
  return (
    <Button
      label={t("matches.details.send")}
      variant="secondary"
      icon={Share}
      onPress={() =>
        share
          .shareText(formatMatchDetails(match))
          .catch(() => showToast(t("matches.shareFailed"), "danger"))
      }
    />
  );
}

function LeastUsedPlayerSection({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const players = useListLeastUsedPlayersQuery({ id: matchId }).currentData?.items ?? [];
  if (players.length === 0) return null;
  return (
    <Section title={t("matches.leastUsed.title")}>
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            trailing={
              <Text variant="caption">
                {t("statistics.playingTime.matchCount", { count: player.matchCount })}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
