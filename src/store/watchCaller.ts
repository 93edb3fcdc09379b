import {
  doc,
  onSnapshot,
  type Firestore,
  type FirestoreError,
  type Unsubscribe,
} from 'firebase/firestore';
import type {Caller} from '../../domain/access/scope';
import type {Company, Role, User} from '../../domain/company/records';
import {ignorePermissionDenied} from '../api/listenerErrors';

interface CallerWatch {
  companyId: string;
  userId: string;
  /** Receives null when the user is deactivated. */
  onCaller: (caller: Caller | null) => void;
  onConnectionChange: () => void;
}

/** Listens to the user, their role and their company, and reports only consistent combinations. */
export function watchCaller(
  firestore: Firestore,
  {companyId, userId, onCaller, onConnectionChange}: CallerWatch,
): Unsubscribe {
  const companyDocument = doc(firestore, 'companies', companyId);
  let latest: Partial<Caller> = {};
  let dependentSubscriptions: Unsubscribe[] = [];
  let wasFromCache = false;

  function updateLatest(changes: Partial<Caller>): void {
    latest = {...latest, ...changes};
    const {user, role, company} = latest;
    if (user && company && role?.id === user.roleId) {
      onCaller({user, role, company});
    }
  }

  function stopDependents(): void {
    dependentSubscriptions.forEach(unsubscribe => unsubscribe());
  }

  function handleDeactivation(): void {
    stopDependents();
    latest = {};
    onCaller(null);
  }

  // Every active member may read the company, and this refusal can arrive without the user's own change.
  function handleCompanyError(error: FirestoreError): void {
    ignorePermissionDenied(error);
    handleDeactivation();
  }

  function handleUser(user: User): void {
    if (!user.isActive) {
      handleDeactivation();
      return;
    }
    if (user.roleId !== latest.user?.roleId) {
      stopDependents();
      dependentSubscriptions = [
        onSnapshot(
          companyDocument,
          snapshot => updateLatest({company: snapshot.data() as Company}),
          handleCompanyError,
        ),
        onSnapshot(
          doc(companyDocument, 'roles', user.roleId),
          snapshot => updateLatest({role: snapshot.data() as Role}),
          ignorePermissionDenied,
        ),
      ];
    }
    updateLatest({user});
  }

  const unsubscribeFromUser = onSnapshot(
    doc(companyDocument, 'users', userId),
    {includeMetadataChanges: true},
    snapshot => {
      if (snapshot.metadata.fromCache !== wasFromCache) {
        wasFromCache = snapshot.metadata.fromCache;
        onConnectionChange();
      }
      if (snapshot.exists()) {
        handleUser(snapshot.data() as User);
      }
    },
    ignorePermissionDenied,
  );

  return () => {
    unsubscribeFromUser();
    stopDependents();
  };
}
