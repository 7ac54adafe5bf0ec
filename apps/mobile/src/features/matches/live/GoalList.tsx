import type { MatchDetail } from "@amical/api-client";
import { Badge, Ball, Card, Text, Touchable, XStack, YStack } from "@amical/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatScore } from "../matchLabels";
import { formatMinute } from "./clock";
import { computeScore, type DisplayedGoal, formatScorer } from "./goals";
import { formatSide } from "./sides";

const SIDE_LAYOUTS = {
  home: { flexDirection: "row", textAlign: "left" },
  away: { flexDirection: "row-reverse", textAlign: "right" },
} as const;

type GoalListProps = {
  match: MatchDetail;
  /** In chronological order. */
  goals: DisplayedGoal[];
  onGoalPress?: (goal: DisplayedGoal) => void;
  renderGoalAction?: (goal: DisplayedGoal) => ReactNode;
};

/** Lists `goals` with the running score, latest first: home on the left and away on the right. */
export function GoalList({
  match,
  goals,
  onGoalPress,
  renderGoalAction,
}: GoalListProps): ReactNode {
  const rows = goals.map((goal, index) => {
    const score = formatScore(computeScore(goals.slice(0, index + 1)));
    const summary = <GoalSummary goal={goal} team={formatSide(match, goal.side)} score={score} />;
    return (
      <XStack
        key={goal.clientId}
        flexDirection={SIDE_LAYOUTS[goal.side].flexDirection}
        alignItems="center"
      >
        {onGoalPress ? (
          <Touchable onPress={() => onGoalPress(goal)} style={{ flex: 1 }}>
            {summary}
          </Touchable>
        ) : (
          <YStack accessible flex={1}>
            {summary}
          </YStack>
        )}
        {renderGoalAction?.(goal)}
      </XStack>
    );
  });
  return (
    <Card gap={0} paddingVertical="$1.5">
      {rows.reverse()}
    </Card>
  );
}

type GoalSummaryProps = { goal: DisplayedGoal; team: string; score: string };

function GoalSummary({ goal, team, score }: GoalSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { flexDirection, textAlign } = SIDE_LAYOUTS[goal.side];
  return (
    <XStack flexDirection={flexDirection} alignItems="center" gap="$2" paddingVertical="$1.5">
      <Text variant="captionStrong" color="$colorSecondary" textAlign={textAlign} minWidth={28}>
        {formatMinute(goal.minute)}
      </Text>
      <YStack collapsable={false} role="img" aria-label={team}>
        <Ball size={20} color={goal.ownGoal ? "danger" : "color"} />
      </YStack>
      <YStack flex={1}>
        <Text variant="label" textAlign={textAlign}>
          {formatScorer(goal)}
        </Text>
        <XStack flexDirection={flexDirection} flexWrap="wrap" alignItems="center" columnGap="$2">
          <Text variant="caption">{score}</Text>
          {goal.possibleDuplicate && <Badge tone="warning" label={t("live.timeline.duplicate")} />}
        </XStack>
      </YStack>
      {goal.isPending && <Badge tone="warning" icon={Clock} label={t("live.timeline.pending")} />}
    </XStack>
  );
}
