import type { Outcome } from "@amical/api-client";
import { type ColorName, Row, Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const OUTCOME_COLORS: Record<Outcome, ColorName> = {
  won: "primary",
  drawn: "colorSecondary",
  lost: "danger",
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack
      accessible
      role="img"
      aria-label={t(`enums.outcome.${outcome}`)}
      minWidth={22}
      minHeight={22}
      alignItems="center"
      justifyContent="center"
      borderRadius={7}
      backgroundColor={`$${OUTCOME_COLORS[outcome]}`}
    >
      <Text variant="badge" fontFamily="$bold" fontSize={11} color="$surface">
        {t(`enums.outcomeInitial.${outcome}`)}
      </Text>
    </YStack>
  );
}

type RecentFormProps = { outcomes: Outcome[]; maxCount?: number };

/** A team's last results, most recent first. */
export function RecentForm({ outcomes, maxCount = 3 }: RecentFormProps): ReactNode {
  return (
    <XStack gap={3}>
      {outcomes.slice(0, maxCount).map((outcome, index) => (
        <OutcomeBadge key={index} outcome={outcome} />
      ))}
    </XStack>
  );
}

export function RecentFormRow({ outcomes }: { outcomes: Outcome[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={t("matches.recentForm")}
      trailing={<RecentForm outcomes={outcomes} maxCount={5} />}
    />
  );
}
