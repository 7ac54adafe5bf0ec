import {
  type AnnouncementDetail,
  type EligibleTeam,
  useCreateInterestMutation,
} from "@amical/api-client";
import { Crest, Text, TextButton, useToast, XStack, YStack } from "@amical/ui";
import { notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { useAction } from "../../../components/useAction";
import { MatchWarnings } from "../../matches/MatchWarnings";
import { usePushPrompt } from "../../notifications/usePushPrompt";

type InterestOfferProps = {
  announcement: AnnouncementDetail;
  eligibleTeam: EligibleTeam;
  onChangeTeam?: () => void;
};

/** "I'm interested", below the team, the venue and the warnings that it commits to. */
export function InterestOffer({
  announcement,
  eligibleTeam: { team, venue, warnings },
  onChangeTeam,
}: InterestOfferProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const promptForPush = usePushPrompt();
  const [createInterest] = useCreateInterestMutation();
  const creation = useAction(async () => {
    await createInterest({ id: announcement.id, interestCreation: { teamId: team.id } }).unwrap();
    void notificationAsync();
    showToast(t("announcements.interest.sent"));
    promptForPush();
  });

  return (
    <>
      <XStack alignItems="center" gap="$3">
        <Crest team={team} size={34} />
        <YStack flex={1}>
          <Text variant="label">{t("announcements.interest.withTeam", { team: team.name })}</Text>
          <Text variant="caption">{t("announcements.interest.venue", { place: venue.place })}</Text>
        </YStack>
        {onChangeTeam && (
          <TextButton label={t("announcements.interest.changeTeam")} onPress={onChangeTeam} />
        )}
      </XStack>
      <MatchWarnings warnings={warnings} opponentCategory={announcement.team.category} />
      <ActionButton label={t("announcements.interest.action")} action={creation} />
    </>
  );
}
