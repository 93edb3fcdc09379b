import {TEST_PASSWORD} from '../../dev/company/staff';
import {getPorts} from '../../dev/emulators/ports';
import {listSentMail, setPasswordFromMail} from '../../dev/emulators/sentMail';
import {expect, test} from './support/fixtures';

test('a wrong password shows an inline message', async ({app, company}) => {
  await app.submitSignIn((await company.getIdentity('admin')).email, 'not-the-password');
  await expect(app.getText('Wrong email or password.')).toBeVisible();
});

test('signing in without a network shows "No connection"', async ({app, context}) => {
  await app.openApp();
  await app.fillFields({Email: 'someone@example.test', Password: TEST_PASSWORD});
  await context.setOffline(true);
  await app.tapButton('Sign in');
  await expect(app.getText('No connection')).toBeVisible();
});

test('a forgotten password is replaced through the mailed link', async ({app, company}) => {
  const {email} = await company.getIdentity('admin');
  await app.openApp();
  await app.fillFields({Email: email});
  await app.tapButton('Forgot your password?');
  await app.tapButton('Send link');
  await expect(app.getText('the link is on its way')).toBeVisible();

  const mails = await listSentMail(getPorts());
  await setPasswordFromMail(
    mails.find(mail => mail.email === email)!,
    'a-new-password',
  );
  await app.submitSignIn(email, 'a-new-password');
  await expect(app.getText('Harbor Brake Works')).toBeVisible();
});

test('the sidebar leaves out modules that the role lacks', async ({app, company}) => {
  await app.signIn(company, 'worker');
  await app.tapButton('Menu');
  await expect(app.getButton('Production')).toBeVisible();
  await expect(app.getButton('Orders')).toHaveCount(0);
});
