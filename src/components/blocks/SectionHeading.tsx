import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../constants/theme';
import {formatNumber} from '../../locales/format';
import {Icon, type IconName} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
  count?: number;
  /** A link at the right, or plain text without `onPress`. */
  action?: {label: string; onPress?: () => unknown} | false;
}

export function SectionHeading({icon, title, count, action}: SectionHeadingProps): ReactNode {
  return (
    <View style={[layout.row, layout.gutter, styles.heading]}>
      <Icon name={icon} size={20} color="navy" />
      <Text role="heading" variant="heading" color="navy" style={layout.fill}>
        {count === undefined ? title : `${title} (${formatNumber(count)})`}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="navy" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Closer to its own section than to the one above.
  heading: {minHeight: sizes.touchTarget, marginTop: spacing.md, marginBottom: -spacing.xs},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
  },
});
