import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from '../../constants/theme';
import {Button, type ButtonProps} from '../base/Button';
import {Icon, type IconName} from '../base/Icon';
import {Spinner} from '../base/Spinner';
import {Text} from '../base/Text';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  /** One line that says what to do next. */
  message: string;
  action?: ButtonProps | false;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="navy" />
      </View>
      {title ? (
        <Text variant="heading" align="center">
          {title}
        </Text>
      ) : null}
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="primary" {...action} style={styles.button} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.state}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  disc: {padding: 20, borderRadius: radius.round, backgroundColor: colors.strip},
  message: {maxWidth: 320},
  button: {paddingHorizontal: spacing.lg},
});
