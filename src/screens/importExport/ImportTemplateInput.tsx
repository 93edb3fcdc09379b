import type {ReactNode} from 'react';
import type {NamedEntry} from '../../../domain/company/records';
import {SelectInput} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';

interface ImportTemplateInputProps {
  templates: readonly NamedEntry[];
  /** Undefined matches the columns by every known heading. */
  value: string | undefined;
  onChange: (templateId: string | undefined) => void;
}

export function ImportTemplateInput({
  templates,
  ...inputProps
}: ImportTemplateInputProps): ReactNode {
  const t = useTranslate();
  return (
    <SelectInput
      {...inputProps}
      label={t('importExport.template')}
      options={[
        {value: undefined, label: t('importExport.automatic')},
        ...templates.map(({id, name}) => ({value: id, label: name})),
      ]}
    />
  );
}
