import type {Caller} from '../../domain/access/scope';
import type {DraftStore} from '../cache/DraftStore';
import type {JsonStorage} from '../cache/JsonStorage';
import type {Outbox} from '../cache/Outbox';
import {createRequiredContext} from '../hooks/createRequiredContext';

export interface LocalData {
  /** Cleared on sign-out, deactivation and any change of role or team. */
  cache: JsonStorage;
  outbox: Outbox;
  drafts: DraftStore;
}

/** The signed-in member with their role and company, kept live. */
export const [CallerContext, useCaller] = createRequiredContext<Caller>('CallerContext');

export const [LocalDataContext, useLocalData] =
  createRequiredContext<LocalData>('LocalDataContext');
