import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import type {IdInput} from '../../../domain/core/inputs';
import {LEAD_DEFAULTS} from '../../../domain/leads/leadFields';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {DecimalField, SwitchField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {ContactFields} from '../customers/ContactFields';
import {OriginFields} from '../customers/OriginFields';
import {DuplicateWarnings} from './DuplicateWarnings';

interface LeadFormProps {
  editedId: string | undefined;
  /** Absent for a new lead, and for one that is still queued. */
  lead: Reply<'leads.get'> | undefined;
}

function LeadForm({editedId, lead}: LeadFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {canSee, hasAction} = useAccess();
  const [id] = useState(() => editedId ?? createId());
  const {name, contact, country, channel, acquisitionSpend, note} = lead ?? LEAD_DEFAULTS;
  const leaveForm = (saved: IdInput): void =>
    editedId ? navigation.goBack() : navigation.replace('LeadDetail', {id: saved.id});
  const commandForm = useCommandForm(
    'leads.save',
    {
      id,
      version: lead?.version ?? 0,
      name,
      contact,
      country,
      channel,
      acquisitionSpend,
      note,
      isUnassigned: hasAction('assignLeads'),
    },
    {onSaved: leaveForm, onQueued: leaveForm, getQueueLabel: input => input.name},
  );
  const {control} = commandForm;
  return (
    <FormScreen title={t(editedId ? 'leads.edit' : 'leads.new')} commandForm={commandForm}>
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label={t('customers.companyName')}
          autoCapitalize="words"
        />
        {canSee('customerContact') && (
          <ContactFields control={control} getPath={field => `contact.${field}`} />
        )}
      </FieldGroup>
      {!lead?.customerId && <DuplicateWarnings control={control} />}
      <FieldGroup>
        <OriginFields control={control}>
          {canSee('acquisitionSpend') && (
            <DecimalField
              control={control}
              name="acquisitionSpend"
              label={t('leads.acquisitionSpend')}
              suffix={company.baseCurrency}
            />
          )}
        </OriginFields>
        <TextField control={control} name="note" label={t('core.note')} multiline />
        {!lead && hasAction('assignLeads') && hasAction('sell') && (
          <SwitchField
            control={control}
            name="isUnassigned"
            label={t('leads.leaveUnassigned')}
            hint={t('leads.leaveUnassignedHint')}
          />
        )}
      </FieldGroup>
    </FormScreen>
  );
}

export function LeadFormScreen({route}: ScreenProps<'LeadForm'>): ReactNode {
  const t = useTranslate();
  const {id, isNew} = route.params;
  const query = useApiQuery('leads.get', id ? {id} : null);
  if (!id || isNew) {
    return <LeadForm editedId={id} lead={query.data} />;
  }
  return (
    <QueryScreen title={t('leads.edit')} query={query}>
      {lead => <LeadForm editedId={id} lead={lead} />}
    </QueryScreen>
  );
}
