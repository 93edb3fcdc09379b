import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {useRefreshControl} from '../states/useRefreshControl';

interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({onRefresh, children}: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      style={layout.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.lg},
});
