import {create} from 'zustand';
import type {Caller} from '../../domain/access/scope';

export type SessionState =
  | {status: 'starting' | 'signedOut' | 'loadingMember' | 'withoutCompany' | 'deactivated'}
  | {status: 'member'; caller: Caller};

export const useSessionStore = create<SessionState>(() => ({status: 'starting'}));

export function setSession(state: SessionState): void {
  useSessionStore.setState(state, true);
}
