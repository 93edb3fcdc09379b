import {
  doc,
  getDocs,
  runTransaction,
  writeBatch,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';
import {createStore} from 'zustand';
import type {Timestamp} from '../../domain/core/dates';
import {useConnectivityStore} from '../store/connectivity';
import type {JsonStorage} from './JsonStorage';

/** Matches the size check in firestore.rules. A larger draft stays on this phone only. */
const MAX_SHARED_JSON_LENGTH = 300_000;

interface RemoteDraft {
  json: string;
  version: number;
  updatedAt: Timestamp;
}

export interface Draft {
  id: string;
  /** Null marks a deletion that has not reached the server. */
  json: string | null;
  updatedAt: Timestamp;
  isUnsent: boolean;
}

/** The methods that a Transaction and a WriteBatch share. */
interface DraftWriter {
  set(reference: DocumentReference, draft: RemoteDraft): unknown;
  delete(reference: DocumentReference): unknown;
}

function isShareable(draft: Draft): boolean {
  return (draft.json?.length ?? 0) <= MAX_SHARED_JSON_LENGTH;
}

/** Unsaved editor state, kept on the phone and mirrored to the user's own documents. The latest edit wins. */
export class DraftStore {
  readonly state = createStore<{drafts: Draft[]}>(() => ({drafts: []}));
  private readonly loading: Promise<void>;

  constructor(
    private readonly storage: JsonStorage,
    private readonly collection: CollectionReference,
  ) {
    this.loading = storage.readAll<Draft>().then(drafts => this.state.setState({drafts}));
  }

  /** A null `json` deletes the draft. */
  async saveDraft(id: string, json: string | null): Promise<void> {
    await this.loading;
    if (json === null && !this.findDraft(id)) {
      return;
    }
    const draft = {id, json, updatedAt: Date.now(), isUnsent: true};
    await this.storeLocally(draft);
    if (!useConnectivityStore.getState().isOnline || !isShareable(draft)) {
      return;
    }
    try {
      await runTransaction(this.collection.firestore, async transaction => {
        const remote = await transaction.get(doc(this.collection, id));
        this.writeRemotely(transaction, draft, remote.data() as RemoteDraft | undefined);
      });
      await this.markSent(draft);
    } catch {
      // The draft is still marked unsent, so the next `synchronize` sends it.
    }
  }

  /** Sends drafts edited offline and receives those edited on other devices. */
  async synchronize(): Promise<void> {
    await this.loading;
    const startedAt = Date.now();
    const snapshot = await getDocs(this.collection);
    if (snapshot.metadata.fromCache) {
      return;
    }
    const remoteDrafts = new Map(
      snapshot.docs.map(document => [document.id, document.data() as RemoteDraft]),
    );
    const localDrafts = this.state.getState().drafts.filter(draft => draft.updatedAt < startedAt);

    for (const draft of localDrafts.filter(
      ({id, isUnsent}) => !isUnsent && !remoteDrafts.has(id),
    )) {
      await this.storeLocally({...draft, json: null});
    }
    for (const [id, {json, updatedAt}] of remoteDrafts) {
      if (updatedAt > (this.findDraft(id)?.updatedAt ?? 0)) {
        await this.storeLocally({id, json, updatedAt, isUnsent: false});
      }
    }

    const unsentDrafts = localDrafts.filter(draft => draft.isUnsent && isShareable(draft));
    const batch = writeBatch(this.collection.firestore);
    unsentDrafts.forEach(draft => this.writeRemotely(batch, draft, remoteDrafts.get(draft.id)));
    await batch.commit();
    await Promise.all(unsentDrafts.map(draft => this.markSent(draft)));
  }

  private writeRemotely(
    writer: DraftWriter,
    {id, json, updatedAt}: Draft,
    remote: RemoteDraft | undefined,
  ): void {
    if (remote && remote.updatedAt > updatedAt) {
      return;
    }
    if (json === null) {
      writer.delete(doc(this.collection, id));
    } else {
      writer.set(doc(this.collection, id), {json, updatedAt, version: (remote?.version ?? 0) + 1});
    }
  }

  private async markSent(draft: Draft): Promise<void> {
    if (this.findDraft(draft.id) === draft) {
      await this.storeLocally({...draft, isUnsent: false});
    }
  }

  private findDraft(id: string): Draft | undefined {
    return this.state.getState().drafts.find(draft => draft.id === id);
  }

  private storeLocally(draft: Draft): Promise<void> {
    const isDeleted = draft.json === null && !draft.isUnsent;
    const otherDrafts = this.state.getState().drafts.filter(other => other.id !== draft.id);
    this.state.setState({drafts: isDeleted ? otherDrafts : [...otherDrafts, draft]});
    return isDeleted ? this.storage.remove(draft.id) : this.storage.write(draft.id, draft);
  }
}
