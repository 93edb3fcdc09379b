import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../constants/theme';
import {IconButton, type IconAction} from '../base/IconButton';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';

export interface TopBarProps {
  title: string;
  leadingAction: IconAction;
  actions?: OptionalItems<IconAction>;
  /** A control at the right end, such as a toggle. */
  trailing?: ReactNode;
  barColor?: 'navy' | 'ink';
}

export function TopBar({
  title,
  leadingAction,
  actions = [],
  trailing,
  barColor = 'navy',
}: TopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors[barColor]}}>
      <View style={styles.bar}>
        <IconButton {...leadingAction} color="white" />
        <Text
          role="heading"
          variant="heading"
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </Text>
        {trailing}
        {compact(actions).map(action => (
          <IconButton key={action.icon} {...action} color="white" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: sizes.topBar, paddingHorizontal: 6},
  title: {flex: 1, marginLeft: spacing.xs},
});
