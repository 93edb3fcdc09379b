import type {accountOperations} from '../../domain/account/operations';
import type {ServerModule} from '../core/serverModule';
import {acceptInvitation} from './acceptInvitation';
import {createCompany} from './createCompany';
import {getAccountStatus} from './getAccountStatus';
import {listTimeZones} from './listTimeZones';

export const accountServer: ServerModule<typeof accountOperations> = {
  handlers: {
    'account.ping': () => null,
    'account.getStatus': getAccountStatus,
    'account.createCompany': createCompany,
    'account.acceptInvitation': acceptInvitation,
    'account.listTimeZones': listTimeZones,
  },
};
