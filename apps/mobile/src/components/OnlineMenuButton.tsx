import { IconButton, type MenuItem, MenuSheet, useSheet } from "@amical/ui";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../store/hooks";

type OnlineMenuButtonProps = { title: string; items: MenuItem[]; isOnDark?: boolean };

/** The "…" button of a header and its menu, whose items all need the server. */
export function OnlineMenuButton({ title, items, isOnDark }: OnlineMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const disabledReason = useIsOffline() ? t("common.needsConnection") : undefined;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("common.moreActions")}
        variant={isOnDark ? "onDark" : "plain"}
        onPress={sheet.open}
      />
      <MenuSheet
        sheet={sheet}
        title={title}
        items={items.map((item) => ({ ...item, disabledReason }))}
      />
    </>
  );
}
