import { useState } from "react";

/** RefreshControl props whose spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
