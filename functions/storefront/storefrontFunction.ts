import {onRequest, type HttpsFunction, type Request} from 'firebase-functions/https';
import type {ServerEnvironment} from '../core/environment';
import {handleSiteRequest} from './site/router';

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

/** Google's front end appends the address that it saw. The client can forge any earlier entry. */
function getClientAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}

/** `getBaseUrl` returns the function's public URL, whose path prefix the platform removes from requests. */
export function createStorefrontFunction(
  getEnvironment: () => ServerEnvironment,
  getBaseUrl: (request: Request) => string,
): HttpsFunction {
  return onRequest({memory: '512MiB', maxInstances: 10}, async (request, response) => {
    const {status, headers, body} = await handleSiteRequest(getEnvironment(), {
      baseUrl: getBaseUrl(request),
      method: request.method,
      url: request.url,
      cookie: request.get('cookie'),
      ifNoneMatch: request.get('if-none-match'),
      body: request.rawBody,
      clientAddress: getClientAddress(request),
    });
    response
      .status(status)
      .set({...SECURITY_HEADERS, ...headers})
      .send(body);
  });
}
