import { Text } from "@amical/ui";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";
import { Text as InlineText } from "react-native";

import { useOpenLegalPage } from "./useOpenLegalPage";

const LINK_STYLE = { textDecorationLine: "underline" } as const;

export function LegalNotice(): ReactNode {
  const openLegalPage = useOpenLegalPage();
  return (
    <Text variant="caption">
      <Trans
        i18nKey="auth.signUp.legalNotice"
        components={{
          terms: (
            <InlineText role="link" style={LINK_STYLE} onPress={() => openLegalPage("terms")} />
          ),
          privacy: (
            <InlineText role="link" style={LINK_STYLE} onPress={() => openLegalPage("privacy")} />
          ),
        }}
      />
    </Text>
  );
}
