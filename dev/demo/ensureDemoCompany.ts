import {DEMO_EMAIL_DOMAIN, getStaffEmail} from '../company/staff';
import {getEmulatorEnvironment} from '../server/environment';
import {buildDemoCompany} from './buildDemoCompany';

export async function ensureDemoCompany(): Promise<void> {
  const {users} = await getEmulatorEnvironment().auth.getUsers([
    {email: getStaffEmail('admin', DEMO_EMAIL_DOMAIN)},
  ]);
  if (users.length === 0) {
    console.log('Building the demo company...');
    await buildDemoCompany({emailDomain: DEMO_EMAIL_DOMAIN});
  }
}
