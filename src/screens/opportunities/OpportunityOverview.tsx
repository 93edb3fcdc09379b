import {useState, type ReactNode} from 'react';
import type {OpportunityDetail} from '../../../domain/opportunities/operations';
import {OPPORTUNITY_STAGES, type Opportunity} from '../../../domain/opportunities/records';
import {Paragraph} from '../../components/blocks/containers';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {Segments} from '../../components/blocks/Segments';
import {StageBar} from '../../components/blocks/StageBar';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {useAccess} from '../../hooks/useAccess';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {LinkedQuotes} from '../customers/linkedRecords';
import {FollowUpTimeline} from '../leads/FollowUpTimeline';

export function ExpectedFigures({
  expectedAmount,
  expectedDate,
}: Pick<Opportunity, 'expectedAmount' | 'expectedDate'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  return (
    <Figures
      figures={[
        {
          label: t('opportunities.expectedAmount'),
          value: formatMoney(expectedAmount, company.baseCurrency),
        },
        expectedDate !== null && {
          label: t('opportunities.expectedDate'),
          value: formatDate(expectedDate),
        },
      ]}
    />
  );
}

interface OpportunityOverviewProps {
  opportunity: OpportunityDetail;
  onFollowUp: (() => void) | undefined;
}

export function OpportunityOverview({
  opportunity,
  onFollowUp,
}: OpportunityOverviewProps): ReactNode {
  const t = useTranslate();
  const {hasModule} = useAccess();
  const getOpener = useRecordOpener();
  const [segment, setSegment] = useState<'followUps' | 'quotes' | 'history'>('followUps');
  const {id, status, note} = opportunity;
  const stageIndex = OPPORTUNITY_STAGES.indexOf(opportunity.stage);
  return (
    <>
      {status === 'open' && (
        <StageBar
          stages={OPPORTUNITY_STAGES.map((stage, index) => ({
            label: t(`opportunities.stages.${stage}`),
            isDone: index < stageIndex,
          }))}
        />
      )}
      {status === 'lost' && (
        <Notice
          tone="danger"
          title={t('opportunities.statuses.lost')}
          detail={opportunity.lostReason}
        />
      )}
      {status === 'won' && opportunity.wonOrders.length === 0 && (
        <Notice tone="success" title={t('opportunities.statuses.won')} />
      )}
      {opportunity.wonOrders.map(order => (
        <Notice
          key={order.id}
          tone="success"
          title={t('opportunities.history.won', order)}
          onPress={getOpener('orders', order.id)}
        />
      ))}
      <NextSteps steps={opportunity.pendingSteps} onPress={onFollowUp} />
      <ExpectedFigures {...opportunity} />
      {note !== '' && (
        <Paragraph variant="body" selectable>
          {note}
        </Paragraph>
      )}
      <Segments
        value={segment}
        onChange={setSegment}
        options={[
          {value: 'followUps', label: t('leads.followUps')},
          hasModule('quotes') && {value: 'quotes', label: t('access.modules.quotes')},
          {value: 'history', label: t('core.historyTitle')},
        ]}
      />
      {segment === 'followUps' && (
        <FollowUpTimeline collection="opportunities" id={id} firstPage={opportunity.followUps} />
      )}
      {segment === 'quotes' && <LinkedQuotes opportunityId={id} />}
      {segment === 'history' && <HistoryList collection="opportunities" id={id} />}
    </>
  );
}
