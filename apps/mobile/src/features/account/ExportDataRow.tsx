import { useRequestDataExportMutation } from "@amical/api-client";
import { Row, Text, useSheet, useToast } from "@amical/ui";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useIsOffline } from "../../store/hooks";
import { useOwnCoach } from "../auth/useOwnCoach";

export function ExportDataRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const coach = useOwnCoach();
  const [requestDataExport] = useRequestDataExportMutation();
  return (
    <>
      <Row
        icon={Download}
        title={t("account.export.title")}
        subtitle={isOffline ? t("common.needsConnection") : undefined}
        isDisabled={isOffline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("account.export.title")}
        message={t("account.export.message")}
        confirmLabel={t("account.export.confirm")}
        variant="primary"
        onConfirm={() => requestDataExport().unwrap()}
        onConfirmed={() => showToast(t("account.export.done"))}
      >
        <Text variant="cardTitle">{coach?.email}</Text>
      </ConfirmSheet>
    </>
  );
}
