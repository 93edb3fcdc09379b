import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SheetContent} from '../../../domain/importExport/exportOperations';
import {Text} from '../../components/base/Text';
import {colors, radius, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';

const MAX_CELL_LENGTH = 28;

function toCellLine(text = ''): string {
  const line = text.trim().replace(/\n/g, '; ');
  // A no-break space keeps an empty cell as high as its neighbors.
  return line.length > MAX_CELL_LENGTH ? `${line.slice(0, MAX_CELL_LENGTH)}…` : line || '\u00a0';
}

/** The first `rowCount` rows of a file, as a spreadsheet shows them. */
export function SheetPreview({
  columns,
  rows,
  rowCount,
}: SheetContent & {rowCount: number}): ReactNode {
  const t = useTranslate();
  return (
    <View role="group" aria-label={t('importExport.preview')} style={styles.frame}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        {columns.map(({heading, type}, columnIndex) => {
          const align = type === 'number' || type === 'amount' ? 'right' : undefined;
          return (
            <View key={columnIndex} style={styles.column}>
              <Text
                variant="label"
                color="white"
                numberOfLines={1}
                align={align}
                style={[styles.text, styles.heading]}>
                {toCellLine(heading)}
              </Text>
              {range(rowCount).map(rowIndex => (
                <View key={rowIndex} style={styles.cell}>
                  <Text
                    variant="meta"
                    color="ink"
                    numberOfLines={1}
                    align={align}
                    style={styles.text}>
                    {toCellLine(rows[rowIndex]?.[columnIndex])}
                  </Text>
                </View>
              ))}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radius.control,
  },
  content: {flexGrow: 1},
  column: {flexGrow: 1, minWidth: 64},
  heading: {backgroundColor: colors.navy},
  cell: {borderTopWidth: 1, borderRightWidth: 1, borderColor: colors.strip},
  text: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
});
