import { api, useGetOwnCoachQuery, useUpdateOwnCoachMutation } from "@amical/api-client";
import {
  Row,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  SwitchRow,
  Text,
  useToast,
} from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "../../components/OnlineButton";
import { QueryView } from "../../components/QueryView";
import { ScreenHeader } from "../../components/ScreenHeader";
import { getErrorMessage } from "../../lib/apiError";
import { useAppDispatch, useIsOffline } from "../../store/hooks";
import { useOwnCoach } from "../auth/useOwnCoach";
import { PushPermissionBanner } from "./PushPermissionBanner";

type SettingName = "notifyNewMatch" | "notifyNewCoach" | "notifyByMail";

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetOwnCoachQuery();
  return (
    <Screen>
      <ScreenHeader title={t("profile.settings.notifications")} />
      <ScreenScroll>
        <PushPermissionBanner />
        <QueryView query={query}>{() => <SettingSections />}</QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function SettingSections(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      <Section title={t("notifications.settings.discovery")}>
        <RowGroup>
          <SettingRow name="notifyNewMatch" />
          <SettingRow name="notifyNewCoach" />
          <Row
            title={t("profile.settings.alerts")}
            subtitle={t("notifications.settings.alerts")}
            onPress={() => router.navigate("/alerts")}
          />
        </RowGroup>
      </Section>
      <Section title={t("notifications.settings.ownMatches")}>
        <RowGroup>
          <SettingRow name="notifyByMail" />
        </RowGroup>
        <Text variant="caption">{t("notifications.settings.alwaysOn")}</Text>
      </Section>
    </>
  );
}

function SettingRow({ name }: { name: SettingName }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const coach = useOwnCoach();
  const isOffline = useIsOffline();
  const [updateOwnCoach, { isLoading }] = useUpdateOwnCoachMutation();

  async function saveSetting(isEnabled: boolean): Promise<void> {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData("getOwnCoach", undefined, (cachedCoach) => {
        cachedCoach[name] = isEnabled;
      }),
    );
    const { error } = await updateOwnCoach({ coachUpdate: { [name]: isEnabled } });
    if (!error) return;
    optimisticUpdate.undo();
    showToast(getErrorMessage(error), "danger");
  }

  return (
    <SwitchRow
      title={t(`notifications.settings.${name}.title`)}
      subtitle={t(`notifications.settings.${name}.description`)}
      value={coach?.[name] ?? false}
      isDisabled={isOffline || isLoading}
      onChange={saveSetting}
    />
  );
}
