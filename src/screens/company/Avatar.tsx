import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {colors, radius} from '../../constants/theme';

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({name, isMuted}: {name: string; isMuted: boolean}): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, isMuted && styles.muted]}>
      <Text variant="label" color={isMuted ? 'muted' : 'white'} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    marginRight: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
  muted: {backgroundColor: colors.readOnly},
});
