import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../constants/theme';
import {Icon, type IconName} from '../base/Icon';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  detail?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
  disabledReason?: string;
  /** Shows a chevron, for a row that opens another screen. */
  isLink?: boolean;
}

export function MenuRow({
  label,
  onPress,
  icon,
  detail,
  isSelected,
  isDestructive,
  disabledReason,
  isLink,
}: MenuItem): ReactNode {
  const enabledColor = isDestructive ? 'red' : undefined;
  const color = disabledReason ? 'muted' : enabledColor;
  const subtitle = disabledReason ?? detail;
  return (
    <Touchable
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={sizes.barIcon} color={color ?? 'navy'} />}
      <View style={layout.fill}>
        <Text variant={isSelected ? 'amount' : 'input'} color={color}>
          {label}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
      {isSelected && <Icon name="check" color="navy" />}
      {isLink && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

/** Closes itself before it runs the chosen item. */
export function MenuSheet({
  items,
  children,
  ...sheetProps
}: SheetProps & {items: OptionalItems<MenuItem>}): ReactNode {
  function chooseItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }
  return (
    <Sheet {...sheetProps}>
      {children}
      {compact(items).map((item, index) => (
        <MenuRow key={index} {...item} onPress={() => chooseItem(item)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  selected: {backgroundColor: colors.strip},
});
