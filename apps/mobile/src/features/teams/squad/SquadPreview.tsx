import { fieldLimits } from "@amical/api-client";
import { Banner, Icon, Row, RowGroup } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Minus from "lucide-react-native/icons/minus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlayerRow } from "../PlayerRow";
import type { SquadLine } from "./parseSquad";
import { SHIRT_NUMBER_LIMITS } from "./shirtNumbers";

const PLAYER_LIMITS = { ...SHIRT_NUMBER_LIMITS, ...fieldLimits.PlayerInput.name };

export function SquadPreview({ lines }: { lines: SquadLine[] }): ReactNode {
  const { t } = useTranslation();
  const errorCount = lines.filter((line) => line.kind === "error").length;
  return (
    <>
      {errorCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t("teams.squad.errorCount", { count: errorCount })}
        />
      )}
      <RowGroup>
        {lines.map((line, index) => (
          <SquadLineRow key={index} line={line} />
        ))}
      </RowGroup>
    </>
  );
}

function SquadLineRow({ line }: { line: SquadLine }): ReactNode {
  const { t } = useTranslation();
  switch (line.kind) {
    case "player":
      return <PlayerRow player={line.player} trailing={<Icon icon={Check} color="primary" />} />;
    case "heading":
      return (
        <Row icon={Minus} tone="neutral" title={line.text} subtitle={t("teams.squad.heading")} />
      );
    case "error":
      return (
        <Row
          icon={CircleAlert}
          tone="danger"
          title={line.text}
          subtitle={t(`teams.squad.errors.${line.error}`, PLAYER_LIMITS)}
        />
      );
  }
}
