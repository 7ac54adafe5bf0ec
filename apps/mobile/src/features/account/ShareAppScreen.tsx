import { Button, type CrestTeam, Screen, ScreenScroll, Text, Touchable, YStack } from "@amical/ui";
import ImageIcon from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useAdapters } from "../../adapters/context";
import { ErrorBanner } from "../../components/ErrorBanner";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useAction } from "../../components/useAction";
import { useAppSelector } from "../../store/hooks";
import { selectApiUrl } from "../../store/network";
import { useOwnTeams } from "../teams/useOwnTeams";
import { InvitationCard } from "./InvitationCard";

export function ShareAppScreen(): ReactNode {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const landingPageUrl = useAppSelector(selectApiUrl);
  const cardRef = useRef<View>(null);
  const unnamedTeam: CrestTeam = { club: t("account.share.card.unnamedTeam"), kitColor: "blue" };
  const team = useOwnTeams().currentData?.[0] ?? unnamedTeam;
  const linkSharing = useAction(() =>
    share.shareText(t("account.share.message", { url: landingPageUrl })),
  );
  const imageSharing = useAction(() => share.shareViewAsImage(cardRef));

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={linkSharing.error ?? imageSharing.error} />
          <Button label={t("account.share.link")} icon={Link} onPress={linkSharing.run} />
          <Button
            label={t("account.share.image")}
            variant="secondary"
            icon={ImageIcon}
            isLoading={imageSharing.isRunning}
            onPress={imageSharing.run}
          />
        </>
      }
    >
      <ScreenHeader title={t("profile.settings.shareApp")} />
      <ScreenScroll>
        <Touchable onPress={imageSharing.run}>
          <YStack overflow="hidden" borderRadius="$sheet">
            <InvitationCard ref={cardRef} team={team} url={landingPageUrl} />
          </YStack>
        </Touchable>
        <Text variant="secondary" textAlign="center">
          {t("account.share.explanation")}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
