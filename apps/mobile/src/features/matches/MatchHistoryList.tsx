import { type MatchSummary, useMatchPagesInfiniteQuery } from "@amical/api-client";
import {
  Button,
  Chip,
  EmptyState,
  RowGroup,
  Section,
  SkeletonRows,
  XStack,
  YStack,
} from "@amical/ui";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { PagedList } from "../../components/PagedList";
import { getLoadedItems } from "../../components/query";
import { formatMonthAndYear } from "../../lib/dates";
import { formatTeamName } from "../teams/teamLabels";
import { useOwnTeams } from "../teams/useOwnTeams";
import { MatchRow } from "./MatchRow";

export function MatchHistoryList(): ReactNode {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState<string>();
  const query = useMatchPagesInfiniteQuery({ view: "history", teamId });
  const firstMatchesOfMonth = new Set(getLoadedItems(query).filter(isFirstOfMonth));
  return (
    <>
      <TeamFilter teamId={teamId} onChange={setTeamId} />
      <PagedList
        // A new key resets the scroll position.
        key={teamId}
        query={query}
        getKey={(match) => match.id}
        renderItem={(match) => (
          <HistoryItem match={match} hasMonthHeading={firstMatchesOfMonth.has(match)} />
        )}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            icon={Trophy}
            title={t(teamId ? "matches.history.emptyTeamTitle" : "matches.history.emptyTitle")}
            message={t("matches.history.emptyMessage")}
          >
            <Button label={t("matches.findMatch")} onPress={() => router.navigate("/")} />
          </EmptyState>
        }
      />
    </>
  );
}

function isFirstOfMonth(match: MatchSummary, index: number, matches: MatchSummary[]): boolean {
  const previousMatch = matches[index - 1];
  return !previousMatch || !isSameMonth(parseISO(match.date), parseISO(previousMatch.date));
}

type HistoryItemProps = { match: MatchSummary; hasMonthHeading: boolean };

function HistoryItem({ match, hasMonthHeading }: HistoryItemProps): ReactNode {
  return (
    <>
      {hasMonthHeading && <Section title={formatMonthAndYear(match.date)} />}
      <RowGroup>
        <MatchRow match={match} />
      </RowGroup>
    </>
  );
}

type TeamFilterProps = { teamId?: string; onChange: (teamId?: string) => void };

function TeamFilter({ teamId, onChange }: TeamFilterProps): ReactNode {
  const { t } = useTranslation();
  const teams = useOwnTeams().currentData ?? [];
  if (teams.length < 2) return null;
  const hasSeveralClubs = new Set(teams.map((team) => team.club)).size > 1;
  return (
    <YStack paddingTop="$1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <XStack
          role="radiogroup"
          aria-label={t("matches.history.filter")}
          gap="$2"
          paddingHorizontal="$4"
        >
          <Chip
            role="radio"
            label={t("matches.history.allTeams")}
            isSelected={teamId === undefined}
            onPress={() => onChange(undefined)}
          />
          {teams.map((team) => (
            <Chip
              key={team.id}
              role="radio"
              label={hasSeveralClubs ? formatTeamName(team) : team.name}
              isSelected={team.id === teamId}
              onPress={() => onChange(team.id)}
            />
          ))}
        </XStack>
      </ScrollView>
    </YStack>
  );
}
