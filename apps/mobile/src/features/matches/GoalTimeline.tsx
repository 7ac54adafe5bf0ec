import type { MatchDetail } from "@amical/api-client";
import { Banner, Section } from "@amical/ui";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GoalList } from "./live/GoalList";
import { computeScore } from "./live/goals";
import { formatScore } from "./matchLabels";

/** The goals of a finished match. It renders nothing for a goalless draw. */
export function GoalTimeline({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const hasGoals = match.goals.length > 0;
  if (!hasGoals && !match.scoreDiffersFromGoals) return null;
  return (
    <Section title={t("live.timeline.title")}>
      {hasGoals && <GoalList match={match} goals={match.goals} />}
      {match.scoreDiffersFromGoals && (
        <Banner
          tone="neutral"
          icon={Info}
          message={
            hasGoals
              ? t("live.timeline.scoreDiffers", {
                  confirmedScore: formatScore(match),
                  recordedScore: formatScore(computeScore(match.goals)),
                })
              : t("live.timeline.noRecordedGoals")
          }
        />
      )}
    </Section>
  );
}
