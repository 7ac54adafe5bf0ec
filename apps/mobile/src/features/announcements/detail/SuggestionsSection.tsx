import {
  type AnnouncementDetail,
  type SuggestedOpponent,
  type TeamSummary,
  useListSuggestedOpponentsQuery,
} from "@amical/api-client";
import { Badge, BadgeRow, Card, Section, SkeletonCards, XStack } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "../../../components/ErrorBanner";
import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";
import { OpponentHeading } from "./OpponentHeading";

/** The teams that the poster can challenge for the slot of `announcement`. */
export function SuggestionsSection({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { id, teamId, date, time, side, place, lat, lng } = announcement;
  const venueParams = side === "home" ? { place, lat, lng } : { venue: "their_ground" };
  const { currentData, error, refetch } = useListSuggestedOpponentsQuery({ id });

  function openChallengeForm({ id: toTeamId, coachId }: TeamSummary): void {
    router.navigate({
      pathname: "/challenges/new",
      params: { coachId, toTeamId, fromTeamId: teamId, date, time, ...venueParams },
    });
  }

  if (!currentData)
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonCards count={1} />;
  if (currentData.items.length === 0) return null;
  return (
    <Section title={t("announcements.suggestions.title")}>
      <OfflineNotice />
      {currentData.items.map((suggestion) => (
        <SuggestionCard
          key={suggestion.team.id}
          suggestion={suggestion}
          onChallenge={() => openChallengeForm(suggestion.team)}
        />
      ))}
    </Section>
  );
}

type SuggestionCardProps = { suggestion: SuggestedOpponent; onChallenge: () => void };

function SuggestionCard({ suggestion, onChallenge }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const buttonLabel = t("announcements.suggestions.challenge");
  return (
    <Card>
      <OpponentHeading opponent={suggestion} />
      <XStack flexWrap="wrap" alignItems="flex-end" justifyContent="flex-end" gap="$3">
        <BadgeRow flexGrow={1} flexBasis={200} alignSelf="center">
          {suggestion.reasons.map((reason) => (
            <Badge
              key={reason}
              tone={reason === "same_level" ? "success" : "neutral"}
              label={t(`announcements.reason.${reason}`)}
            />
          ))}
        </BadgeRow>
        <OnlineButton
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel}, ${suggestion.team.club}`}
          variant="accent"
          size="compact"
          onPress={onChallenge}
        />
      </XStack>
    </Card>
  );
}
