import type {ReactNode} from 'react';
import type {NamedEntry} from '../../../domain/company/records';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {useTranslate} from '../../locales/i18n';

interface WorkCenterFilterProps {
  workCenters: readonly NamedEntry[] | undefined;
  value: string | undefined;
  onChange: (workCenterId: string | undefined) => void;
}

export function WorkCenterFilter({workCenters = [], ...props}: WorkCenterFilterProps): ReactNode {
  const t = useTranslate();
  return (
    <SelectFilter
      {...props}
      icon="cog-outline"
      title={t('routes.editor.workCenter')}
      options={[
        {value: undefined, label: t('planning.allWorkCenters')},
        ...workCenters.map(({id, name}) => ({value: id, label: name})),
      ]}
    />
  );
}
