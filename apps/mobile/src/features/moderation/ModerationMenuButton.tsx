import { type CoachSummary, useBlockCoachMutation } from "@amical/api-client";
import { IconButton, type MenuItem, MenuSheet, useSheet, useToast, YStack } from "@amical/ui";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { getErrorMessage } from "../../lib/apiError";
import { useIsOffline } from "../../store/hooks";
import { BlockSheet } from "./BlockSheet";
import { ReportSheet, type ReportSubject } from "./ReportSheet";

type ModerationMenuButtonProps = {
  coach: Pick<CoachSummary, "id" | "firstName" | "lastName">;
  reportSubject: ReportSubject;
  isOnDark?: boolean;
};

/** The header button that offers Report and Block. A block leads back to the tabs. */
export function ModerationMenuButton({
  coach,
  reportSubject,
  isOnDark,
}: ModerationMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const reportSentSheet = useSheet();
  const blockSheet = useSheet();
  const [blockCoach, { isLoading: isBlocking }] = useBlockCoachMutation();
  const disabledReason = useIsOffline() ? t("common.needsConnection") : undefined;
  const blockLabel = t("moderation.block.action", { name: coach.firstName });
  const menuItems: MenuItem[] = [
    {
      label: t(`moderation.report.title.${reportSubject.type}`),
      icon: Flag,
      disabledReason,
      onPress: reportSheet.open,
    },
    { label: blockLabel, icon: Ban, isDestructive: true, disabledReason, onPress: blockSheet.open },
  ];

  // Runs after the sheet has closed: the screen's query then gets a 404, which unmounts the sheet.
  async function blockAndLeave(): Promise<void> {
    const { error } = await blockCoach({ id: coach.id });
    if (error) return showToast(getErrorMessage(error), "danger");
    showToast(t("moderation.block.done", { name: coach.firstName }));
    // The screens below this one can be about the blocked coach too.
    if (router.canDismiss()) router.dismissAll();
  }

  return (
    <>
      {isBlocking ? (
        <YStack width="$touchTarget">
          <ActivityIndicator aria-label={t("common.loading")} />
        </YStack>
      ) : (
        <IconButton
          icon={Ellipsis}
          label={t("common.moreActions")}
          variant={isOnDark ? "onDark" : "plain"}
          onPress={menuSheet.open}
        />
      )}
      <MenuSheet
        sheet={menuSheet}
        title={`${coach.firstName} ${coach.lastName}`}
        items={menuItems}
      />
      <ReportSheet sheet={reportSheet} subject={reportSubject} onSent={reportSentSheet.open} />
      <ConfirmSheet
        sheet={reportSentSheet}
        title={t("moderation.report.sent.title")}
        message={t("moderation.report.sent.message", { name: coach.firstName })}
        confirmLabel={blockLabel}
        cancelLabel={t("common.done")}
        onConfirmed={blockSheet.open}
      />
      <BlockSheet sheet={blockSheet} coach={coach} onConfirmed={blockAndLeave} />
    </>
  );
}
