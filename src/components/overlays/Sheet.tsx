import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {IconButton} from '../base/IconButton';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Overlay} from './Overlay';

export interface SheetProps {
  title: string;
  onClose: () => unknown;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({title, onClose, footer, children}: SheetProps): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.spacer, {minHeight: insets.top + spacing.lg}]} />
      <View style={[layout.contentWidth, styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={[layout.row, styles.header]}>
          <Text role="heading" variant="heading" color="navy" style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" color="muted" label={t('core.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  spacer: {flexGrow: 1, pointerEvents: 'none'},
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingTop: spacing.sm},
  content: {paddingBottom: spacing.md},
});
