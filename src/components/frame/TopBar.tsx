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

const TRAILING_DOCUMENT_NUMBER = /\b[A-Z]+-\d\S*$/;

/** A trailing document number is its own Text, so that it wraps whole and never at its hyphen. */
function Title({title}: {title: string}): ReactNode {
  const documentNumber = TRAILING_DOCUMENT_NUMBER.exec(title)?.[0];
  const textProps = {variant: 'heading', color: 'white', maxFontSizeMultiplier: 1.4} as const;
  return (
    <View accessible role="heading" style={styles.title}>
      <Text {...textProps} numberOfLines={2}>
        {title.replace(TRAILING_DOCUMENT_NUMBER, '')}
      </Text>
      {documentNumber ? <Text {...textProps}>{documentNumber}</Text> : null}
    </View>
  );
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
        <Title title={title} />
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
  title: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginLeft: spacing.xs},
});
