import { Badge, FLOATING_BUTTON_INSET, FloatingButton, XStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../../../store/hooks";

/** The floating + button. While offline it is disabled, with the reason beside it. */
export function PostButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && (
        <XStack
          position="absolute"
          left={16}
          right={FLOATING_BUTTON_INSET}
          bottom={0}
          height={FLOATING_BUTTON_INSET}
          alignItems="center"
          justifyContent="flex-end"
          pointerEvents="none"
        >
          <Badge tone="warning" label={t("announcements.feed.postNeedsConnection")} />
        </XStack>
      )}
      <FloatingButton
        label={t("announcements.form.title")}
        isDisabled={isOffline}
        onPress={onPress}
      />
    </>
  );
}
