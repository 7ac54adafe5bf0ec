import { Text } from "@amical/ui";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";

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
  return (
    <Text
      role="link"
      variant="caption"
      textDecorationLine="underline"
      onPress={() => openLegalPage(page)}
    >
      {children}
    </Text>
  );
}
