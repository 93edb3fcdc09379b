import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {Icon} from '../base/Icon';

/** Leads a ListRow that is `depth` levels below the top of a tree. */
export function TreeIndent({depth}: {depth: number}): ReactNode {
  return (
    depth > 0 && (
      <View style={[styles.indent, {marginLeft: (depth - 1) * spacing.sm}]}>
        <Icon name="subdirectory-arrow-right" color="fieldBorder" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  indent: {alignSelf: 'flex-start', paddingTop: spacing.sm},
});
