import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';

const FACT_PADDING = 7;

/** Muted facts separated by uprights. */
export function Facts({facts}: {facts: OptionalItems<string>}): ReactNode {
  return (
    <View style={[layout.shrink, styles.clip]}>
      <View style={styles.facts}>
        {compact(facts).map((fact, index) => (
          <View key={index} style={styles.fact}>
            <View style={styles.upright} />
            <Text variant="meta">{fact}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {flexGrow: 1, overflow: 'hidden'},
  // The negative margin clips the upright of whichever fact starts a line.
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: FACT_PADDING - 1,
    marginLeft: -FACT_PADDING,
  },
  fact: {maxWidth: '100%', paddingLeft: FACT_PADDING},
  upright: {
    position: 'absolute',
    left: 0,
    top: 3,
    bottom: 3,
    width: 1,
    backgroundColor: colors.stripRule,
  },
});
