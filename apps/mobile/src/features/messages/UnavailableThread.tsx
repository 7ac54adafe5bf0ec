import { Screen, ScreenScroll } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "../../components/NotFoundState";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useAppSelector } from "../../store/hooks";
import { UnsentMessageRow } from "./UnsentMessageRow";
import { selectUnsentMessages } from "./unsentMessages";

/** The thread with a blocked, suspended or deleted coach. Unsent text can still be copied. */
export function UnavailableThread({ coachId }: { coachId: string }): ReactNode {
  const { t } = useTranslation();
  const unsentMessages = useAppSelector(selectUnsentMessages).filter(
    (message) => message.recipientId === coachId,
  );
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <NotFoundState title={t("messages.coachUnavailable")} />
        {unsentMessages.map((message) => (
          <UnsentMessageRow key={message.clientId} message={message} isEditable={false} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
