import {useState, type ReactNode} from 'react';
import {
  OPPORTUNITY_STATUSES,
  type OpportunityStage,
  type OpportunityStatus,
} from '../../../domain/opportunities/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import type {EmptyStateProps} from '../../components/states/EmptyState';
import {QueuedRowList} from '../../components/states/QueuedRowList';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {OpportunityRow} from './OpportunityRow';
import {PipelineChart, PipelineTotal} from './Pipeline';
import {getStageOptions} from './stageOptions';

export function OpportunityListScreen({navigation}: ScreenProps<'OpportunityList'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const canCreate = useAccess().canCall('opportunities.save');
  const [status, setStatus] = useState<OpportunityStatus>('open');
  const [stage, setStage] = useState<OpportunityStage>();
  const opportunities = usePagedQuery('opportunities.list', {status, stage});
  const exportItem = useExportMenuItem('opportunities.list', {status, stage});
  const pipeline = opportunities.firstPage?.pipeline ?? [];
  const openForm = (): void => navigation.push('OpportunityForm', {});
  const empty: EmptyStateProps = {
    icon: 'target',
    message: t(status === 'open' && !stage ? 'opportunities.empty' : 'core.noMatches'),
    action: canCreate && {label: t('opportunities.add'), onPress: openForm},
  };
  return (
    <Screen
      title={t('access.modules.opportunities')}
      actions={[canCreate && {icon: 'plus', label: t('opportunities.new'), onPress: openForm}]}
      menu={[exportItem]}>
      <Strip>
        <SelectFilter
          title={t('core.status')}
          options={OPPORTUNITY_STATUSES.map(value => ({
            value,
            label: t(`opportunities.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <SelectFilter<OpportunityStage | undefined>
          icon="flag-outline"
          title={t('opportunities.stage')}
          options={[{value: undefined, label: t('opportunities.allStages')}, ...getStageOptions()]}
          value={stage}
          onChange={setStage}
        />
      </Strip>
      <QueuedRowList
        command="opportunities.save"
        source={opportunities}
        header={
          status === 'open' && !stage && <PipelineChart pipeline={pipeline} onSelect={setStage} />
        }
        empty={empty}
        renderQueuedRow={({input: {id, title, expectedAmount}, label, refusal}) => (
          <ListRow
            title={label}
            amount={formatMoney(expectedAmount, company.baseCurrency)}
            facts={[title]}
            pill={getQueuedPill({refusal})}
            onPress={() => navigation.push('OpportunityDetail', {id})}
          />
        )}
        renderRow={opportunity => <OpportunityRow opportunity={opportunity} />}
      />
      <PipelineTotal pipeline={pipeline.filter(totals => !stage || totals.stage === stage)} />
    </Screen>
  );
}
