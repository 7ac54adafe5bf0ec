import { Card, Crest, type CrestTeam, Logo, Text, XStack, YStack } from "@amical/ui";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GrassBackground } from "../auth/WelcomeIllustration";

type InvitationCardProps = { team: CrestTeam; url: string; ref: Ref<View> };

/** The image that invites other coaches: `team` facing an opponent that is yet to be found. */
export function InvitationCard({ team, url, ref }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    // Android cannot capture a view that it has merged into its parent.
    <View ref={ref} collapsable={false}>
      <YStack gap="$4" padding="$5" backgroundColor="$pitch">
        <GrassBackground />
        <YStack gap="$4">
          <Logo />
          <Text variant="title" color="$white">
            {t("account.share.card.title")}
          </Text>
        </YStack>
        {/* The shared image is the same in both themes. */}
        <Card
          rotate="-3deg"
          marginVertical="$1"
          paddingHorizontal="$1"
          borderWidth={0}
          backgroundColor="$white"
        >
          <XStack gap="$1">
            <TeamColumn team={team} label={team.club} />
            <Text variant="figure" marginTop="$3" color="$pitch">
              {t("account.share.card.versus")}
            </Text>
            <TeamColumn team={null} label={t("account.share.card.opponent")} />
          </XStack>
        </Card>
        <YStack gap="$1">
          <Text variant="caption" color="$white">
            {t("account.share.card.tagline")}
          </Text>
          <Text variant="heading" color="$accent">
            {url.replace(/^https?:\/\//, "")}
          </Text>
        </YStack>
      </YStack>
    </View>
  );
}

function TeamColumn({ team, label }: { team: CrestTeam | null; label: string }): ReactNode {
  return (
    <YStack flex={1} alignItems="center" gap="$2">
      <Crest team={team} size={56} />
      <Text variant="label" color="$onAccent" textAlign="center" numberOfLines={2} maxWidth="100%">
        {label}
      </Text>
    </YStack>
  );
}
