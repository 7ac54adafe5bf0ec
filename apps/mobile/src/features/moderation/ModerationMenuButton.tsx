import { type CoachSummary, useBlockCoachMutation } from "@amical/api-client";
import { type MenuItem, useSheet, useToast, YStack } from "@amical/ui";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { OnlineMenuButton } from "../../components/OnlineMenuButton";
import { useToastAction } from "../../components/useToastAction";
import { formatCoachName } from "../../lib/text";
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
  const reportSheet = useSheet();
  const reportSentSheet = useSheet();
  const blockSheet = useSheet();
  const [blockCoach] = useBlockCoachMutation();
  const blockLabel = t("moderation.block.action", { name: coach.firstName });
  const menuItems: MenuItem[] = [
    {
      label: t(`moderation.report.title.${reportSubject.type}`),
      icon: Flag,
      onPress: reportSheet.open,
    },
    { label: blockLabel, icon: Ban, isDestructive: true, onPress: blockSheet.open },
  ];

  // Runs after the sheet has closed: the screen's query then gets a 404, which unmounts the sheet.
  const blocking = useToastAction(async () => {
    await blockCoach({ id: coach.id }).unwrap();
    showToast(t("moderation.block.done", { name: coach.firstName }));
    // The screens below this one can be about the blocked coach too.
    if (router.canDismiss()) router.dismissAll();
  });

  return (
    <>
      {blocking.isRunning ? (
        <YStack width="$touchTarget">
          <ActivityIndicator aria-label={t("common.loading")} />
        </YStack>
      ) : (
        <OnlineMenuButton title={formatCoachName(coach)} items={menuItems} isOnDark={isOnDark} />
      )}
      <ReportSheet sheet={reportSheet} subject={reportSubject} onSent={reportSentSheet.open} />
      <ConfirmSheet
        sheet={reportSentSheet}
        title={t("moderation.report.sent.title")}
        message={t("moderation.report.sent.message", { name: coach.firstName })}
        confirmLabel={blockLabel}
        cancelLabel={t("common.done")}
        onConfirmed={blockSheet.open}
      />
      <BlockSheet sheet={blockSheet} coach={coach} onConfirmed={blocking.run} />
    </>
  );
}
