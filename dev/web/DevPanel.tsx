import {signInWithEmailAndPassword} from 'firebase/auth';
import {useEffect, useState, type ReactNode} from 'react';
import {en as accessMessages} from '../../src/locales/modules/access';
import type {FirebaseClients} from '../../src/services/types';
import {
  DEMO_EMAIL_DOMAIN,
  getStaffEmail,
  STAFF,
  STAFF_KEYS,
  TEST_PASSWORD,
  type StaffKey,
} from '../company/staff';
import {listSentMail, setPasswordFromMail, type SentMail} from '../emulators/sentMail';
import {useDeviceStore, type DeviceSwitches} from './deviceStore';

const SWITCH_LABELS: [keyof DeviceSwitches, string][] = [
  ['isOffline', 'Go offline'],
  ['isCameraDenied', 'Deny the camera'],
  ['areNotificationsDenied', 'Deny notifications'],
  ['doUploadsFail', 'Fail photo uploads'],
];
const MAIL_POLL_INTERVAL_MS = 3000;
const MAX_LISTED_ITEMS = 4;

function SentMailSection(): ReactNode {
  const {shares, isOffline} = useDeviceStore();
  const [mails, setMails] = useState<SentMail[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => void (isOffline || listSentMail(EMULATOR_PORTS).then(setMails)),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOffline]);

  function openLink(mail: SentMail): void {
    const password = prompt(`New password for ${mail.email}`, TEST_PASSWORD);
    if (password) {
      void setPasswordFromMail(mail, password);
    }
  }

  return (
    <section>
      <h2>Sent mail and shares</h2>
      {mails.slice(-MAX_LISTED_ITEMS).map(mail => (
        <button key={mail.oobCode} onClick={() => openLink(mail)}>
          {mail.email} <small>Set password</small>
        </button>
      ))}
      {shares.slice(-MAX_LISTED_ITEMS).map(({recipient, subject, message, file}, index) => (
        <small key={index}>
          {[recipient, subject, message, file?.name].filter(Boolean).join('\n')}
        </small>
      ))}
      {mails.length + shares.length === 0 && <small>Nothing yet.</small>}
    </section>
  );
}

export function DevPanel({firebase}: {firebase: FirebaseClients}): ReactNode {
  const device = useDeviceStore();

  async function signInAs(key: StaffKey): Promise<void> {
    await firebase.auth.signOut();
    await signInWithEmailAndPassword(
      firebase.auth,
      getStaffEmail(key, DEMO_EMAIL_DOMAIN),
      TEST_PASSWORD,
    );
  }

  return (
    <details open={window.innerWidth >= 900}>
      <summary>Dev panel</summary>
      <section>
        <h2>Sign in to the demo company</h2>
        {STAFF_KEYS.map(key => (
          <button key={key} onClick={() => void signInAs(key)}>
            {accessMessages.presets[STAFF[key].preset]} <small>{STAFF[key].name}</small>
          </button>
        ))}
      </section>
      <section>
        <h2>Phone</h2>
        {SWITCH_LABELS.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={device[name]}
              onChange={event => useDeviceStore.setState({[name]: event.target.checked})}
            />{' '}
            {label}
          </label>
        ))}
        {device.reminders.slice(0, MAX_LISTED_ITEMS).map(({id, title, fireAt, source}) => (
          <button key={id} onClick={() => device.tapReminder?.(source)}>
            {title} <small>{new Date(fireAt).toLocaleDateString()}</small>
          </button>
        ))}
      </section>
      <SentMailSection />
    </details>
  );
}
