import {createHash} from 'node:crypto';
import dayjs from 'dayjs';
import {AppError} from '../../domain/core/errors';
import type {ApiRequest} from '../../domain/core/protocol';
import type {Context} from './context';

const RETENTION_DAYS = 90;

export function getCompletedRequestId(userId: string, {requestId}: ApiRequest): string {
  return `${userId}_${requestId}`;
}

/** Runs `command` unless this user has already completed `request`, in which case it returns the first result. */
export async function runOnce(
  context: Context,
  request: ApiRequest,
  command: () => Promise<unknown>,
): Promise<unknown> {
  const id = getCompletedRequestId(context.user.id, request);
  const inputHash = createHash('sha256')
    .update(JSON.stringify([request.name, request.input]))
    .digest('base64');
  const completed = await context.store.find('requests', id);
  if (completed) {
    if (completed.inputHash !== inputHash) {
      throw new AppError('core.requestIdReused');
    }
    return JSON.parse(completed.resultJson);
  }
  const result = await command();
  const expiresAt = dayjs(context.now).add(RETENTION_DAYS, 'day').toDate();
  context.store.create('requests', {id, inputHash, resultJson: JSON.stringify(result), expiresAt});
  return result;
}
