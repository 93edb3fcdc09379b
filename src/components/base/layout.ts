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
  formWidth: {width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center'},
});
