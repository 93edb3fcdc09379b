import {xor} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';
import type {LeadFilters} from '../../../domain/leads/operations';
import {isLeadOpen} from '../../../domain/leads/records';
import {usePagedQuery, type RowOf} from '../../api/usePagedQuery';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {Screen} from '../../components/frame/Screen';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import type {EmptyStateProps} from '../../components/states/EmptyState';
import {QueuedRowList} from '../../components/states/QueuedRowList';
import {useAccess} from '../../hooks/useAccess';
import {useNameSearch} from '../../hooks/useNameSearch';
import {formatCountry} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {describeChannel} from '../customers/channelOptions';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {BulkAssignBar} from './BulkAssignBar';
import {LeadFilterStrips} from './LeadFilterStrips';
import {LeadRow} from './LeadRow';

export function LeadListScreen({navigation}: ScreenProps<'LeadList'>): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const {search, searchText} = useNameSearch();
  const [filters, setFilters] = useState<LeadFilters>({});
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const input = {...filters, searchText};
  const leads = usePagedQuery('leads.list', input);
  const exportItem = useExportMenuItem('leads.list', input);
  const rows = selectedIds ? leads.data?.filter(isLeadOpen) : leads.data;
  const openForm = (): void => navigation.push('LeadForm', {});
  const empty: EmptyStateProps = {
    icon: 'account-search-outline',
    message: t(Object.values(input).some(Boolean) ? 'core.noMatches' : 'leads.empty'),
    action: canCall('leads.save') && {label: t('leads.add'), onPress: openForm},
  };

  function renderRow(lead: RowOf<'leads.list'>): ReactElement {
    if (!selectedIds) {
      return <LeadRow lead={lead} />;
    }
    const toggleLead = (): void => setSelectedIds(xor(selectedIds, [lead.id]));
    return (
      <LeadRow
        lead={lead}
        onPress={toggleLead}
        leading={
          <SelectionCheckbox
            name={lead.name}
            value={selectedIds.includes(lead.id)}
            onChange={toggleLead}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('access.modules.leads')}
      search={search}
      actions={[canCall('leads.save') && {icon: 'plus', label: t('leads.new'), onPress: openForm}]}
      menu={[
        canCall('leads.assign') && {
          icon: 'checkbox-multiple-marked-outline',
          label: t('leads.assignSeveral'),
          onPress: () => setSelectedIds([]),
        },
        exportItem,
      ]}>
      <LeadFilterStrips filters={filters} onChange={setFilters} />
      <QueuedRowList
        command="leads.save"
        source={{...leads, data: rows}}
        renderQueuedRow={({input: {id, name, country, channel}, refusal}) => (
          <ListRow
            title={name}
            facts={[formatCountry(country), describeChannel(channel)]}
            pill={getQueuedPill({refusal})}
            onPress={() => navigation.push('LeadDetail', {id})}
          />
        )}
        empty={empty}
        renderRow={renderRow}
      />
      {selectedIds && (
        <BulkAssignBar
          leads={rows?.filter(lead => selectedIds.includes(lead.id)) ?? []}
          onSelectAll={() => setSelectedIds(rows?.map(lead => lead.id) ?? [])}
          onClose={() => setSelectedIds(null)}
        />
      )}
    </Screen>
  );
}
