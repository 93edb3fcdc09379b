import type {ReactNode} from 'react';
import type {Action} from '../../../domain/access/permissions';
import {getEntryName} from '../../../domain/company/directory';
import {useApiQuery} from '../../api/useApiQuery';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {OptionPicker, type OptionPickerProps} from '../overlays/OptionPicker';
import {Sheet} from '../overlays/Sheet';
import {EmptyState} from '../states/EmptyState';
import {QueryView} from '../states/QueryView';

/** Picks an active member, optionally only among the holders of `action`. */
export function MemberPicker({
  action,
  ...pickerProps
}: Omit<OptionPickerProps<string>, 'options'> & {action?: Action}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const members = useApiQuery('company.listMembers', {action});
  if (!members.data?.length) {
    return (
      <Sheet title={pickerProps.title} onClose={pickerProps.onClose}>
        <QueryView query={members}>
          {() => <EmptyState icon="account-outline" message={t('core.noMembers')} />}
        </QueryView>
      </Sheet>
    );
  }
  return (
    <OptionPicker
      {...pickerProps}
      options={members.data.map(({id, name, teamId}) => ({
        value: id,
        label: name,
        detail: getEntryName(company.teams, teamId),
      }))}
    />
  );
}
