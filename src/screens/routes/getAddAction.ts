import {translate} from '../../locales/i18n';

interface HeadingAction {
  label: string;
  onPress?: () => void;
}

/** Returns `action`, or the limit as plain text once `itemCount` has reached it. */
export function getAddAction(
  itemCount: number,
  limit: number,
  action: HeadingAction,
): HeadingAction {
  return itemCount < limit ? action : {label: translate('core.validation.maxItems', {limit})};
}
