import { Button, Logo, Text, YStack } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "../../components/LightStatusBar";
import { GrassBackground, WelcomeIllustration } from "./WelcomeIllustration";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} backgroundColor="$pitch">
      <LightStatusBar />
      <GrassBackground />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <YStack
          flexGrow={1}
          gap="$3"
          paddingHorizontal="$6"
          paddingTop={insets.top + 20}
          paddingBottom={insets.bottom + 24}
        >
          <Logo />
          <WelcomeIllustration />
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            fontSize={32}
            lineHeight={38}
            color="$white"
          >
            <Trans
              i18nKey="auth.welcome.title"
              components={{
                emphasis: <Text variant="title" fontSize={32} lineHeight={38} color="$accent" />,
              }}
            />
          </Text>
          <Text color="$white" marginBottom="$3">
            {t("auth.welcome.pitch")}
          </Text>
          <Button
            label={t("auth.signUp.title")}
            variant="accent"
            onPress={() => router.navigate("/sign-up")}
          />
          <Button
            label={t("auth.signIn.title")}
            variant="onDark"
            onPress={() => router.navigate("/sign-in")}
          />
        </YStack>
      </ScrollView>
    </YStack>
  );
}
