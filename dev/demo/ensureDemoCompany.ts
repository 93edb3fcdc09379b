import {SimulatedCompany} from '../company/SimulatedCompany';
import {DEMO_EMAIL_DOMAIN, getStaffEmail, STAFF_KEYS} from '../company/staff';
import {getEmulatorEnvironment} from '../server/environment';

export async function ensureDemoCompany(): Promise<void> {
  const {users} = await getEmulatorEnvironment().auth.getUsers([
    {email: getStaffEmail('admin', DEMO_EMAIL_DOMAIN)},
  ]);
  if (users.length > 0) {
    return;
  }
  const company = await SimulatedCompany.create({emailDomain: DEMO_EMAIL_DOMAIN});
  for (const key of STAFF_KEYS) {
    await company.getIdentity(key);
  }
}
