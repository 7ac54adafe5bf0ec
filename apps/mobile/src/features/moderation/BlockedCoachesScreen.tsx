import {
  type BlockedCoach,
  useBlockedCoachPagesInfiniteQuery,
  useUnblockCoachMutation,
} from "@amical/api-client";
import { Avatar, Card, EmptyState, Row, Screen, SkeletonRows, useToast } from "@amical/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { OfflineTag } from "../../components/OfflineTag";
import { PagedList } from "../../components/PagedList";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useAction } from "../../components/useAction";
import { formatDateWithYear } from "../../lib/dates";
import { formatCoachName } from "../../lib/text";

export function BlockedCoachesScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedCoachesQuery = useBlockedCoachPagesInfiniteQuery();
  return (
    <Screen>
      <ScreenHeader title={t("profile.settings.blockedCoaches")} trailing={<OfflineTag />} />
      <PagedList
        query={blockedCoachesQuery}
        getKey={(coach) => coach.id}
        // The key keeps a recycled row from showing the request state of another coach.
        renderItem={(coach) => <BlockedCoachCard key={coach.id} coach={coach} />}
        skeleton={<SkeletonRows count={2} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t("moderation.blocked.emptyTitle")}
            message={t("moderation.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function BlockedCoachCard({ coach }: { coach: BlockedCoach }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [unblockCoach] = useUnblockCoachMutation();
  const name = formatCoachName(coach);
  const unblocking = useAction(async () => {
    await unblockCoach({ id: coach.id }).unwrap();
    showToast(t("moderation.blocked.unblocked", { name: coach.firstName }));
  });
  return (
    <Card gap="$1.5" paddingTop="$1">
      <Row
        leading={<Avatar person={coach} />}
        title={name}
        subtitle={t("moderation.blocked.since", { date: formatDateWithYear(coach.blockedAt) })}
      />
      <ActionButton
        label={t("moderation.blocked.unblock")}
        accessibilityLabel={t("moderation.blocked.unblockCoach", { name })}
        variant="secondary"
        size="compact"
        action={unblocking}
      />
    </Card>
  );
}
