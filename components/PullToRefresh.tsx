import { type ReactElement, useEffect, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "@/constants/colors";

// Listeners deliver continuously and have no end to wait for, so the indicator shows for a fixed time.
const INDICATOR_DURATION_MS = 700;

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing"> {
  onRefresh: () => void;
}

/** Forwards its other props, because on Android `ScrollView` clones this element with itself as the child. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isRefreshing) {
      return;
    }
    const timer = setTimeout(() => setIsRefreshing(false), INDICATOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRefreshing]);

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh();
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
