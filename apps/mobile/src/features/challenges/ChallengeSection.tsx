import { type ChallengeDirection, useChallengePagesInfiniteQuery } from "@amical/api-client";
import { Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLoadedItems } from "../../components/query";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { PendingChallengeCard } from "./PendingChallengeCard";

/** The pending challenges in one direction. It renders nothing when there is none. */
export function ChallengeSection({ direction }: { direction: ChallengeDirection }): ReactNode {
  const { t } = useTranslation();
  const challengesQuery = useChallengePagesInfiniteQuery({ direction });
  const challenges = getLoadedItems(challengesQuery);
  if (challenges.length === 0) return null;
  return (
    <Section title={t(`challenges.sections.${direction}`, { count: challenges.length })}>
      {challenges.map((challenge) => (
        <PendingChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      <ShowMoreButton query={challengesQuery} />
    </Section>
  );
}
