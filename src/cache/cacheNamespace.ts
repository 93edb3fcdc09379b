import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Caller} from '../../domain/access/scope';
import {useSessionStore} from '../store/session';

const CACHE_PREFIX = 'cache/';

/** Raise it when a reply changes shape, so that cached replies of an earlier release are dropped. */
const CACHE_FORMAT_VERSION = 1;

/** Changes whenever what the member may see changes. */
export function getCacheNamespace({user, role}: Caller): string {
  return (
    CACHE_PREFIX + [CACHE_FORMAT_VERSION, user.id, role.id, role.version, user.teamId].join(':')
  );
}

/** A reply can arrive after a sign-out or role change has cleared its namespace, and must not be stored then. */
export function isCurrentNamespace(namespace: string): boolean {
  const session = useSessionStore.getState();
  return session.status === 'member' && getCacheNamespace(session.caller) === namespace;
}

export async function clearOtherCaches(
  storage: AsyncStorage,
  keptNamespace: string | null,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const staleKeys = keys.filter(
    key => key.startsWith(CACHE_PREFIX) && !(keptNamespace && key.startsWith(`${keptNamespace}/`)),
  );
  if (staleKeys.length > 0) {
    await storage.removeMany(staleKeys);
  }
}
