import {isAction} from '../../domain/access/permissions';
import type {HistoryEntry} from '../../domain/activity/records';
import {getEntryName} from '../../domain/company/directory';
import type {Company, Role} from '../../domain/company/records';
import {AppError, type ErrorDetails} from '../../domain/core/errors';
import type {StepType} from '../../domain/core/records';
import {translate, translateUnchecked} from './i18n';

/** Turns the code "stock.insufficient" into the key "stock.<section>.insufficient". */
function getSectionKey(code: string, section: 'errors' | 'history' | 'steps'): string {
  return code.replace('.', `.${section}.`);
}

export function describeRefusal({code, values}: ErrorDetails): string {
  const detail =
    code === 'core.invalidInput'
      ? translateUnchecked(`core.validation.${String(values.rule)}`, values)
      : undefined;
  return translateUnchecked(getSectionKey(code, 'errors'), {detail, ...values});
}

export function describeError(error: unknown): string {
  return error instanceof AppError ? describeRefusal(error) : translate('core.errors.internal');
}

export function describeHistoryEntry({
  event,
  values,
}: Pick<HistoryEntry, 'event' | 'values'>): string {
  return translateUnchecked(getSectionKey(event, 'history'), values);
}

/** `label` is the short noun ("Payment"), `title` the instruction, and `approve` the approving button's verb. */
export function describeStep(type: StepType, part: 'label' | 'title' | 'approve'): string {
  return translateUnchecked(`${getSectionKey(type, 'steps')}.${part}`);
}

/** Names the member, or the people who hold the action. */
export function describeAssignee(company: Company, assignee: string): string {
  return isAction(assignee)
    ? translate(`access.holders.${assignee}`)
    : getEntryName(company.members, assignee);
}

export function describeRole({name, preset}: Pick<Role, 'name' | 'preset'>): string {
  return name === '' && preset ? translate(`access.presets.${preset}`) : name;
}
