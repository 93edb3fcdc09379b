import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import {CUSTOMER_DEFAULTS, EMPTY_CONTACT} from '../../../domain/customers/customerFields';
import {INCOTERMS} from '../../../domain/orders/terms';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getPaymentTermsOptions} from '../orders/paymentTermsOptions';
import {CustomerIdentityFields} from './CustomerIdentityFields';
import {AddressListFields, ContactListFields} from './CustomerListFields';

function CustomerForm({customer}: {customer?: Reply<'customers.get'>}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canSee} = useAccess();
  const [id] = useState(() => customer?.id ?? createId());
  const {name, country, channel, addresses, currency, paymentTerms, incoterm, incotermPlace, note} =
    customer ?? CUSTOMER_DEFAULTS;
  const contacts = customer?.contacts?.length ? customer.contacts : [EMPTY_CONTACT];
  const commandForm = useCommandForm(
    'customers.save',
    {
      id,
      version: customer?.version ?? 0,
      name,
      country,
      channel,
      contacts,
      addresses,
      currency,
      paymentTerms,
      incoterm,
      incotermPlace,
      note,
    },
    {
      onSaved() {
        showToast(t('core.saved'));
        return customer ? navigation.goBack() : navigation.replace('CustomerDetail', {id});
      },
    },
  );
  const {control} = commandForm;
  return (
    <FormScreen title={t(customer ? 'customers.edit' : 'customers.new')} commandForm={commandForm}>
      <CustomerIdentityFields control={control} />
      {canSee('customerContact') && <ContactListFields control={control} />}
      <AddressListFields control={control} />
      <SectionHeading icon="file-sign" title={t('customers.terms')} />
      <FieldGroup>
        <SelectField
          control={control}
          name="paymentTerms"
          label={t('customers.paymentTerms')}
          options={getPaymentTermsOptions()}
        />
        <FieldRow>
          <SelectField
            control={control}
            name="incoterm"
            label={t('customers.incoterm')}
            options={INCOTERMS.map(value => ({value, label: value}))}
          />
          <TextField control={control} name="incotermPlace" label={t('customers.incotermPlace')} />
        </FieldRow>
        <TextField control={control} name="note" label={t('core.note')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const query = useApiQuery('customers.get', id ? {id} : null);
  if (!id) {
    return <CustomerForm />;
  }
  return (
    <QueryScreen title={t('customers.edit')} query={query}>
      {customer => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}
