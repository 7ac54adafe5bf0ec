import { Badge, brandColors, Card, Crest, type CrestTeam, Text, XStack, YStack } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

export function GrassBackground(): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 11"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="grass" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={brandColors.pitch} />
          <Stop offset="1" stopColor={brandColors.pitchDark} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={11} fill="url(#grass)" />
      <Path d="M0.5 0v11" stroke={brandColors.white} strokeOpacity={0.035} strokeDasharray="1 1" />
    </Svg>
  );
}

/** A drawing of a confirmed match on the centre circle. */
export function WelcomeIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack aria-hidden flexGrow={1} minHeight={220} justifyContent="center">
      <YStack position="absolute" left={-24} right={-24} height={2} backgroundColor="$whiteMuted" />
      <YStack
        position="absolute"
        alignSelf="center"
        width={236}
        height={236}
        borderRadius="$round"
        borderWidth={2}
        borderColor="$whiteMuted"
      />
      <Card
        rotate="-3deg"
        paddingHorizontal="$2"
        borderWidth={0}
        boxShadow="0 18px 36px rgba(0, 0, 0, 0.3)"
      >
        <XStack>
          <IllustrationTeam team={{ club: "ES Montreuil", kitColor: "blue" }} name="U13 A" />
          <YStack alignItems="center" paddingTop="$1">
            <Text variant="caption">{t("enums.weekday.saturday")}</Text>
            <Text variant="figure">10:30</Text>
          </YStack>
          <IllustrationTeam team={{ club: "FC Vincennes", kitColor: "red" }} name="U13 B" />
        </XStack>
        <XStack justifyContent="center">
          <Badge tone="success" icon={Check} label={t("auth.welcome.matchConfirmed")} />
        </XStack>
      </Card>
    </YStack>
  );
}

function IllustrationTeam({ team, name }: { team: CrestTeam; name: string }): ReactNode {
  return (
    <YStack flex={1} alignItems="center" gap="$1">
      <Crest team={team} size={56} />
      <Text variant="cardTitle" fontSize={14} textAlign="center" marginTop="$1">
        {team.club}
      </Text>
      <Text variant="caption">{name}</Text>
    </YStack>
  );
}
