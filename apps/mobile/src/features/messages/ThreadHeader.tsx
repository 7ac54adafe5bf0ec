import { IconButton, Text, Touchable, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import type { Query } from "../../components/query";
import { goBack } from "../../lib/navigation";
import { useAppSelector } from "../../store/hooks";
import { ModerationMenuButton } from "../moderation/ModerationMenuButton";
import { formatCorrespondentName, selectCorrespondent } from "./correspondent";
import { CorrespondentAvatar } from "./CorrespondentAvatar";

type ThreadHeaderProps = {
  coachId: string;
  club: string | null | undefined;
  historyQuery: Query<unknown>;
};

export function ThreadHeader({ coachId, club, historyQuery }: ThreadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const coach = useAppSelector((state) => selectCorrespondent(state, coachId));
  return (
    <XStack
      alignItems="center"
      gap="$1"
      paddingHorizontal="$1.5"
      paddingVertical="$2"
      borderBottomWidth={1}
      borderColor="$borderColor"
    >
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />
      <Touchable
        accessibilityHint={t("messages.openProfile")}
        onPress={() => router.navigate(`/coaches/${coachId}`)}
        style={{ flex: 1, flexDirection: "row", alignItems: "center", gap: 10 }}
      >
        <CorrespondentAvatar coach={coach} />
        <YStack flex={1} alignItems="flex-start">
          <Text variant="cardTitle" numberOfLines={1} maxWidth="100%">
            {formatCorrespondentName(coach)}
          </Text>
          <OfflineTag query={historyQuery}>
            {club ? (
              <Text variant="caption" numberOfLines={1} maxWidth="100%">
                {club}
              </Text>
            ) : null}
          </OfflineTag>
        </YStack>
      </Touchable>
      {coach && (
        <ModerationMenuButton coach={coach} reportSubject={{ type: "conversation", id: coachId }} />
      )}
    </XStack>
  );
}
