import {useState, type ReactNode} from 'react';
import {LEAD_STATUSES, type LeadStatus} from '../../../domain/leads/records';
import type {Reply} from '../../api/callOperation';
import {Paragraph} from '../../components/blocks/containers';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {Segments} from '../../components/blocks/Segments';
import {StageBar, type Stage} from '../../components/blocks/StageBar';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {formatDate, formatMoney} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describeChannel} from '../customers/channelOptions';
import {ContactRow} from '../customers/ContactRow';
import {FollowUpTimeline} from './FollowUpTimeline';
import {RequestedPartRow} from './RequestedPartRow';

type Segment = 'followUps' | 'inquiry' | 'history';

function getStages(currentStatus: LeadStatus): Stage[] {
  return LEAD_STATUSES.filter(status => status !== 'lost').map((status, index) => ({
    label: translate(`leads.statuses.${status}`),
    isDone: currentStatus === 'converted' || index < LEAD_STATUSES.indexOf(currentStatus),
  }));
}

interface LeadOverviewProps {
  lead: Reply<'leads.get'>;
  /** Undefined when the caller may not take the pending step. */
  onTakeStep: (() => void) | undefined;
}

export function LeadOverview({lead, onTakeStep}: LeadOverviewProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  const hasInquiry = lead.inquiryLines.length > 0;
  const [selectedSegment, setSegment] = useState<Segment>();
  const segment =
    selectedSegment ?? (hasInquiry && !lead.lastFollowUpDate ? 'inquiry' : 'followUps');
  return (
    <>
      {lead.status === 'lost' ? (
        <Notice tone="danger" title={t('leads.statuses.lost')} detail={lead.lostReason} />
      ) : (
        <StageBar stages={getStages(lead.status)} />
      )}
      {lead.convertedDate !== null && (
        <Notice
          tone="success"
          title={t('leads.converted')}
          detail={formatDate(lead.convertedDate)}
          onPress={getOpener('customers', lead.customerId)}
        />
      )}
      <NextSteps steps={lead.pendingSteps} onPress={onTakeStep} />
      <Figures
        figures={[
          {label: t('customers.channel'), value: describeChannel(lead.channel)},
          lead.acquisitionSpend !== undefined && {
            label: t('leads.acquisitionSpend'),
            value: formatMoney(lead.acquisitionSpend, company.baseCurrency),
          },
          {label: t('leads.createdDate'), value: formatDate(lead.createdDate)},
        ]}
      />
      {lead.contact && <ContactRow contact={lead.contact} />}
      {lead.note !== '' && (
        <Paragraph variant="body" selectable>
          {lead.note}
        </Paragraph>
      )}
      <Segments<Segment>
        value={segment}
        onChange={setSegment}
        options={[
          {value: 'followUps', label: t('leads.followUps')},
          hasInquiry && {value: 'inquiry', label: t('leads.inquiry')},
          {value: 'history', label: t('core.historyTitle')},
        ]}
      />
      {segment === 'followUps' && (
        <FollowUpTimeline collection="leads" id={lead.id} firstPage={lead.followUps} />
      )}
      {segment === 'inquiry' &&
        lead.inquiryLines.map((part, index) => <RequestedPartRow key={index} part={part} />)}
      {segment === 'history' && <HistoryList collection="leads" id={lead.id} />}
    </>
  );
}
