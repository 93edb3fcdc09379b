import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {colors} from '../../constants/theme';

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        colors={[colors.navy]}
        tintColor={colors.navy}
      />
    )
  );
}
