import type {RecordLink} from '../../domain/registry/records';

/** Selects the records whose `field` is `link`. An id alone is ambiguous, because phones choose the ids of new records. */
export function getLinkFilters<Field extends string>(
  field: Field,
  {collection, id}: RecordLink,
): [`${Field}.${string}`, '==', string][] {
  return [
    [`${field}.collection`, '==', collection],
    [`${field}.id`, '==', id],
  ];
}
