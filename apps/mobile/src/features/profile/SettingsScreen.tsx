import { Row, RowGroup, Screen, ScreenScroll, Section } from "@amical/ui";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import BellPlus from "lucide-react-native/icons/bell-plus";
import FileText from "lucide-react-native/icons/file-text";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import UserPen from "lucide-react-native/icons/user-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../components/ScreenHeader";
import { ExportDataRow } from "../account/ExportDataRow";
import { SignOutRow } from "../auth/SignOutRow";
import { useOpenLegalPage } from "../auth/useOpenLegalPage";
import { useOwnCoach } from "../auth/useOwnCoach";
import { LanguageRow, ThemeRow } from "./PreferenceRows";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const coach = useOwnCoach();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen>
      <ScreenHeader title={t("profile.settings.title")} />
      <ScreenScroll>
        <RowGroup>
          <Row
            icon={UserPen}
            title={t("profile.details.title")}
            subtitle={coach?.email}
            onPress={() => router.navigate("/settings/details")}
          />
          <Row
            icon={Share2}
            title={t("profile.settings.shareApp")}
            onPress={() => router.navigate("/settings/share")}
          />
        </RowGroup>
        <Section title={t("profile.settings.preferences")}>
          <RowGroup>
            <Row
              icon={Bell}
              title={t("profile.settings.notifications")}
              onPress={() => router.navigate("/settings/notifications")}
            />
            <Row
              icon={BellPlus}
              title={t("profile.settings.alerts")}
              onPress={() => router.navigate("/alerts")}
            />
            <LanguageRow />
            <ThemeRow />
          </RowGroup>
        </Section>
        <Section title={t("profile.settings.privacy")}>
          <RowGroup>
            <Row
              icon={Ban}
              title={t("profile.settings.blockedCoaches")}
              onPress={() => router.navigate("/settings/blocked-coaches")}
            />
            <ExportDataRow />
            <Row
              icon={FileText}
              title={t("profile.settings.terms")}
              onPress={() => openLegalPage("terms")}
            />
            <Row
              icon={ShieldCheck}
              title={t("profile.settings.privacyPolicy")}
              onPress={() => openLegalPage("privacy")}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <SignOutRow />
          <Row
            icon={Trash}
            tone="danger"
            title={t("profile.settings.deleteAccount")}
            onPress={() => router.navigate("/settings/delete-account")}
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
