import {
  type LineupInput,
  type LineupPlayer,
  type MatchDetail,
  useReplaceLineupMutation,
} from "@amical/api-client";
import { Card, Screen, ScreenScroll, useToast } from "@amical/ui";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { DiscardGuard } from "../../components/form/DiscardGuard";
import { OfflineTag } from "../../components/OfflineTag";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenTitle } from "../../components/ScreenTitle";
import { useAction } from "../../components/useAction";
import { formatLongDate } from "../../lib/dates";
import { goBack } from "../../lib/navigation";
import { joinDetails } from "../../lib/text";
import { formatClub } from "../matches/matchLabels";
import { getCrestTeam, getOpponentTeam, getOwnTeam } from "../matches/matchTeams";
import { TeamHeading } from "../teams/TeamHeading";
import { LineupField } from "./LineupField";

type LineupFormProps = { match: MatchDetail; players: LineupPlayer[] };

export function LineupForm({ match, players }: LineupFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const opponentTeam = getOpponentTeam(match);
  const [replaceLineup] = useReplaceLineupMutation();
  const { control, handleSubmit } = useForm<LineupInput>({
    // A refetch replaces a cached lineup, unless the coach has already changed it.
    values: { playerIds: players.filter((player) => player.played).map((player) => player.id) },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const submission = useAction(
    handleSubmit(async (values) => {
      // A ticked player can have left the squad since, and then has no row to untick.
      const playerIds = values.playerIds.filter((id) => players.some((player) => player.id === id));
      await replaceLineup({ id: match.id, lineupInput: { playerIds } }).unwrap();
      void notificationAsync(NotificationFeedbackType.Success);
      showToast(t("statistics.lineup.saved"));
      goBack();
    }),
  );

  return (
    <Screen footer={<ActionButton label={t("common.save")} action={submission} />}>
      <ScreenHeader
        title={t("statistics.playingTime.title")}
        navigationKind="close"
        trailing={<OfflineTag />}
      />
      <ScreenScroll>
        <ScreenTitle
          title={t("statistics.lineup.title")}
          subtitle={t("statistics.lineup.privacy")}
        />
        <Card>
          <TeamHeading
            team={getCrestTeam(opponentTeam)}
            title={t("statistics.lineup.opponent", { club: formatClub(opponentTeam) })}
            subtitle={joinDetails(getOwnTeam(match).name, formatLongDate(match.date))}
          />
        </Card>
        <LineupField control={control} players={players} />
      </ScreenScroll>
      <DiscardGuard control={control} />
    </Screen>
  );
}
