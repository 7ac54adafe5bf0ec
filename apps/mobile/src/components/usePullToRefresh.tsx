import { useColors } from "@amical/ui";
import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

/** Returns a `refreshControl` that spins for a pull only, and not for a background refetch. */
export function usePullToRefresh(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
