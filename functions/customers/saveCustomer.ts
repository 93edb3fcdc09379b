import {canSeeField} from '../../domain/access/hiddenFields';
import {buildNameIndex} from '../../domain/core/nameSearch';
import {toSavedRecord} from '../../domain/core/records';
import {
  CUSTOMER_DEFAULTS,
  omitEmptyContacts,
  type CustomerFields,
} from '../../domain/customers/customerFields';
import type {Customer} from '../../domain/customers/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';

export type NewCustomer = Pick<Customer, 'name'> &
  Partial<CustomerFields & Pick<Customer, 'id' | 'ownerId' | 'fromLeadId'>>;

/** Needs no reads. The owner defaults to the acting member. */
export function createCustomer(context: CompanyContext, fields: NewCustomer): Customer {
  const customer = context.store.create('customers', {
    ...CUSTOMER_DEFAULTS,
    ownerId: context.actorId,
    sharedWith: [],
    fromLeadId: null,
    ...fields,
    ...buildNameIndex(fields.name),
    contacts: omitEmptyContacts(fields.contacts ?? []),
  });
  addHistory(context, 'customers', customer.id, 'core.created');
  return customer;
}

export const saveCustomer: Handler<'customers.save'> = (
  context,
  {id, version, contacts, ...rest},
) => {
  const fields = {
    ...rest,
    ...(contacts &&
      canSeeField(context.role, 'customerContact') && {contacts: omitEmptyContacts(contacts)}),
  };
  if (version === 0) {
    return toSavedRecord(createCustomer(context, {id, ...fields}));
  }
  addHistory(context, 'customers', id, 'core.edited');
  return toSavedRecord(
    context.store.update('customers', id, {...fields, ...buildNameIndex(fields.name)}),
  );
};
