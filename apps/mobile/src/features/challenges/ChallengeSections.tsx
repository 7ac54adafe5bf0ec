import { enumValues, useChallengePagesInfiniteQuery } from "@amical/api-client";
import { Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "../../components/ErrorBanner";
import { getLoadedItems } from "../../components/query";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { PendingChallengeCard } from "./PendingChallengeCard";

/** The pending challenges, received then sent. It renders nothing when there is none. */
export function ChallengeSections(): ReactNode {
  const { t } = useTranslation();
  const challengesQuery = useChallengePagesInfiniteQuery({});
  if (!challengesQuery.currentData)
    return <ErrorBanner error={challengesQuery.error} onRetry={challengesQuery.refetch} />;
  return (
    <>
      {enumValues.ChallengeDirection.map((direction) => {
        const challenges = getLoadedItems(challengesQuery).filter(
          (challenge) => challenge.direction === direction,
        );
        if (challenges.length === 0) return null;
        return (
          <Section
            key={direction}
            title={t(`challenges.sections.${direction}`, { count: challenges.length })}
          >
            {challenges.map((challenge) => (
              <PendingChallengeCard key={challenge.id} challenge={challenge} />
            ))}
          </Section>
        );
      })}
      <ShowMoreButton query={challengesQuery} />
    </>
  );
}
