import type {Timestamp} from '../../domain/core/dates';
import type {ErrorDetails} from '../../domain/core/errors';
import type {ImageFile} from '../../domain/media/records';
import type {CommandName} from '../../domain/registry/operations';
import type {RecordLink} from '../../domain/registry/records';

/** A save has the record's `id` and `version`. An additive command, such as a follow-up, has no `version`. */
export interface QueueableInput {
  id: string;
  version?: number;
}

export interface QueuedCommand {
  name: CommandName;
  input: QueueableInput;
  label: string;
  /** The screen on which the command was entered, where a refused one is fixed. */
  editorScreen: string | null;
}

export interface QueuedPhoto {
  file: ImageFile;
  target: RecordLink;
  tag: string;
  /** Set once MediaStore.put has succeeded, so that a retry does not upload again. */
  key?: string;
}

export interface EntryState {
  requestId: string;
  /** The order of sending. The phone's clock can jump, so it is not a time. */
  sequence: number;
  createdAt: Timestamp;
  /** Set when the server refused the entry. It is not sent again until the user retries it. */
  refusal?: ErrorDetails;
}

export type CommandEntry = EntryState & QueuedCommand & {kind: 'command'};
export type PhotoEntry = EntryState & QueuedPhoto & {kind: 'photo'};
export type OutboxEntry = CommandEntry | PhotoEntry;

/** Returns `input` on top of the version that `queuedSave` created, if that save has left the queue. */
export function rebaseOnSentSave(
  input: QueueableInput,
  queuedSave: CommandEntry | undefined,
  entries: OutboxEntry[],
): QueueableInput {
  const isSent =
    queuedSave && !queuedSave.refusal && findSavesOfRecord(entries, queuedSave).length === 0;
  return isSent
    ? {...input, version: Math.max(input.version ?? 0, (queuedSave.input.version ?? 0) + 1)}
    : input;
}

/** Returns the queued saves of the record that `command` saves, oldest first. */
export function findSavesOfRecord(
  entries: OutboxEntry[],
  command: Pick<QueuedCommand, 'name' | 'input'>,
): CommandEntry[] {
  if (command.input.version === undefined) {
    return [];
  }
  return entries
    .filter(entry => entry.kind === 'command')
    .filter(entry => entry.name === command.name && entry.input.id === command.input.id);
}
