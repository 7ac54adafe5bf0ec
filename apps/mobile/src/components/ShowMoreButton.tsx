import { TextButton, useColors, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { PagedQuery } from "./query";

export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!query.hasNextPage) return null;
  return (
    <YStack minHeight={60} justifyContent="center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      ) : (
        <TextButton label={t("common.showMore")} onPress={query.fetchNextPage} />
      )}
    </YStack>
  );
}
