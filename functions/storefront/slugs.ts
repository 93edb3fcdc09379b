import type {DocumentReference} from 'firebase-admin/firestore';
import type {ServerEnvironment} from '../core/environment';

/** Slugs are unique across companies, so they are stored outside any company. */
function getSlugDocument({firestore}: ServerEnvironment, slug: string): DocumentReference {
  return firestore.doc(`storefrontSlugs/${slug}`);
}

export async function findCompanyIdBySlug(
  environment: ServerEnvironment,
  slug: string,
): Promise<string | undefined> {
  const snapshot = await getSlugDocument(environment, slug).get();
  environment.onUsage?.({readCount: 1, writeCount: 0});
  return snapshot.get('companyId');
}

/**
 * Returns false when another company holds `slug`. A reservation is permanent, so that nobody can take over a link
 * that buyers already have. It is idempotent, and therefore safe to call from a transaction that retries.
 */
export function reserveSlug(
  environment: ServerEnvironment,
  slug: string,
  companyId: string,
): Promise<boolean> {
  const document = getSlugDocument(environment, slug);
  return environment.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(document);
    if (snapshot.exists) {
      return snapshot.get('companyId') === companyId;
    }
    transaction.create(document, {companyId});
    return true;
  });
}
