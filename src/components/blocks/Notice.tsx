import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, spacing, type ColorName} from '../../constants/theme';
import {Icon, type IconName} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const TONES = {
  warning: {background: 'accentSoft', border: 'accent', iconColor: 'ink', icon: 'alert-outline'},
  info: {background: 'strip', border: 'stripRule', iconColor: 'navy', icon: 'information-outline'},
  success: {
    background: 'greenSoft',
    border: 'green',
    iconColor: 'green',
    icon: 'check-circle-outline',
  },
  danger: {background: 'redSoft', border: 'red', iconColor: 'red', icon: 'alert-circle-outline'},
} as const satisfies Record<
  string,
  {background: ColorName; border: ColorName; iconColor: ColorName; icon: IconName}
>;

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onPress?: () => unknown;
}

export function Notice({title, detail, tone = 'warning', icon, onPress}: NoticeProps): ReactNode {
  const style = TONES[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[
        layout.row,
        layout.block,
        styles.notice,
        {backgroundColor: colors[style.background], borderColor: colors[style.border]},
      ]}>
      <Icon name={icon ?? style.icon} size={22} color={style.iconColor} />
      <View style={layout.fill}>
        <Text variant="title">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
});
