import {Mutex, sortBy} from 'es-toolkit';
import {createStore} from 'zustand';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import type {CommandName, InputOf} from '../../domain/registry/operations';
import type {ApiClient} from '../api/ApiClient';
import {isTransientError} from '../api/callOperation';
import type {MediaStore} from '../services/types';
import type {JsonStorage} from './JsonStorage';
import {
  findSavesOfRecord,
  type EntryState,
  type OutboxEntry,
  type PhotoEntry,
  type QueuedCommand,
  type QueuedPhoto,
} from './outboxEntries';

export interface OutboxDependencies {
  storage: JsonStorage;
  api: Pick<ApiClient, 'call'>;
  mediaStore: MediaStore;
}

/** Work that is stored on the phone first and then sent once, in order. */
export class Outbox {
  readonly state = createStore<{entries: OutboxEntry[]; sendingRequestId?: string}>(() => ({
    entries: [],
  }));
  // Photos have their own lock, so that a slow upload never delays a save.
  private readonly locks = {command: new Mutex(), photo: new Mutex()};
  private readonly loading: Promise<void>;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.loading = dependencies.storage
      .readAll<OutboxEntry>()
      .then(entries => this.setEntries(entries));
  }

  /** Queues `command` and tries to send it. An immediate refusal is thrown, because its form is still open. */
  submitCommand(
    command: QueuedCommand,
  ): Promise<{status: 'done'; result: unknown} | {status: 'queued'}> {
    return this.runExclusive('command', async () => {
      const earlierSaves = findSavesOfRecord(this.getEntries(), command);
      const waitingVersion = earlierSaves.filter(entry => !entry.refusal).pop()?.input.version;
      // The waiting save will raise the record's version before this one arrives.
      const input =
        waitingVersion === undefined
          ? command.input
          : {...command.input, version: waitingVersion + 1};
      const entryState = this.createEntryState();
      await this.saveEntry({...command, ...entryState, input, kind: 'command'});

      const results = await this.sendWaitingEntries('command');
      const refusal = this.getEntries().find(
        entry => entry.requestId === entryState.requestId,
      )?.refusal;
      if (refusal) {
        // With earlier saves, this entry is now the only stored copy of that work.
        if (earlierSaves.length === 0) {
          await this.discardEntry(entryState.requestId);
        }
        throw new AppError(refusal.code, refusal.values);
      }
      await Promise.all(
        earlierSaves
          .filter(entry => entry.refusal)
          .map(entry => this.discardEntry(entry.requestId)),
      );
      return results.has(entryState.requestId)
        ? {status: 'done', result: results.get(entryState.requestId)}
        : {status: 'queued'};
    });
  }

  /** Queues `photo`. It joins its record on the next successful `flush`. */
  async addPhoto(photo: QueuedPhoto): Promise<void> {
    await this.loading;
    await this.saveEntry({...photo, ...this.createEntryState(), kind: 'photo'});
  }

  /** Sends what is waiting and resolves to the number of entries that the server accepted. */
  async flush(): Promise<number> {
    const commandResults = await this.runExclusive('command', () =>
      this.sendWaitingEntries('command'),
    );
    const photoResults = await this.runExclusive('photo', () => this.sendWaitingEntries('photo'));
    return commandResults.size + photoResults.size;
  }

  /** Returns a refused entry to the queue. */
  requeueEntry(entry: OutboxEntry): Promise<void> {
    return this.saveEntry({...entry, refusal: undefined});
  }

  async discardEntry(requestId: string): Promise<void> {
    await this.dependencies.storage.remove(requestId);
    this.setEntries(this.getEntries().filter(entry => entry.requestId !== requestId));
  }

  private async runExclusive<Result>(
    kind: OutboxEntry['kind'],
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.loading;
    await this.locks[kind].acquire();
    try {
      return await work();
    } finally {
      this.locks[kind].release();
    }
  }

  /** Stops at the first transient failure to keep the order. Returns results by request id. */
  private async sendWaitingEntries(kind: OutboxEntry['kind']): Promise<Map<string, unknown>> {
    const results = new Map<string, unknown>();
    const findNextEntry = (): OutboxEntry | undefined =>
      this.getEntries().find(entry => entry.kind === kind && !entry.refusal);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        results.set(entry.requestId, await this.sendEntry(entry));
        await this.discardEntry(entry.requestId);
      } catch (error) {
        if (isTransientError(error)) {
          break;
        }
        await this.markRefused(entry, error as AppError);
      }
    }
    return results;
  }

  private sendEntry(entry: OutboxEntry): Promise<unknown> {
    return entry.kind === 'photo'
      ? this.sendPhoto(entry)
      : this.dependencies.api.call(
          entry.name,
          entry.input as InputOf<CommandName>,
          entry.requestId,
        );
  }

  private async sendPhoto(entry: PhotoEntry): Promise<void> {
    const {api, mediaStore} = this.dependencies;
    this.state.setState({sendingRequestId: entry.requestId});
    try {
      const key = entry.key ?? (await mediaStore.put(entry.file));
      await this.saveEntry({...entry, key});
      await api.call('media.attach', {...entry.target, key, tag: entry.tag}, entry.requestId);
    } finally {
      this.state.setState({sendingRequestId: undefined});
    }
  }

  private async markRefused(entry: OutboxEntry, {code, values}: AppError): Promise<void> {
    const refusal = {code, values};
    const saves = entry.kind === 'command' ? findSavesOfRecord(this.getEntries(), entry) : [];
    const latestSave = saves.pop();
    if (entry.kind === 'photo' || !latestSave) {
      return this.saveEntry({...entry, refusal});
    }
    // Later saves assumed this one's version and could overwrite a colleague's change, so they are refused with it.
    await this.saveEntry({
      ...latestSave,
      input: {...latestSave.input, version: entry.input.version},
      refusal,
    });
    await Promise.all(saves.map(save => this.discardEntry(save.requestId)));
  }

  private createEntryState(): EntryState {
    const lastSequence = Math.max(0, ...this.getEntries().map(entry => entry.sequence));
    return {requestId: createId(), sequence: lastSequence + 1, createdAt: Date.now()};
  }

  private async saveEntry(entry: OutboxEntry): Promise<void> {
    await this.dependencies.storage.write(entry.requestId, entry);
    this.setEntries([
      ...this.getEntries().filter(other => other.requestId !== entry.requestId),
      entry,
    ]);
  }

  private getEntries(): OutboxEntry[] {
    return this.state.getState().entries;
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.state.setState({entries: sortBy(entries, ['sequence'])});
  }
}
