import {LOCALE_TAGS} from '../../domain/core/languages';
import type {ServerEnvironment} from '../core/environment';

export interface AuthEndpoint {
  /** The base URL of the Identity Toolkit API. */
  baseUrl: string;
  projectId: string;
  getAccessToken: () => Promise<string>;
}

const REQUEST_TIMEOUT_MS = 15_000;

/** The Admin SDK only generates links, so the mail is requested from Auth's REST API. */
export function createAuthMailer({
  baseUrl,
  projectId,
  getAccessToken,
}: AuthEndpoint): ServerEnvironment['sendPasswordSetupMail'] {
  return async (email, language) => {
    const response = await fetch(`${baseUrl}/v1/projects/${projectId}/accounts:sendOobCode`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
        'X-Firebase-Locale': LOCALE_TAGS[language],
      },
      body: JSON.stringify({requestType: 'PASSWORD_RESET', email}),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`accounts:sendOobCode returned HTTP status ${response.status}`);
    }
  };
}
