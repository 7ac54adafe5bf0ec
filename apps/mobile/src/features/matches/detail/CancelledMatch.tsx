import type { MatchDetail } from "@amical/api-client";
import { Row, RowGroup } from "@amical/ui";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";
import { MINUTE_MS } from "../../../lib/dates";
import { i18n } from "../../../lib/i18n";
import { useServerNow } from "../../../store/hooks";
import { getOpponentTeam } from "../matchTeams";
import { buildRepostHref } from "./followUpRoutes";
import { MatchFacts } from "./MatchFacts";

export function CancelledMatchBody({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarX}
          tone="danger"
          title={formatCancellation(match)}
          subtitle={match.cancellationReason || t("matches.cancelled.noReason")}
        />
      </RowGroup>
      <MatchFacts match={match} />
    </>
  );
}

function formatCancellation(match: MatchDetail): string {
  const { club, deleted } = getOpponentTeam(match);
  if (match.cancelledBySide === match.viewerSide) return i18n.t("matches.cancelled.byViewer");
  if (match.cancelledBySide === null || deleted) return i18n.t("matches.cancelled.title");
  return i18n.t("matches.cancelled.byOpponent", { club });
}

export function CancelledMatchFooter({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  return (
    <>
      <OfflineNotice />
      <OnlineButton
        label={t("matches.cancelled.repost")}
        variant="accent"
        icon={Plus}
        onPress={() => router.navigate(buildRepostHref(match, now))}
      />
    </>
  );
}
