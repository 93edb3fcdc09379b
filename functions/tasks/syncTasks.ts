import {getRecordNumber, type PendingStep} from '../../domain/core/records';
import type {RecordLink} from '../../domain/registry/records';
import type {CompanyContext} from '../core/context';
import {getReminderTime} from '../core/timeZone';
import {createOpenTask} from './createOpenTask';

export function getTaskId(source: RecordLink, step: PendingStep): string {
  return `${source.id}_${source.collection}_${step.type}`;
}

function isSameStep(first: PendingStep, second: PendingStep): boolean {
  return (
    first.assignee === second.assignee &&
    first.dueDate === second.dueDate &&
    first.hasReminder === second.hasReminder
  );
}

function openTask(
  context: CompanyContext,
  source: RecordLink,
  reference: string,
  step: PendingStep,
): void {
  const {type, assignee, dueDate = null} = step;
  const fields = {id: getTaskId(source, step), type, assignee, source, reference};
  const reminder =
    step.hasReminder && dueDate
      ? {dueDate, fireAt: getReminderTime(dueDate, context.company.timeZone)}
      : null;
  createOpenTask(context, {...fields, dueDate, availableAt: reminder?.fireAt ?? context.now});
  if (reminder) {
    context.store.create('reminders', {...fields, ...reminder, isRead: false});
  }
}

/** Makes open tasks and reminders match the pending steps of every changed record. Needs no reads. */
export function syncTasks(context: CompanyContext): void {
  const {store, now, actorId} = context;
  for (const {before, after, ...source} of store.getNetChanges()) {
    const previousSteps = before?.pendingSteps ?? [];
    const currentSteps = after?.pendingSteps ?? [];

    for (const previous of previousSteps) {
      const current = currentSteps.find(step => step.type === previous.type);
      if (!current) {
        store.merge('tasks', getTaskId(source, previous), {
          status: 'done',
          completedAt: now,
          completedById: actorId,
        });
      }
      if (previous.hasReminder && !(current && isSameStep(previous, current))) {
        store.delete('reminders', getTaskId(source, previous));
      }
    }

    for (const current of currentSteps) {
      const previous = previousSteps.find(step => step.type === current.type);
      if (after && !(previous && isSameStep(previous, current))) {
        openTask(context, source, getRecordNumber(after) ?? '', current);
      }
    }
  }
}
