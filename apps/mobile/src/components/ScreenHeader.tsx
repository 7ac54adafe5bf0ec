import { IconButton, Text, XStack } from "@amical/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../lib/navigation";

type ScreenHeaderProps = {
  title?: string;
  /** A form has a close button, and any other screen a back button. */
  navigationKind?: "back" | "close";
  isOnDark?: boolean;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  navigationKind = "back",
  isOnDark,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack
      minHeight="$control"
      alignItems="center"
      justifyContent="space-between"
      paddingHorizontal="$1.5"
    >
      <IconButton
        icon={navigationKind === "close" ? X : ChevronLeft}
        label={t(`common.${navigationKind}`)}
        variant={isOnDark ? "onDark" : "plain"}
        onPress={goBack}
      />
      {title ? (
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          color={isOnDark ? "$white" : "$color"}
          textAlign="center"
          flex={1}
        >
          {title}
        </Text>
      ) : null}
      <XStack minWidth="$touchTarget" alignItems="center" justifyContent="flex-end">
        {trailing}
      </XStack>
    </XStack>
  );
}
