import {onSnapshot, type Query} from 'firebase/firestore';
import {useEffect, useState} from 'react';
import {useLocalData} from '../store/MemberContext';
import {ignorePermissionDenied} from './listenerErrors';

/**
 * Listens to `documentQuery`, which must be stable. Returns undefined until the first result.
 * Firestore's cache does not survive a restart, so the app keeps its own.
 */
export function useLiveDocuments<Document>(
  cacheKey: string,
  documentQuery: Query,
): Document[] | undefined {
  const {cache} = useLocalData();
  const [documents, setDocuments] = useState<Document[]>();

  useEffect(() => {
    let hasReachedServer = false;
    void cache
      .read<Document[]>(cacheKey)
      .then(cached => setDocuments(current => current ?? cached));
    return onSnapshot(
      documentQuery,
      {includeMetadataChanges: true},
      snapshot => {
        // After an offline start, the first snapshot is empty rather than unknown.
        hasReachedServer ||= !snapshot.metadata.fromCache;
        if (hasReachedServer) {
          const liveDocuments = snapshot.docs.map(document => document.data() as Document);
          setDocuments(liveDocuments);
          void cache.write(cacheKey, liveDocuments);
        }
      },
      ignorePermissionDenied,
    );
  }, [cache, cacheKey, documentQuery]);

  return documents;
}
