import {chunk, compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing, type ColorName} from '../../constants/theme';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {useIsLargeText} from '../base/useIsLargeText';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of labelled numbers. */
export function Figures({figures}: {figures: OptionalItems<Figure>}): ReactNode {
  if (compact(figures).length === 0) {
    return null;
  }
  return (
    <View style={[layout.block, styles.figures]}>
      {compact(figures).map(({label, value, color}) => (
        <View key={label} role="group" aria-label={label} style={styles.figure}>
          <Text variant="meta">{label}</Text>
          <Text variant="total" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export interface FigureCard {
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
}

const MAX_LARGE_VALUE_LENGTH = 9;

/** Navy and ink cards, two to a row unless text is large. */
export function FigureCards({cards}: {cards: OptionalItems<FigureCard>}): ReactNode {
  const columnCount = useIsLargeText() ? 1 : 2;
  return chunk(compact(cards), columnCount).map((pair, rowIndex, rows) => (
    <View
      key={rowIndex}
      style={[layout.block, styles.cards, pair === rows.at(-1) && styles.lastCards]}>
      {pair.map(({label, value, caption, onPress}, columnIndex) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[
            styles.card,
            {backgroundColor: (rowIndex + columnIndex) % 2 === 0 ? colors.navy : colors.ink},
          ]}>
          <View role="group" aria-label={label} style={styles.cardContent}>
            <Text variant="caption" color="stripRule" style={styles.cardLabel}>
              {label}
            </Text>
            <Text
              variant={
                pair.some(card => card.value.length > MAX_LARGE_VALUE_LENGTH) ? 'total' : 'figure'
              }
              color="white">
              {value}
            </Text>
            {caption ? (
              <Text variant="caption" color="accent">
                {caption}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs},
  figure: {flexGrow: 1, minWidth: 60, gap: 2},
  cards: {flexDirection: 'row', gap: spacing.md},
  lastCards: {marginBottom: spacing.xs},
  card: {flex: 1, padding: spacing.md, borderRadius: radius.card},
  cardContent: {gap: 3},
  cardLabel: {textTransform: 'uppercase'},
});
