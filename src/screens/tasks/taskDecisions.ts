import type {ReasonInput, VersionedInput} from '../../../domain/core/inputs';
import type {CommandName, CommandWithInput, InputOf} from '../../../domain/registry/operations';
import {getRecordDefinition} from '../../../domain/registry/records';
import type {ApiClient} from '../../api/ApiClient';
import type {VisibleTask} from './taskText';

export interface TaskDecision {
  record: VersionedInput;
  approveOperation: CommandName;
  rejectOperation?: CommandWithInput<ReasonInput>;
}

/** Returns how the inbox can decide `task`, or undefined when its record must be opened. */
export function getTaskDecision({source, record, type}: VisibleTask): TaskDecision | undefined {
  const step = source && getRecordDefinition(source.collection).steps?.[type];
  if (!source || !record || !step?.approveOperation) {
    return undefined;
  }
  // test/core/registry.test.ts checks the operation names of every step definition.
  return {
    ...(step as Omit<TaskDecision, 'record'>),
    record: {id: source.id, version: record.version},
  };
}

export async function approveTask(
  api: ApiClient,
  {approveOperation, record}: TaskDecision,
): Promise<void> {
  // Approving one version of a record is one intent, so a retry reuses the request id.
  const requestId = [approveOperation, record.id, record.version].join('_');
  await api.call(approveOperation, record as InputOf<CommandName>, requestId);
}
