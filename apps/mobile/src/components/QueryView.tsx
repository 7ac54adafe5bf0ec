import { Button, EmptyState, SkeletonCards, YStack } from "@amical/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, hasErrorCode } from "../lib/apiError";
import { NotFoundState } from "./NotFoundState";
import { getDisplayableData, type Query } from "./query";

export type QueryViewProps<Data> = {
  query: Query<Data>;
  skeleton?: ReactNode;
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, cached or fresh, or else its loading, error or not-found state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonCards />,
  notFoundTitle,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = getDisplayableData(query);
  if (data !== undefined) return children(data);
  if (hasErrorCode(query.error, "not_found")) return <NotFoundState title={notFoundTitle} />;
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon={hasErrorCode(query.error, "network") ? WifiOff : CircleAlert}
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error)}
      >
        <Button label={t("common.retry")} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <YStack accessible tabIndex={0} role="progressbar" aria-label={t("common.loading")}>
      {skeleton}
    </YStack>
  );
}
