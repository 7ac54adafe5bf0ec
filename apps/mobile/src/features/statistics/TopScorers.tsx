import type { PlayerSeason } from "@amical/api-client";
import { Badge, Row, RowGroup, Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShirtNumber } from "../teams/ShirtNumber";

export function TopScorers({ players }: { players: PlayerSeason[] }): ReactNode {
  const { t } = useTranslation();
  if (players.length === 0) return null;
  return (
    <Section title={t("statistics.topScorers.title")}>
      <RowGroup>
        {players.map((player) => (
          <Row
            key={player.id}
            title={player.name}
            leading={<ShirtNumber number={player.number} />}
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
