import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {STAFF, type StaffKey} from '../../dev/company/staff';
import type {Permissions} from '../../domain/access/permissions';
import {runCompanyTransaction} from '../../functions/core/transaction';

/** Changes the stored role of `key` for everyone who holds it. `changes.modules` adds to the role's modules. */
export async function overrideRole(
  company: SimulatedCompany,
  key: StaffKey,
  changes: Partial<Permissions>,
) {
  await company.getIdentity(key);
  await runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId: null},
    async ({store}) => {
      const role = await store.get('roles', STAFF[key].preset);
      store.update('roles', role.id, {...changes, modules: {...role.modules, ...changes.modules}});
    },
  );
}
