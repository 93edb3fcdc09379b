import type {customersOperations} from '../../domain/customers/operations';
import type {ServerModule} from '../core/serverModule';
import {shareCustomerWithDealMembers, shareCustomerWithPreviousOwner} from './sharing';
import {getCustomer, listCustomers, listRecentCustomers} from './queries';
import {saveCustomer} from './saveCustomer';

export const customersServer: ServerModule<typeof customersOperations> = {
  handlers: {
    'customers.save': saveCustomer,
    'customers.get': getCustomer,
    'customers.list': listCustomers,
    'customers.listRecent': listRecentCustomers,
  },
  triggers: {
    opportunities: shareCustomerWithDealMembers,
    quotes: shareCustomerWithDealMembers,
    orders: shareCustomerWithDealMembers,
    customers: shareCustomerWithPreviousOwner,
  },
};
