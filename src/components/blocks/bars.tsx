import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, spacing, type ColorName} from '../../constants/theme';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

interface ProgressBarProps {
  segments: readonly {value: number; color: ColorName}[];
  total: number;
}

/** Decorative: the figures it draws must also appear as text. */
export function ProgressBar({segments, total}: ProgressBarProps): ReactNode {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const scale = Math.max(
    total,
    sumBy(visibleSegments, segment => segment.value),
  );
  return (
    <View aria-hidden style={styles.track}>
      {visibleSegments.map(({value, color}, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {width: `${(value / scale) * 100}%`, backgroundColor: colors[color]},
          ]}
        />
      ))}
    </View>
  );
}

export interface BarRowProps {
  label: string;
  value: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  color?: ColorName;
  detail?: string;
  onPress?: () => void;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  label,
  value,
  fraction,
  color = 'navy',
  detail,
  onPress,
}: BarRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[layout.gutter, styles.barRow]}>
      <View style={layout.row}>
        <Text variant="meta" color="ink" style={layout.fill}>
          {label}
        </Text>
        <Text variant="title">{value}</Text>
      </View>
      <ProgressBar segments={[{value: fraction, color}]} total={1} />
      {detail ? (
        <Text variant="meta" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
  segment: {minWidth: 2, flexShrink: 1},
  barRow: {minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: 6},
  detail: {marginBottom: spacing.xs},
});
