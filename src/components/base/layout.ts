import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../constants/theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  /** Lets text in a row wrap or truncate instead of pushing its neighbours out. */
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  column: {gap: spacing.sm},
  gutter: {marginHorizontal: spacing.gutter},
  /** The outer margins of a block on a page. */
  block: {marginHorizontal: spacing.gutter, marginTop: spacing.md},
  /** The row inside a colored band that spans the screen. */
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  /** The centered column that a tablet's content keeps to. */
  contentWidth: {width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center'},
});
