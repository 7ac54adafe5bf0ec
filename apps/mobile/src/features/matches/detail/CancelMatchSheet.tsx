import { fieldLimits, useCancelMatchMutation } from "@amical/api-client";
import { type SheetController, TextField, useToast } from "@amical/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { buildTextSchema } from "../../../lib/validation";

const reasonSchema = buildTextSchema(fieldLimits.MatchCancellation.reason);

type CancelMatchSheetProps = {
  sheet: SheetController;
  matchId: string;
  /** Selects the wording. Both kinds send the same request. */
  kind: "cancel" | "notPlayed";
};

export function CancelMatchSheet({ sheet, matchId, kind }: CancelMatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [cancelMatch] = useCancelMatchMutation();
  const [reasonText, setReasonText] = useState("");
  const reason = reasonSchema.safeParse(reasonText);

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t(`matches.${kind}.title`)}
      message={t(`matches.${kind}.message`)}
      confirmLabel={t("matches.cancel.action")}
      cancelLabel={t("matches.cancel.keep")}
      isDisabled={!reason.success}
      onConfirm={() => cancelMatch({ id: matchId, body: { reason: reason.data } }).unwrap()}
      onConfirmed={() => showToast(t("matches.cancel.done"))}
    >
      <TextField
        label={t("matches.cancel.reason")}
        placeholder={t("matches.cancel.reasonPlaceholder")}
        value={reasonText}
        onChangeText={setReasonText}
        error={reason.error?.issues[0]?.message}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
