import type {customersOperations} from '../../domain/customers/operations';
import type {ServerModule} from '../core/serverModule';
import {shareCustomerWithOrderTeam, shareCustomerWithPreviousOwner} from './orderTeamAccess';
import {getCustomer, listCustomers, listRecentCustomers} from './queries';
import {saveCustomer} from './saveCustomer';

export const customersServer: ServerModule<typeof customersOperations> = {
  handlers: {
    'customers.save': saveCustomer,
    'customers.get': getCustomer,
    'customers.list': listCustomers,
    'customers.listRecent': listRecentCustomers,
  },
  triggers: {orders: shareCustomerWithOrderTeam, customers: shareCustomerWithPreviousOwner},
};
