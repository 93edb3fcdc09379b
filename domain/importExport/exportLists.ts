import type {PagedQueryName} from '../registry/operations';

/** The exportable columns of each list operation. */
const EXPORT_LISTS: Partial<Record<PagedQueryName, object>> = {};

export function isExportListName(name: string): boolean {
  return Object.hasOwn(EXPORT_LISTS, name);
}
