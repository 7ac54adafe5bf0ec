import type { TeamProfile } from "@amical/api-client";
import { Card, Crest, PitchLines, Row, Text, XStack, YStack } from "@amical/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { formatDistance, joinDetails } from "../../lib/text";
import { useIsOffline } from "../../store/hooks";
import { formatCommune, removeCommuneSuffix } from "../places/address";
import { DirectionsButton } from "../places/DirectionsButton";
import { formatTeamName } from "../teams/teamLabels";

export const MAP_HEIGHT = 168;

/** The address of a team's ground, below its map when the map can be displayed. */
export function GroundCard({ team }: { team: TeamProfile }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Card gap={0} padding={0} overflow="hidden">
      {/* Reconnecting or selecting another team remounts a map that failed, which retries it. */}
      {isOffline ? <GroundHeading team={team} /> : <MapOrHeading key={team.id} team={team} />}
      <YStack paddingHorizontal={14}>
        <Row
          title={removeCommuneSuffix(team.groundAddress, team.groundCommune)}
          subtitle={joinDetails(
            formatCommune(team.groundCommune, team.groundDepartmentCode),
            formatDistance(team.distanceKm),
          )}
          trailing={<DirectionsButton address={team.groundAddress} />}
        />
      </YStack>
    </Card>
  );
}

function MapOrHeading({ team }: { team: TeamProfile }): ReactNode {
  const { t } = useTranslation();
  const { GroundMap } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (!GroundMap || hasFailed) return <GroundHeading team={team} />;
  return (
    <YStack
      accessible
      role="img"
      aria-label={t("coaches.mapLabel", { address: team.groundAddress })}
      height={MAP_HEIGHT}
      backgroundColor="$surfaceMuted"
    >
      <GroundMap lat={team.groundLat} lng={team.groundLng} onError={() => setHasFailed(true)} />
    </YStack>
  );
}

function GroundHeading({ team }: { team: TeamProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap="$3" minHeight={104} padding={14} backgroundColor="$navy">
      <PitchLines />
      <Crest team={team} size={44} />
      <YStack flex={1} gap="$1">
        <Text variant="section" color="$whiteSecondary">
          {t("coaches.homeGround")}
        </Text>
        <Text variant="heading" color="$white">
          {formatTeamName(team)}
        </Text>
      </YStack>
    </XStack>
  );
}
