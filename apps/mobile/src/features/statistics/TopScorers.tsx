import type { PlayerSeason } from "@amical/api-client";
import { Badge, RowGroup, Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlayerRow } from "../teams/PlayerRow";

export function TopScorers({ players }: { players: PlayerSeason[] }): ReactNode {
  const { t } = useTranslation();
  if (players.length === 0) return null;
  return (
    <Section title={t("statistics.topScorers.title")}>
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            trailing={
              <Badge
                tone="success"
                label={t("statistics.topScorers.goalCount", { count: player.goalCount })}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
