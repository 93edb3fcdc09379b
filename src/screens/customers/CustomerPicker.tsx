import {uniqBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {
  CUSTOMER_DEFAULTS,
  EMPTY_CONTACT,
  toCustomerOption,
  type CustomerOption,
} from '../../../domain/customers/customerFields';
import {RECENT_CUSTOMER_COUNT} from '../../../domain/customers/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {usePagedQuery} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {Picker} from '../../components/overlays/Picker';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNameSearch} from '../../hooks/useNameSearch';
import {formatCountry} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {CustomerIdentityFields} from './CustomerIdentityFields';

interface CustomerPickerProps {
  /** Runs after `onClose`. */
  onPick: (customer: CustomerOption) => void;
  onClose: () => void;
}

function NewCustomerSheet({
  name,
  onPick,
  onClose,
}: CustomerPickerProps & {name: string}): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const [id] = useState(createId);
  const commandForm = useCommandForm(
    'customers.save',
    {...CUSTOMER_DEFAULTS, id, version: 0, name, contacts: [EMPTY_CONTACT]},
    {onSaved: (_saved, input) => onPick(toCustomerOption(input))},
  );
  return (
    <FormSheet
      title={t('customers.new')}
      submitLabel={t('customers.add')}
      commandForm={commandForm}
      onClose={onClose}>
      <CustomerIdentityFields control={commandForm.control} />
      {canSee('customerContact') && (
        <FieldGroup>
          <TextField
            control={commandForm.control}
            name="contacts.0.email"
            label={t('customers.email')}
            {...EMAIL_INPUT_PROPS}
          />
        </FieldGroup>
      )}
    </FormSheet>
  );
}

/** Filters the cached recent customers on the phone, and asks the server only when there are more. */
export function CustomerPicker({
  allowsCreate = true,
  onPick,
  onClose,
}: CustomerPickerProps & {allowsCreate?: boolean}): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const newCustomerSheet = useDisclosure();
  const {search, searchText} = useNameSearch();
  const recent = useApiQuery('customers.listRecent', {});
  // A phone that has never opened the picker online may still have cached the customer list.
  const cachedList = usePagedQuery('customers.list', recent.error ? {} : null);
  const knownCustomers = recent.data ?? cachedList.data;
  const hasMoreCustomers = recent.data?.length === RECENT_CUSTOMER_COUNT;
  const found = useApiQuery('customers.list', hasMoreCustomers && searchText ? {searchText} : null);

  const searchKey = normalizeSearchText(search.text);
  const customers =
    knownCustomers &&
    uniqBy([...knownCustomers, ...(found.data?.rows ?? [])], customer => customer.id).filter(
      customer => normalizeSearchText(customer.name).includes(searchKey),
    );

  function pickCustomer(customer: CustomerOption): void {
    onClose();
    onPick(customer);
  }

  return (
    <>
      <Picker
        title={t('customers.choose')}
        search={search}
        source={{data: customers, error: recent.error, refetch: recent.refetch}}
        renderRow={customer => (
          <ListRow
            title={customer.name}
            facts={[formatCountry(customer.country), customer.currency]}
            onPress={() => pickCustomer(customer)}
          />
        )}
        createAction={
          allowsCreate &&
          canCall('customers.save') && {label: t('customers.new'), onPress: newCustomerSheet.open}
        }
        emptyMessage={t('customers.empty')}
        onClose={onClose}
      />
      {newCustomerSheet.isOpen && (
        <NewCustomerSheet
          name={search.text}
          onPick={pickCustomer}
          onClose={newCustomerSheet.close}
        />
      )}
    </>
  );
}
