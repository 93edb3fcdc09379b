import {DATA_VERSION, DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {createId} from '../../domain/core/ids';
import type {Language} from '../../domain/core/languages';
import {getOrCreateRole} from '../company/roles';
import type {Handler} from '../core/serverModule';
import {assertTimeZone} from '../core/timeZone';
import {createMembership, findMembership} from './membership';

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
  const companyId = createId();
  return createMembership(accountContext, companyId, async store => {
    const role = await getOrCreateRole(store, 'admin');
    const company = store.create('company', {
      ...settings,
      id: companyId,
      dataVersion: DATA_VERSION,
      exchangeRates: {},
      members: [],
      teams: [],
      storefrontSlug: null,
      warehouses: [{id: DEFAULT_WAREHOUSE_ID, name: DEFAULT_WAREHOUSE_NAMES[settings.language]}],
    });
    return {company, member: {name: founderName, roleId: role.id, teamId: null}};
  });
};
