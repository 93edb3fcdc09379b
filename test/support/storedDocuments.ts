import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {CollectionName} from '../../domain/registry/records';

export function getCompanyReference(company: SimulatedCompany) {
  return company.environment.firestore.doc(`companies/${company.id}`);
}

/** Writes through this reference bypass the operations and their triggers. */
export function getRecordReference(
  company: SimulatedCompany,
  collection: CollectionName,
  id: string,
) {
  return getCompanyReference(company).collection(collection).doc(id);
}
