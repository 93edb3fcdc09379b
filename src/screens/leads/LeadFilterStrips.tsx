import type {ReactNode} from 'react';
import type {Channel} from '../../../domain/leads/channels';
import type {LeadFilters} from '../../../domain/leads/operations';
import {LEAD_STATUSES} from '../../../domain/leads/records';
import {OwnerFilter, useOwnersInScope} from '../../components/frame/OwnerFilter';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {useTranslate} from '../../locales/i18n';
import {getChannelOptions} from '../customers/channelOptions';

interface LeadFilterStripsProps {
  filters: LeadFilters;
  onChange: (filters: LeadFilters) => void;
}

export function LeadFilterStrips({filters, onChange}: LeadFilterStripsProps): ReactNode {
  const t = useTranslate();
  const hasOwnerFilter = useOwnersInScope('leads').length > 1;
  return (
    <>
      <Strip>
        <StatusFilter
          statuses={LEAD_STATUSES}
          getLabel={status => t(`leads.statuses.${status}`)}
          value={filters.status}
          onChange={status => onChange({...filters, status})}
        />
        <SelectFilter<Channel | undefined>
          icon="bullhorn-outline"
          title={t('customers.channel')}
          options={[{value: undefined, label: t('leads.allChannels')}, ...getChannelOptions()]}
          value={filters.channel}
          onChange={channel => onChange({...filters, channel})}
        />
      </Strip>
      {hasOwnerFilter && (
        <Strip>
          <OwnerFilter
            module="leads"
            value={filters.ownerId}
            onChange={ownerId => onChange({...filters, ownerId})}
          />
        </Strip>
      )}
    </>
  );
}
