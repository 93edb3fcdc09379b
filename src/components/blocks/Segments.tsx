import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import type {Option} from '../overlays/OptionPicker';

interface SegmentsProps<Value> {
  options: OptionalItems<Option<NoInfer<Value>>>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Switches between the views of one screen. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View style={layout.contentWidth}>
      <View role="tablist" style={[layout.block, styles.track]}>
        {compact(options).map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, option.value === value && styles.selected]}>
              <Text variant="label" color={option.value === value ? 'white' : 'ink'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
  target: {flexGrow: 1, minHeight: sizes.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.navy},
});
