import {showToast} from '../components/overlays/dialogs';
import {useTranslate, type TranslationKey} from '../locales/i18n';
import {useAppNavigation} from '../navigation/useAppNavigation';

/** Returns the `onSaved` of a form screen that shows `messageKey` in a toast and closes. */
export function useGoBackAfterSave(messageKey: TranslationKey = 'core.saved'): () => void {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return () => {
    showToast(t(messageKey));
    navigation.goBack();
  };
}
