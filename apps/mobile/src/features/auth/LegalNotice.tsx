import { Text } from "@amical/ui";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { Text as NativeText } from "react-native";

import { type LegalPage, useOpenLegalPage } from "./useOpenLegalPage";

export function LegalNotice(): ReactNode {
  return (
    <Text variant="caption">
      <Trans
        i18nKey="auth.signUp.legalNotice"
        components={{ terms: <LegalLink page="terms" />, privacy: <LegalLink page="privacy" /> }}
      />
    </Text>
  );
}

function LegalLink({ page, children }: { page: LegalPage; children?: ReactNode }): ReactNode {
  const openLegalPage = useOpenLegalPage();
  // Tamagui's Text has no native `onPress`, which a screen reader needs to activate the link.
  return (
    <NativeText role="link" onPress={() => openLegalPage(page)}>
      <Text variant="caption" textDecorationLine="underline">
        {children}
      </Text>
    </NativeText>
  );
}
