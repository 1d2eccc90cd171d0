import { useState } from 'react';
import { useTheme } from '../theme/ThemeContext';
import { useHealthSync } from './useHealth';

/** Returns the props of a RefreshControl that syncs the health store. `onSuccess` receives the result. */
export function usePullToSync(onSuccess) {
  const { colors } = useTheme();
  const sync = useHealthSync();
  // A mutation reports its status one tick later. Unless `refreshing` changes in the same render as the
  // pull, RefreshControl retracts the native spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startSync() {
    setIsRefreshing(true);
    sync.mutate(undefined, { onSuccess, onSettled: () => setIsRefreshing(false) });
  }

  return {
    refreshing: isRefreshing,
    onRefresh: startSync,
    tintColor: colors.tint,
    colors: [colors.tint],
    progressBackgroundColor: colors.surfaceContainerHigh,
  };
}
