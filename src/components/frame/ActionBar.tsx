import {compact, uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../constants/theme';
import {Button, type ButtonProps} from '../base/Button';
import {IconButton, type IconAction} from '../base/IconButton';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {useIsLargeText} from '../base/useIsLargeText';

export interface ActionBarProps {
  /** The main action goes last. */
  actions: OptionalItems<ButtonProps>;
  /** The round yellow button at the left. */
  disc?: IconAction | false;
  errorMessage?: string;
}

/** Equal-width buttons, under any error and the reasons for the disabled ones. */
export function ButtonRow({actions, disc, errorMessage}: ActionBarProps): ReactNode {
  const buttons = compact(actions);
  const isStacked = useIsLargeText() && buttons.length > 1;
  return (
    <View style={layout.column}>
      {errorMessage ? (
        <Text role="alert" aria-live="assertive" variant="label" color="red">
          {errorMessage}
        </Text>
      ) : null}
      {uniq(compact(buttons.map(button => button.disabledReason))).map(reason => (
        <Text key={reason} variant="meta">
          {reason}
        </Text>
      ))}
      <View style={isStacked ? layout.column : styles.buttons}>
        {disc && <IconButton {...disc} color="ink" background="accent" />}
        {buttons.map((button, index) => (
          <Button key={index} {...button} style={!isStacked && layout.fill} />
        ))}
      </View>
    </View>
  );
}

/** The buttons pinned at the foot of a screen or sheet. Renders nothing without any. */
export function ActionBar(props: ActionBarProps): ReactNode {
  if (compact(props.actions).length === 0 && !props.disc) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View style={[layout.contentWidth, styles.content]}>
        <ButtonRow {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.white, borderTopWidth: 1, borderTopColor: colors.cardBorder},
  content: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
  buttons: {flexDirection: 'row', gap: 10},
});
