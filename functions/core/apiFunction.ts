import type {DecodedIdToken} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {HttpsError, onCall, type CallableFunction} from 'firebase-functions/https';
import {AppError, type ErrorDetails} from '../../domain/core/errors';
import type {ApiReply} from '../../domain/core/protocol';
import type {Identity, ServerEnvironment} from './environment';
import {handleRequest} from './pipeline';

function toIdentity(token: DecodedIdToken): Identity {
  const {companyId, roleId} = token as Pick<Identity, 'companyId' | 'roleId'>;
  return {
    userId: token.uid,
    email: token.email?.toLowerCase() ?? '',
    isEmailVerified: token.email_verified === true,
    companyId,
    roleId,
  };
}

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    return new HttpsError('failed-precondition', error.code, {
      code: error.code,
      values: error.values,
    } satisfies ErrorDetails);
  }
  logger.error('Unhandled error in the api function', error);
  return new HttpsError('internal', 'core.internal', {
    code: 'core.internal',
    values: {},
  } satisfies ErrorDetails);
}

export function createApiFunction(
  getEnvironment: () => ServerEnvironment,
): CallableFunction<unknown, Promise<ApiReply>> {
  return onCall({memory: '512MiB', timeoutSeconds: 120}, async ({auth, data}) => {
    try {
      return await handleRequest(getEnvironment(), auth ? toIdentity(auth.token) : null, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
