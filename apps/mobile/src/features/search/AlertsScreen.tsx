import { type SavedAlert, useDeleteAlertMutation, useListAlertsQuery } from "@amical/api-client";
import {
  Button,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Screen,
  ScreenScroll,
  type SheetController,
  SkeletonRows,
  Text,
  useSheet,
  useToast,
} from "@amical/ui";
import { router } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { OfflineTag } from "../../components/OfflineTag";
import { OfflineNotice } from "../../components/OnlineButton";
import { QueryView } from "../../components/QueryView";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useIsOffline } from "../../store/hooks";
import { formatAlertCriteria } from "./searchFilters";

const TARGET_ICONS = { coaches: UserRound, teams: Shield };

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListAlertsQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const deleteSheet = useSheet();
  const [alertToDelete, setAlertToDelete] = useState<SavedAlert>();

  function confirmDeletion(alert: SavedAlert): void {
    setAlertToDelete(alert);
    deleteSheet.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t("search.alerts.title")} trailing={<OfflineTag query={query} />} />
      <ScreenScroll refreshControl={refreshControl}>
        <QueryView query={query} skeleton={<SkeletonRows count={3} />}>
          {({ items }) => <AlertList alerts={items} onDelete={confirmDeletion} />}
        </QueryView>
      </ScreenScroll>
      <DeleteAlertSheet sheet={deleteSheet} alert={alertToDelete} />
    </Screen>
  );
}

type AlertListProps = { alerts: SavedAlert[]; onDelete: (alert: SavedAlert) => void };

function AlertList({ alerts, onDelete }: AlertListProps): ReactNode {
  const { t } = useTranslation();
  if (alerts.length === 0) {
    return (
      <EmptyState
        icon={BellPlus}
        title={t("search.alerts.empty.title")}
        message={t("search.alerts.empty.message")}
      >
        <Button
          label={t("search.alerts.empty.action")}
          onPress={() => router.dismissTo("/coach-mode")}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="secondary">{t("search.alerts.description")}</Text>
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            trailing={
              <IconButton
                icon={Trash}
                label={t("search.alerts.delete.label", { criteria: formatAlertCriteria(alert) })}
                onPress={() => onDelete(alert)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function AlertRow({ alert, trailing }: { alert: SavedAlert; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={TARGET_ICONS[alert.target]}
      title={t(`search.alerts.target.${alert.target}`)}
      subtitle={formatAlertCriteria(alert)}
      trailing={trailing}
    />
  );
}

type DeleteAlertSheetProps = { sheet: SheetController; alert: SavedAlert | undefined };

function DeleteAlertSheet({ sheet, alert }: DeleteAlertSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [deleteAlert] = useDeleteAlertMutation();
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t("search.alerts.delete.title")}
      message={t("search.alerts.delete.message")}
      confirmLabel={t("common.delete")}
      isDisabled={isOffline}
      onConfirm={alert && (() => deleteAlert({ id: alert.id }).unwrap())}
      onConfirmed={() => showToast(t("search.alerts.delete.done"))}
    >
      <RowGroup>{alert && <AlertRow alert={alert} />}</RowGroup>
      <OfflineNotice />
    </ConfirmSheet>
  );
}
