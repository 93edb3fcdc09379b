import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {confirmDiscard} from '../components/overlays/dialogs';

interface UnsavedGuardOptions {
  /** Read when the screen is left, because a save can navigate away before the next render. */
  isSaved?: () => boolean;
  onDiscard?: () => void;
}

/** Asks before the back button or a swipe removes a screen with unsaved changes. */
export function useUnsavedGuard(
  hasUnsavedChanges: boolean,
  {isSaved, onDiscard}: UnsavedGuardOptions = {},
): void {
  const navigation = useNavigation();

  async function handleRemoval(action: NavigationAction): Promise<void> {
    if (isSaved?.()) {
      navigation.dispatch(action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({data}) => void handleRemoval(data.action));
}
