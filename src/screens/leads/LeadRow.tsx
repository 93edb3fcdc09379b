import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {LeadStatus} from '../../../domain/leads/records';
import type {RowOf} from '../../api/usePagedQuery';
import {getDuePill} from '../../components/base/commonPills';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatCountry} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';
import {describeChannel} from '../customers/channelOptions';

const STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'warning',
  assigned: 'neutral',
  following: 'info',
  converted: 'success',
  lost: 'danger',
};

interface LeadRowProps extends Pick<ListRowProps, 'leading' | 'onPress'> {
  lead: RowOf<'leads.list'>;
}

export function LeadRow({lead, leading, onPress}: LeadRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company, user} = useCaller();
  const {id, status, ownerId, nextFollowUpDate} = lead;
  const isDue =
    status === 'following' && nextFollowUpDate !== null && nextFollowUpDate <= getToday();
  return (
    <ListRow
      title={lead.name}
      facts={[
        formatCountry(lead.country),
        describeChannel(lead.channel),
        ownerId !== user.id && getEntryName(company.members, ownerId),
      ]}
      pill={
        isDue
          ? getDuePill(nextFollowUpDate)
          : {label: t(`leads.statuses.${status}`), tone: STATUS_TONES[status]}
      }
      leading={leading}
      onPress={onPress ?? (() => navigation.push('LeadDetail', {id}))}
    />
  );
}
