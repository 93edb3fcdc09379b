import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {isLeadOpen} from '../../../domain/leads/records';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {useQueuedInputs} from '../../cache/useOutbox';
import {ActionBar} from '../../components/frame/ActionBar';
import {useOwnersInScope} from '../../components/frame/OwnerFilter';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {QueuedSaveNotice} from '../../components/records/QueuedSaveNotice';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {formatCountry} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {ContactRow} from '../customers/ContactRow';
import {LeadOverview} from './LeadOverview';
import {QueuedRecordScreen} from './QueuedRecordScreen';
import {useLeadAssignment} from './useLeadAssignment';
import {useLeadConversion} from './useLeadConversion';
import {useProspectActions} from './useProspectActions';

interface LeadDetailProps {
  lead: Reply<'leads.get'>;
  onRefresh: () => Promise<unknown>;
}

function LeadDetail({lead, onRefresh}: LeadDetailProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const actions = useProspectActions('leads', {
    ...lead,
    isOpen: isLeadOpen(lead),
    canReopen: lead.status === 'lost',
  });
  const ownersInScope = useOwnersInScope('leads');
  const assignment = useLeadAssignment([lead], ownerId => {
    if (!ownersInScope.some(owner => owner.id === ownerId)) {
      navigation.goBack();
    }
  });
  const conversion = useLeadConversion(lead);
  const canAssign = isLeadOpen(lead) && canCall('leads.assign');
  const needsOwner = lead.status === 'new';
  const nextStepButton = needsOwner ? canAssign && assignment.button : actions.followUpButton;
  const openForm = (): void => navigation.push('LeadForm', {id: lead.id});
  return (
    <Screen
      title={lead.name}
      actions={[
        canCall('leads.save', lead) && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: openForm,
        },
      ]}
      menu={[
        canAssign &&
          !needsOwner && {
            ...assignment.button,
            icon: 'account-switch-outline',
            label: t('core.reassign'),
          },
        actions.markLostItem,
      ]}>
      <Strip>
        {lead.country !== null && <StripItem icon="earth" label={formatCountry(lead.country)} />}
        <StripItem
          icon="account-outline"
          label={getEntryName(company.members, lead.ownerId) || t('leads.unassigned')}
        />
      </Strip>
      <ScrollBody onRefresh={onRefresh}>
        <QueuedSaveNotice command="leads.save" id={lead.id} onEdit={openForm} />
        <LeadOverview
          lead={lead}
          onTakeStep={nextStepButton ? nextStepButton.onPress : undefined}
        />
      </ScrollBody>
      <ActionBar
        actions={[
          actions.reopenButton,
          actions.followUpButton,
          canAssign && needsOwner ? assignment.button : conversion.convertButton,
          conversion.quoteButton,
        ]}
      />
      {actions.sheets}
      {conversion.sheet}
      {assignment.picker}
    </Screen>
  );
}

export function LeadDetailScreen({navigation, route}: ScreenProps<'LeadDetail'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const query = useApiQuery('leads.get', {id});
  const queuedSave = useQueuedInputs('leads.save').find(save => save.input.id === id);
  if (queuedSave && !query.data) {
    return (
      <QueuedRecordScreen
        collection="leads"
        queuedSave={queuedSave}
        onEdit={() => navigation.push('LeadForm', {id, isNew: true})}>
        {queuedSave.input.contact && <ContactRow contact={queuedSave.input.contact} />}
      </QueuedRecordScreen>
    );
  }
  return (
    <QueryScreen title={t('leads.lead')} query={query}>
      {lead => <LeadDetail lead={lead} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
