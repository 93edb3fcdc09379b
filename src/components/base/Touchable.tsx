import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Without it the content is rendered as a plain view. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({onPress, style, children, ...props}: TouchableProps): ReactNode {
  if (!onPress) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
