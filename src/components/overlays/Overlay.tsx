import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode} from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {create} from 'zustand';
import {colors} from '../../constants/theme';
import {layout} from '../base/layout';
import {useEntranceProgress} from './useEntranceProgress';

const SLIDE_DISTANCE = 80;

/** The ids of the open overlays, lowest first. Screen readers see only the top one. */
export const useOverlayStore = create<{ids: string[]}>(() => ({ids: []}));

interface OverlayProps {
  label: string;
  entersFrom?: 'bottom' | 'left';
  onClose: () => unknown;
  children: ReactNode;
}

/** A layer over the whole app. It is not a native modal, because iOS presents only one of those at a time. */
export function Overlay({
  label,
  entersFrom = 'bottom',
  onClose,
  children,
}: OverlayProps): ReactNode {
  const id = useId();
  // A portal renders outside its screen, so the screen's navigation contexts are passed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isCovered = useOverlayStore(({ids}) => ids.includes(id) && ids[ids.length - 1] !== id);
  const progress = useEntranceProgress();
  const slideFrom = (offset: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({inputRange: [0, 1], outputRange: [offset, 0]});
  const translation =
    entersFrom === 'left'
      ? {translateX: slideFrom(-SLIDE_DISTANCE)}
      : {translateY: slideFrom(SLIDE_DISTANCE)};

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // KeyboardAvoidingView ignores a keyboard that was already open, which would then cover the content.
  // A layout effect runs before the portal mounts any autofocused field.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    useOverlayStore.setState(({ids}) => ({ids: [...ids, id]}));
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
        : undefined;
    return () => {
      subscription?.remove();
      useOverlayStore.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
    };
  }, [id]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Animated.View
            role="dialog"
            aria-modal={!isCovered}
            aria-hidden={isCovered}
            aria-label={label}
            style={[StyleSheet.absoluteFill, styles.layer, {opacity: progress}]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : void onClose())}
              style={[StyleSheet.absoluteFill, styles.scrim]}
            />
            <Animated.View style={[layout.fill, styles.content, {transform: [translation]}]}>
              <KeyboardAvoidingView behavior="padding" style={[layout.fill, styles.content]}>
                {children}
              </KeyboardAvoidingView>
            </Animated.View>
          </Animated.View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden'},
  scrim: {backgroundColor: colors.scrim},
  content: {pointerEvents: 'box-none'},
});
