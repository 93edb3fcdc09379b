import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {Text} from '../base/Text';

export interface Stage {
  label: string;
  isDone: boolean;
}

/** The stages of a process. The first one that is not done is the current one. */
export function StageBar({stages}: {stages: readonly Stage[]}): ReactNode {
  const currentStage = stages.find(stage => !stage.isDone);
  return (
    <View style={[layout.block, styles.stages]}>
      {stages.map(stage => (
        <View key={stage.label} style={styles.stage}>
          <View
            style={[
              styles.bar,
              stage.isDone && styles.done,
              stage === currentStage && styles.current,
            ]}
          />
          <Text
            variant="caption"
            color={stage === currentStage ? 'ink' : 'muted'}
            maxFontSizeMultiplier={1.3}>
            {stage.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: {flexDirection: 'row', gap: spacing.xs},
  // Equal widths would break a long label in the middle of a word.
  stage: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
  bar: {height: 6, borderRadius: radius.control, backgroundColor: colors.strip},
  done: {backgroundColor: colors.navy},
  current: {backgroundColor: colors.accent},
});
