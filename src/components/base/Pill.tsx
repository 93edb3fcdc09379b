import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing, toneColors, type Tone} from '../../constants/theme';
import {Text} from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({label, tone}: PillProps): ReactNode {
  const {text, background} = toneColors[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}]}>
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.card},
});
