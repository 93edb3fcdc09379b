import type {ReactNode} from 'react';
import {useTranslate} from '../../locales/i18n';
import {SelectFilter} from './SelectFilter';

interface StatusFilterProps<Status> {
  statuses: readonly Status[];
  getLabel: (status: Status) => string;
  /** Undefined selects all statuses. */
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

export function StatusFilter<Status>({
  statuses,
  getLabel,
  value,
  onChange,
}: StatusFilterProps<Status>): ReactNode {
  const t = useTranslate();
  const options = [
    {value: undefined, label: t('core.allStatuses')},
    ...statuses.map(status => ({value: status, label: getLabel(status)})),
  ];
  return (
    <SelectFilter<Status | undefined>
      title={t('core.status')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
