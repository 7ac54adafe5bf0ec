import type { MatchSummary } from "@amical/api-client";
import { Section, SkeletonBlock, SkeletonRows, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLoadedItems, type PagedQuery } from "../../../components/query";
import { QueryView } from "../../../components/QueryView";
import { ShowMoreButton } from "../../../components/ShowMoreButton";
import { MatchCard } from "../MatchCard";
import { MatchSection } from "../MatchSection";
import { groupUpcomingMatches } from "./groupUpcomingMatches";

type UpcomingMatchSectionsProps = { query: PagedQuery<MatchSummary>; afterNextMatch: ReactNode };

export function UpcomingMatchSections({
  query,
  afterNextMatch,
}: UpcomingMatchSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { inProgress, needingScore, scheduled, cancelled } = groupUpcomingMatches(
    getLoadedItems(query),
  );
  return (
    <QueryView query={query} skeleton={<UpcomingSkeleton />}>
      {() => (
        <>
          <MatchCardSection title={t("matches.upcoming.inProgress")} matches={inProgress} />
          <MatchSection title={t("matches.upcoming.kickoffPassed")} matches={needingScore} />
          <MatchCardSection title={t("matches.upcoming.next")} matches={scheduled.slice(0, 1)} />
          {afterNextMatch}
          <MatchSection title={t("matches.upcoming.later")} matches={scheduled.slice(1)} />
          <MatchSection title={t("matches.upcoming.cancelled")} matches={cancelled} />
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}

type MatchCardSectionProps = { title: string; matches: MatchSummary[] };

function MatchCardSection({ title, matches }: MatchCardSectionProps): ReactNode {
  if (matches.length === 0) return null;
  return (
    <Section title={title}>
      {matches.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </Section>
  );
}

function UpcomingSkeleton(): ReactNode {
  return (
    <YStack gap="$4" paddingTop="$2">
      <SkeletonBlock width={130} />
      <SkeletonBlock height={156} borderRadius="$card" />
      <SkeletonRows count={3} />
    </YStack>
  );
}
