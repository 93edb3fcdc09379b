import {Children, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../constants/theme';

interface GridProps {
  /** At the default text size. Larger text gives fewer columns. */
  minCellWidth: number;
  gap?: number;
  /** Uses the fewest columns that need no further row, so that few cells fill the width. */
  isBalanced?: boolean;
  children: ReactNode;
}

/** Equal cells in as many columns as fit. */
export function Grid({minCellWidth, gap = spacing.sm, isBalanced, children}: GridProps): ReactNode {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * spacing.gutter + gap);
  const maxColumnCount = Math.max(1, Math.floor(width / (minCellWidth * window.fontScale)));
  const cellCount = Children.toArray(children).length;
  const rowCount = Math.ceil(cellCount / maxColumnCount);
  const columnCount = isBalanced ? Math.ceil(cellCount / rowCount) : maxColumnCount;
  return (
    <View
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.grid, {marginHorizontal: spacing.gutter - gap / 2}]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={{width: Math.floor(width / columnCount), padding: gap / 2}}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});
