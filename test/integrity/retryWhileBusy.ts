import {hasErrorCode} from '../../domain/core/errors';

/** `core.busy` leaves a request undecided, so a client sends it again under the same request id. */
export async function retryWhileBusy<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (hasErrorCode(error, 'core.busy')) {
      return retryWhileBusy(sendRequest);
    }
    throw error;
  }
}
