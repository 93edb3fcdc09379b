import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {OpportunityDetail} from '../../../domain/opportunities/operations';
import {canReopen} from '../../../domain/opportunities/records';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import {useQueuedInputs} from '../../cache/useOutbox';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {OptionPicker} from '../../components/overlays/OptionPicker';
import {useReassignment} from '../../components/records/useReassignment';
import {QueuedSaveNotice} from '../../components/records/QueuedSaveNotice';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {QueuedRecordScreen} from '../leads/QueuedRecordScreen';
import {useProspectActions} from '../leads/useProspectActions';
import {ExpectedFigures, OpportunityOverview} from './OpportunityOverview';
import {getStageOptions} from './stageOptions';

interface OpportunityViewProps {
  opportunity: OpportunityDetail;
  onRefresh: () => Promise<unknown>;
}

function OpportunityView({opportunity, onRefresh}: OpportunityViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getOpener = useRecordOpener();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const {id, version, customerId, customerName, status} = opportunity;
  const isOpen = status === 'open';
  const actions = useProspectActions('opportunities', {
    id,
    version,
    name: customerName,
    isOpen,
    canReopen: canReopen(opportunity),
  });
  const reassignment = useReassignment('opportunities', opportunity);
  const stagePicker = useDisclosure();
  const setStage = useCommand('opportunities.setStage');
  const markWon = useCommand('opportunities.markWon');
  const openForm = (): void => navigation.push('OpportunityForm', {id});
  return (
    <Screen
      title={opportunity.title || t('opportunities.opportunity')}
      actions={[
        canCall('opportunities.save', opportunity) && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: openForm,
        },
      ]}
      menu={[
        isOpen &&
          canCall('opportunities.markWon') && {
            icon: 'check-circle-outline',
            label: t('opportunities.markWon'),
            disabledReason: markWon.buttonProps.disabledReason,
            onPress: () => markWon.run({id, version}),
          },
        reassignment.menuItem,
        actions.markLostItem,
      ]}>
      <Strip>
        <StripItem
          icon="domain"
          label={customerName}
          onPress={getOpener('customers', customerId)}
        />
        <StripItem
          icon="account-outline"
          label={getEntryName(company.members, opportunity.ownerId)}
        />
      </Strip>
      <ScrollBody onRefresh={onRefresh}>
        <QueuedSaveNotice command="opportunities.save" id={id} onEdit={openForm} />
        <OpportunityOverview
          opportunity={opportunity}
          onFollowUp={actions.followUpButton ? actions.followUpButton.onPress : undefined}
        />
      </ScrollBody>
      <ActionBar
        disc={
          isOpen &&
          canCall('opportunities.setStage', opportunity) && {
            icon: 'flag-outline',
            label: t('opportunities.changeStage'),
            onPress: stagePicker.open,
          }
        }
        actions={[
          actions.reopenButton,
          actions.followUpButton,
          isOpen &&
            canCall('quotes.save') && {
              label: t('customers.createQuote'),
              onPress: () => navigation.push('QuoteEditor', {customerId, opportunityId: id}),
            },
        ]}
      />
      {actions.sheets}
      {reassignment.picker}
      {stagePicker.isOpen && (
        <OptionPicker
          title={t('opportunities.changeStage')}
          options={getStageOptions()}
          value={opportunity.stage}
          onChange={stage => void setStage.run({id, version, stage})}
          onClose={stagePicker.close}
        />
      )}
    </Screen>
  );
}

export function OpportunityDetailScreen({
  navigation,
  route,
}: ScreenProps<'OpportunityDetail'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const query = useApiQuery('opportunities.get', {id});
  const queuedSave = useQueuedInputs('opportunities.save').find(save => save.input.id === id);
  if (queuedSave && !query.data) {
    return (
      <QueuedRecordScreen
        collection="opportunities"
        queuedSave={queuedSave}
        onEdit={() => navigation.push('OpportunityForm', {id, isNew: true})}>
        <ExpectedFigures {...queuedSave.input} />
      </QueuedRecordScreen>
    );
  }
  return (
    <QueryScreen title={t('opportunities.opportunity')} query={query}>
      {opportunity => <OpportunityView opportunity={opportunity} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
