import {EMULATOR_HOST, PROJECT_ID, type Ports} from './address';

export interface SentMail {
  email: string;
  requestType: string;
  oobCode: string;
  oobLink: string;
}

/** Returns the unused links that the Auth emulator would have mailed, oldest first. */
export async function listSentMail(ports: Ports): Promise<SentMail[]> {
  const response = await fetch(
    `http://${EMULATOR_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return ((await response.json()) as {oobCodes: SentMail[]}).oobCodes;
}

/** Does what the recipient does on the page that the link opens. */
export async function setPasswordFromMail(mail: SentMail, password: string): Promise<void> {
  const response = await fetch(`${mail.oobLink}&newPassword=${encodeURIComponent(password)}`);
  if (!response.ok) {
    throw new Error(`The password link returned HTTP status ${response.status}`);
  }
}
