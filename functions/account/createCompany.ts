import {DATA_VERSION, DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {createId} from '../../domain/core/ids';
import type {Language} from '../../domain/core/languages';
import {getOrCreateRole} from '../company/roles';
import {createCompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';
import {assertTimeZone} from '../core/timeZone';
import {runTransaction} from '../core/transaction';
import {findMembership, reserveMembership} from './membership';

const DEFAULT_WAREHOUSE_NAMES: Record<Language, string> = {en: 'Main', zh: '主仓'};

export const createCompany: Handler<'account.createCompany'> = async (
  accountContext,
  {founderName, ...settings},
) => {
  assertTimeZone(settings.timeZone);
  // A retry after a lost reply finds the company that the first attempt created.
  const membership = await findMembership(accountContext);
  if (membership) {
    return membership;
  }
  const {environment, identity} = accountContext;
  const companyId = createId();
  await runTransaction(environment, companyId, async (store, now, transaction) => {
    const writeMembership = await reserveMembership(accountContext, transaction);
    const role = await getOrCreateRole(store, 'admin');
    const company = store.create('company', {
      ...settings,
      id: companyId,
      dataVersion: DATA_VERSION,
      exchangeRates: {},
      members: [],
      teams: [],
      warehouses: [{id: DEFAULT_WAREHOUSE_ID, name: DEFAULT_WAREHOUSE_NAMES[settings.language]}],
    });
    store.create('users', {
      id: identity.userId,
      email: identity.email,
      name: founderName,
      roleId: role.id,
      teamId: null,
      isActive: true,
      language: null,
    });
    writeMembership({companyId});
    return {
      context: createCompanyContext({environment, store, company, actorId: identity.userId, now}),
      result: null,
    };
  });
  return {companyId};
};
