import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {SearchStrip, type SearchState} from '../frame/SearchStrip';
import {TopBar} from '../frame/TopBar';
import {RowList, type RowSource} from '../states/RowList';
import {Overlay} from './Overlay';

export interface PickerProps<Row> {
  title: string;
  search: SearchState;
  source: RowSource<Row>;
  renderRow: (row: Row) => ReactElement;
  onClose: () => void;
  /** The yellow row that adds a record. */
  createAction?: {label: string; onPress: () => void} | false;
  emptyMessage?: string;
  /** Usually the button that ends a multiple selection. */
  footer?: ReactNode;
}

/** A full-screen list with its search field focused. It is open for as long as it is rendered. */
export function Picker<Row extends {id: string}>({
  title,
  search,
  source,
  renderRow,
  onClose,
  createAction,
  emptyMessage,
  footer,
}: PickerProps<Row>): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const message = search.text === '' && emptyMessage ? emptyMessage : t('core.noMatches');
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.page, {paddingBottom: insets.bottom}]}>
        <TopBar
          title={title}
          leadingAction={{icon: 'close', label: t('core.close'), onPress: onClose}}
        />
        <SearchStrip {...search} autoFocus />
        {createAction && (
          <Touchable onPress={createAction.onPress} style={styles.createRow}>
            <View style={[layout.band, layout.contentWidth]}>
              <Icon name="plus" />
              <Text variant="title">{createAction.label}</Text>
            </View>
          </Touchable>
        )}
        <RowList source={source} renderRow={renderRow} empty={{icon: 'magnify', message}} />
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.white},
  createRow: {
    backgroundColor: colors.accentSoft,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
});
