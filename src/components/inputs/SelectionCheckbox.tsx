import type {ReactNode} from 'react';
import {useTranslate} from '../../locales/i18n';
import {Checkbox} from './toggles';

interface SelectionCheckboxProps {
  /** Names the row for a screen reader. */
  name: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Selects one row of a list. */
export function SelectionCheckbox({name, ...props}: SelectionCheckboxProps): ReactNode {
  const t = useTranslate();
  return <Checkbox {...props} isLabelHidden label={t('core.selectNamed', {name})} />;
}
