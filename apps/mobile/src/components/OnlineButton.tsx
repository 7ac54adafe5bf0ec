import { Button, type ButtonProps, Icon, Text, XStack } from "@amical/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../store/hooks";

/** A button whose action needs the server. Render one `OfflineNotice` beside it. */
export function OnlineButton({ isDisabled, ...buttonProps }: ButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return <Button {...buttonProps} isDisabled={isOffline || isDisabled} />;
}

/** Says why the `OnlineButton`s beside it are disabled. It renders nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <XStack alignItems="center" justifyContent="center" gap="$1.5">
      <Icon icon={CloudOff} size={15} color="warning" />
      <Text variant="captionStrong" color="$warning" flexShrink={1}>
        {t("common.needsConnection")}
      </Text>
    </XStack>
  );
}
