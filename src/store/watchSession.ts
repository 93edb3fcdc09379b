import {onIdTokenChanged, type User as AuthUser} from 'firebase/auth';
import type {Caller} from '../../domain/access/scope';
import type {ApiClient} from '../api/ApiClient';
import {clearOtherCaches, getCacheNamespace} from '../cache/cacheNamespace';
import {JsonStorage} from '../cache/JsonStorage';
import type {AppServices} from '../services/types';
import {setSession, useSessionStore, type SessionState} from './session';
import {watchCaller} from './watchCaller';

const CALLER_KEY = 'caller';

async function readCompanyClaim(authUser: AuthUser): Promise<string | undefined> {
  // An expired token cannot be refreshed offline; the account status call resolves that case later.
  const token = await authUser.getIdTokenResult().catch(() => null);
  return typeof token?.claims.companyId === 'string' ? token.claims.companyId : undefined;
}

function getCurrentCompanyId(userId: string): string | undefined {
  const session = useSessionStore.getState();
  return session.status === 'member' && session.caller.user.id === userId
    ? session.caller.company.id
    : undefined;
}

/** Keeps the session store in step with Firebase Auth and the member's documents. Returns the stop function. */
export function watchSession(services: AppServices, api: ApiClient): () => void {
  const {firebase, storage, crashReporter, reminderScheduler} = services;
  const sessionStorage = new JsonStorage(storage, 'session');
  let watchedUserId: string | null = null;
  let stopWatchingCaller: (() => void) | undefined;

  function resetCallerWatch(): void {
    stopWatchingCaller?.();
    watchedUserId = null;
  }

  async function endMemberSession(state: SessionState): Promise<void> {
    setSession(state);
    await Promise.all([
      sessionStorage.remove(CALLER_KEY),
      clearOtherCaches(storage, null),
      reminderScheduler.replaceReminders([], ''),
    ]);
  }

  async function handleCaller(caller: Caller | null): Promise<void> {
    if (!caller) {
      return endMemberSession({status: 'deactivated'});
    }
    setSession({status: 'member', caller});
    await Promise.all([
      sessionStorage.write(CALLER_KEY, caller),
      clearOtherCaches(storage, getCacheNamespace(caller)),
    ]);
  }

  async function handleAuthUser(authUser: AuthUser | null): Promise<void> {
    crashReporter.setUserId(authUser?.uid ?? null);
    if (!authUser) {
      resetCallerWatch();
      return endMemberSession({status: 'signedOut'});
    }
    const knownCompanyId = getCurrentCompanyId(authUser.uid);
    const companyId = knownCompanyId ?? (await readCompanyClaim(authUser));
    if (watchedUserId === authUser.uid || firebase.auth.currentUser?.uid !== authUser.uid) {
      return;
    }
    resetCallerWatch();
    if (!knownCompanyId) {
      setSession({status: companyId ? 'loadingMember' : 'withoutCompany'});
    }
    if (companyId) {
      watchedUserId = authUser.uid;
      stopWatchingCaller = watchCaller(firebase.firestore, {
        companyId,
        userId: authUser.uid,
        onCaller: caller => void handleCaller(caller),
        onConnectionChange: () => void api.checkConnection(),
      });
    }
  }

  // Auth contacts its server before it reports a user, so the stored member is shown first.
  const authSubscription = sessionStorage.read<Caller>(CALLER_KEY).then(caller => {
    if (caller) {
      setSession({status: 'member', caller});
    }
    return onIdTokenChanged(firebase.auth, authUser => void handleAuthUser(authUser));
  });

  return () => {
    resetCallerWatch();
    void authSubscription.then(unsubscribe => unsubscribe());
  };
}
