import type { MatchDetail } from "@amical/api-client";
import { Badge, Ball, Card, Text, Touchable, XStack, YStack } from "@amical/ui";
import Clock from "lucide-react-native/icons/clock";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../../lib/text";
import { formatScore } from "../matchLabels";
import { formatMinute } from "./clock";
import { computeScore, type DisplayedGoal, formatGoal, formatScorer } from "./goals";

type GoalListProps = {
  match: MatchDetail;
  /** In chronological order. */
  goals: DisplayedGoal[];
  onGoalPress?: (goal: DisplayedGoal) => void;
  renderGoalFooter?: (goal: DisplayedGoal) => ReactNode;
};

/** Lists `goals` with the running score, latest first: home on the left and away on the right. */
export function GoalList({
  match,
  goals,
  onGoalPress,
  renderGoalFooter,
}: GoalListProps): ReactNode {
  const { t } = useTranslation();
  const rows = goals.map((goal, index) => {
    const score = formatScore(computeScore(goals.slice(0, index + 1)));
    const label = joinDetails(
      formatGoal(goal, match),
      score,
      goal.isPending && t("live.timeline.pending"),
    );
    const row = <GoalRow goal={goal} score={score} />;
    return (
      <Fragment key={goal.clientId}>
        {onGoalPress ? (
          <Touchable aria-label={label} onPress={() => onGoalPress(goal)}>
            {row}
          </Touchable>
        ) : (
          <YStack accessible role="group" aria-label={label}>
            {row}
          </YStack>
        )}
        {renderGoalFooter?.(goal)}
      </Fragment>
    );
  });
  return (
    <Card gap={0} paddingVertical="$1.5">
      {rows.reverse()}
    </Card>
  );
}

function GoalRow({ goal, score }: { goal: DisplayedGoal; score: string }): ReactNode {
  const { t } = useTranslation();
  const isHome = goal.side === "home";
  const textAlign = isHome ? "left" : "right";
  return (
    <XStack
      flexDirection={isHome ? "row" : "row-reverse"}
      alignItems="center"
      gap="$2"
      paddingVertical="$1.5"
    >
      <Text variant="captionStrong" color="$colorSecondary" textAlign={textAlign} minWidth={28}>
        {formatMinute(goal.minute)}
      </Text>
      <Ball size={20} color={goal.ownGoal ? "danger" : "color"} />
      <YStack flex={1}>
        <Text variant="label" textAlign={textAlign}>
          {formatScorer(goal)}
        </Text>
        <Text variant="caption" textAlign={textAlign}>
          {score}
        </Text>
      </YStack>
      {goal.isPending && <Badge tone="warning" icon={Clock} label={t("live.timeline.pending")} />}
    </XStack>
  );
}
