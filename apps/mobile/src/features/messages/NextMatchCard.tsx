import { useMatchPagesInfiniteQuery } from "@amical/api-client";
import { Card, Row } from "@amical/ui";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { getLoadedItems } from "../../components/query";
import { formatSchedule } from "../../lib/dates";
import { getMatchHref } from "../matches/matchRoutes";

/** The next match against `coachId`. It yields its space to the messages while the coach types. */
export function NextMatchCard({ coachId }: { coachId: string }): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const query = useMatchPagesInfiniteQuery({ view: "upcoming", opponentCoachId: coachId });
  const match = getLoadedItems(query).find(
    ({ state, needsScore }) => state !== "cancelled" && !needsScore,
  );
  if (!match || isKeyboardVisible) return null;
  return (
    <Card marginHorizontal="$4" marginTop="$3" marginBottom="$1" paddingVertical={0}>
      <Row
        icon={CalendarCheck}
        title={t(match.state === "scheduled" ? "messages.nextMatch" : "messages.currentMatch")}
        subtitle={formatSchedule(match)}
        onPress={() => router.navigate(getMatchHref(match))}
      />
    </Card>
  );
}
