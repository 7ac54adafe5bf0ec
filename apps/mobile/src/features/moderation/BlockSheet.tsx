import { type CoachSummary, useListSharedOpenItemsQuery } from "@amical/api-client";
import type { SheetController } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { OpenItemList } from "./OpenItemList";

type BlockSheetProps = {
  sheet: SheetController;
  coach: Pick<CoachSummary, "id" | "firstName">;
  onConfirmed: () => void;
};

export function BlockSheet({ sheet, coach, onConfirmed }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t("moderation.block.title", { name: coach.firstName })}
      message={t("moderation.block.message")}
      confirmLabel={t("moderation.block.confirm")}
      onConfirmed={onConfirmed}
    >
      <SharedOpenItems coachId={coach.id} />
    </ConfirmSheet>
  );
}

/** A component of its own, so that the list is fetched each time the sheet opens. */
function SharedOpenItems({ coachId }: { coachId: string }): ReactNode {
  const openItemsQuery = useListSharedOpenItemsQuery({ id: coachId });
  return <OpenItemList query={openItemsQuery} />;
}
