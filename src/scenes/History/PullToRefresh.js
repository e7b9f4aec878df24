import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "~/theme";

/**
 * Spins until the promise of `onRefresh` resolves, so timed refreshes show no
 * spinner. On Android, a ScrollView passes its style and itself in `props`.
 */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceVariant}
      {...props}
    />
  );
}
