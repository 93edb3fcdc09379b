import {httpsCallable, type Functions, type FunctionsError} from 'firebase/functions';
import type {Redacted} from '../../domain/access/hiddenFields';
import {AppError, hasErrorCode, type ErrorDetails} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import type {ApiReply, ApiRequest} from '../../domain/core/protocol';
import type {InputOf, OperationName, ResultOf} from '../../domain/registry/operations';
import {useCompanyClockStore} from '../store/companyClock';

/** An operation's result as the app receives it. */
export type Reply<Name extends OperationName> = Redacted<ResultOf<Name>>;

export interface CallOptions {
  requestId?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 125_000;

function toAppError({code, details}: FunctionsError): AppError {
  if (details) {
    const refusal = details as ErrorDetails;
    return new AppError(refusal.code, refusal.values);
  }
  // The api function always sends details, so an error without them never reached it.
  return new AppError(code === 'functions/unauthenticated' ? 'core.signedOut' : 'core.offline');
}

/** True when the server did not decide the request, so sending it again with the same id is right. */
export function isTransientError(error: unknown): boolean {
  return (
    !(error instanceof AppError) ||
    hasErrorCode(error, 'core.offline', 'core.busy', 'core.internal', 'core.signedOut')
  );
}

/** One round trip to the `api` function. Rejects with an AppError. */
export async function callOperation<Name extends OperationName>(
  functions: Functions,
  name: Name,
  input: InputOf<Name>,
  {requestId = createId(), timeoutMs = DEFAULT_TIMEOUT_MS}: CallOptions = {},
): Promise<Reply<Name>> {
  const callApi = httpsCallable<ApiRequest, ApiReply>(functions, 'api', {timeout: timeoutMs});
  // The callable protocol would encode an undefined property as null; JSON drops it.
  const request = JSON.parse(JSON.stringify({name, input, requestId})) as ApiRequest;
  const {data} = await callApi(request).catch((error: FunctionsError) => {
    throw toAppError(error);
  });
  if (typeof data.utcOffsetMinutes === 'number') {
    useCompanyClockStore.setState({utcOffsetMinutes: data.utcOffsetMinutes});
  }
  return data.result as Reply<Name>;
}
