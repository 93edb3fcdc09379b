import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {colors, type ColorName} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';

export function Spinner({color = 'navy', size}: {color?: ColorName; size?: 'large'}): ReactNode {
  const t = useTranslate();
  return <ActivityIndicator aria-label={t('core.loading')} color={colors[color]} size={size} />;
}
