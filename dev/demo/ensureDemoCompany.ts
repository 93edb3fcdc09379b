import {DEMO_EMAIL_DOMAIN, getStaffEmail} from '../company/staff';
import {getEmulatorEnvironment} from '../server/environment';
import {buildDemoCompany} from './buildDemoCompany';

/** Returns the id of the simulated company whose staff have addresses at `emailDomain`. */
export async function findCompanyId(emailDomain: string): Promise<string | undefined> {
  const {users} = await getEmulatorEnvironment().auth.getUsers([
    {email: getStaffEmail('admin', emailDomain)},
  ]);
  return users[0]?.customClaims?.companyId;
}

export async function ensureDemoCompany(): Promise<void> {
  if (!(await findCompanyId(DEMO_EMAIL_DOMAIN))) {
    console.log('Building the demo company...');
    await buildDemoCompany({emailDomain: DEMO_EMAIL_DOMAIN});
  }
}
