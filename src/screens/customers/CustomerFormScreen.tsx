import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import {
  CUSTOMER_DEFAULTS,
  CUSTOMER_FIELDS,
  EMPTY_ADDRESS,
  EMPTY_CONTACT,
} from '../../../domain/customers/customerFields';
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
import {getIncotermOptions, getPaymentTermsOptions} from '../orders/termsOptions';
import {CustomerIdentityFields} from './CustomerIdentityFields';
import {AddressListFields, ContactListFields} from './CustomerListFields';

interface CustomerFormProps {
  customer?: Reply<'customers.get'>;
  addsAddress?: boolean;
}

function CustomerForm({customer, addsAddress}: CustomerFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canSee} = useAccess();
  const [id] = useState(() => customer?.id ?? createId());
  const contacts = customer?.contacts?.length ? customer.contacts : [EMPTY_CONTACT];
  const commandForm = useCommandForm(
    'customers.save',
    {
      ...pick(customer ?? CUSTOMER_DEFAULTS, CUSTOMER_FIELDS),
      id,
      version: customer?.version ?? 0,
      contacts,
      ...(addsAddress && !customer?.addresses.length && {addresses: [EMPTY_ADDRESS]}),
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
          label={t('orders.paymentTermsLabel')}
          options={getPaymentTermsOptions()}
        />
        <FieldRow>
          <SelectField
            control={control}
            name="incoterm"
            label={t('orders.incoterm')}
            options={getIncotermOptions()}
          />
          <TextField control={control} name="incotermPlace" label={t('orders.incotermPlace')} />
        </FieldRow>
        <TextField control={control} name="note" label={t('core.note')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>): ReactNode {
  const t = useTranslate();
  const {id, addsAddress} = route.params;
  const query = useApiQuery('customers.get', id ? {id} : null);
  if (!id) {
    return <CustomerForm />;
  }
  return (
    <QueryScreen title={t('customers.edit')} query={query}>
      {customer => <CustomerForm customer={customer} addsAddress={addsAddress} />}
    </QueryScreen>
  );
}
