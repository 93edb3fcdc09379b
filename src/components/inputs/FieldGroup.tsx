import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {useIsLargeText} from '../base/useIsLargeText';

/** A column of fields inside the page gutter. */
export function FieldGroup({children}: {children: ReactNode}): ReactNode {
  return <View style={[layout.block, styles.group]}>{children}</View>;
}

/** Fields side by side. They stack when the user's text size is large. */
export function FieldRow({children}: {children: ReactNode}): ReactNode {
  if (useIsLargeText()) {
    return children;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={layout.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  row: {flexDirection: 'row', gap: 10},
});
