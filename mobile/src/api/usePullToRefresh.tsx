import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** A `refreshControl` that spins for a pull only, and not for the refreshes that happen by themselves. */
export function usePullToRefresh(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const [isPulled, setIsPulled] = useState(false);
  const { accentEdge, raised } = useTheme().colors;
  return (
    <RefreshControl
      refreshing={isPulled}
      tintColor={accentEdge}
      colors={[accentEdge]}
      progressBackgroundColor={raised}
      onRefresh={() => {
        setIsPulled(true);
        void refresh().finally(() => setIsPulled(false));
      }}
    />
  );
}
