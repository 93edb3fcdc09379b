import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing, type ColorName} from '../../constants/theme';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

export interface Detail {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined;
  color?: ColorName;
  onPress?: () => unknown;
}

/** Label and value rows. */
export function DetailList({details}: {details: OptionalItems<Detail>}): ReactNode {
  return compact(details)
    .filter(detail => detail.value)
    .map(({label, value, color, onPress}, index) => (
      <Touchable
        key={index}
        onPress={onPress}
        style={[layout.row, layout.gutter, styles.row, onPress && styles.link]}>
        <Text variant="meta" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="label"
          color={color ?? (onPress ? 'navy' : 'ink')}
          align="right"
          selectable={!onPress}
          style={layout.fill}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" color="navy" />}
      </Touchable>
    ));
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: 6},
  link: {alignItems: 'center', minHeight: sizes.touchTarget},
  label: {maxWidth: '55%', marginRight: spacing.sm},
});
