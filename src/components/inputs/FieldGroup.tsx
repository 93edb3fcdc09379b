import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {layout} from '../base/layout';

const STACKING_FONT_SCALE = 1.5;

/** A column of fields inside the page gutter. */
export function FieldGroup({children}: {children: ReactNode}): ReactNode {
  return <View style={[layout.gutter, styles.group]}>{children}</View>;
}

/** Fields side by side. They stack when the user's text size is large. */
export function FieldRow({children}: {children: ReactNode}): ReactNode {
  if (useWindowDimensions().fontScale >= STACKING_FONT_SCALE) {
    return children;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={layout.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md, marginTop: spacing.sm},
  row: {flexDirection: 'row', gap: 10},
});
