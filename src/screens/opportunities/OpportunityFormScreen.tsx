import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import type {IdInput} from '../../../domain/core/inputs';
import type {Opportunity} from '../../../domain/opportunities/records';
import {useApiQuery} from '../../api/useApiQuery';
import {DateField, DecimalField, SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {CustomerField} from './CustomerField';
import {getStageOptions} from './stageOptions';

const FORM_FIELDS = [
  'id',
  'version',
  'customerId',
  'customerName',
  'title',
  'expectedAmount',
  'expectedDate',
  'stage',
  'note',
] as const;

interface OpportunityFormProps extends ScreenProps<'OpportunityForm'> {
  /** Absent for a new opportunity, and for one that is still queued. */
  opportunity: Opportunity | undefined;
}

function OpportunityForm({navigation, route, opportunity}: OpportunityFormProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {id: editedId, customerId = null, customerName = ''} = route.params;
  const [id] = useState(() => editedId ?? createId());
  const leaveForm = (saved: IdInput): void =>
    editedId ? navigation.goBack() : navigation.replace('OpportunityDetail', {id: saved.id});
  const commandForm = useCommandForm(
    'opportunities.save',
    opportunity
      ? pick(opportunity, FORM_FIELDS)
      : {
          id,
          version: 0,
          customerId,
          customerName,
          title: '',
          expectedAmount: null,
          expectedDate: null,
          stage: 'qualifying',
          note: '',
        },
    {
      onSaved: leaveForm,
      onQueued: leaveForm,
      getQueueLabel: input => input.customerName ?? input.title,
    },
  );
  const {control} = commandForm;
  return (
    <FormScreen
      title={t(editedId ? 'opportunities.edit' : 'opportunities.new')}
      commandForm={commandForm}>
      <FieldGroup>
        <CustomerField control={control} isFixed={editedId !== undefined} />
        <TextField
          control={control}
          name="title"
          label={t('opportunities.title')}
          placeholder={t('opportunities.titlePlaceholder')}
        />
        <FieldRow>
          <DecimalField
            control={control}
            name="expectedAmount"
            label={t('opportunities.expectedAmount')}
            suffix={company.baseCurrency}
          />
          <SelectField
            control={control}
            name="stage"
            label={t('opportunities.stage')}
            options={getStageOptions()}
          />
        </FieldRow>
        <DateField
          control={control}
          name="expectedDate"
          label={t('opportunities.expectedDate')}
          isClearable
        />
        <TextField control={control} name="note" label={t('core.note')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function OpportunityFormScreen(props: ScreenProps<'OpportunityForm'>): ReactNode {
  const t = useTranslate();
  const {id, isNew} = props.route.params;
  const query = useApiQuery('opportunities.get', id ? {id} : null);
  if (!id || isNew) {
    return <OpportunityForm {...props} opportunity={query.data} />;
  }
  return (
    <QueryScreen title={t('opportunities.edit')} query={query}>
      {opportunity => <OpportunityForm {...props} opportunity={opportunity} />}
    </QueryScreen>
  );
}
