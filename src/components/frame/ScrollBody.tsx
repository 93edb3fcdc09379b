import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {useRefreshControl} from '../states/useRefreshControl';

interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** For a screen that gains columns on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ScrollBody({onRefresh, isFullWidth, children}: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      style={layout.fill}
      contentContainerStyle={[styles.content, !isFullWidth && layout.contentWidth]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.lg},
});
