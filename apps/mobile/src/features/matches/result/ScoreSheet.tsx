import type { MatchDetail, ScoreReportInput } from "@amical/api-client";
import { Sheet, type SheetController, Text } from "@amical/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { formatScore } from "../matchLabels";
import { ScoreSteppers } from "./ScoreSteppers";
import { useReportScore } from "./useReportScore";

type ScoreSheetProps = { sheet: SheetController; match: MatchDetail };

/** Takes another score than the coach's own report or, without one, than the opponent's. */
export function ScoreSheet({ sheet, match }: ScoreSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={t("result.sheet.title")}>
      <ScoreForm sheet={sheet} match={match} />
    </Sheet>
  );
}

function ScoreForm({ sheet, match }: ScoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const reportedScore = match.ownReport ?? match.opponentReport ?? match;
  const [score, setScore] = useState<ScoreReportInput>(reportedScore);
  const report = useReportScore(match.id, score, sheet);
  return (
    <>
      <Text variant="secondary">{t("result.sheet.message")}</Text>
      <ScoreSteppers match={match} score={score} onChange={setScore} />
      <ActionButton
        action={report}
        label={t("result.submit", { score: formatScore(score) })}
        isDisabled={
          score.homeScore === reportedScore.homeScore && score.awayScore === reportedScore.awayScore
        }
      />
    </>
  );
}
