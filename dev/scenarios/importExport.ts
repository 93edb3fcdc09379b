import type {EncodedFile} from '../../domain/core/files';
import type {ImportPreview, PreviewInput} from '../../domain/importExport/importOperations';
import type {ImportEntity} from '../../domain/importExport/importValues';
import type {Identity} from '../../functions/core/environment';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';

export interface ImportOptions extends Partial<Omit<PreviewInput, 'entity' | 'file'>> {
  caller?: StaffKey | Identity;
}

export function encodeFile(content: string | Uint8Array, name = 'import.csv'): EncodedFile {
  return {name, contentType: '', base64: Buffer.from(content).toString('base64')};
}

/** A string is the text of a CSV file. */
export function previewFile(
  company: SimulatedCompany,
  entity: ImportEntity,
  content: string | EncodedFile,
  {caller = 'admin', mode = 'add', ...options}: ImportOptions = {},
): Promise<ImportPreview> {
  const file = typeof content === 'string' ? encodeFile(content) : content;
  return company.call(caller, 'importExport.preview', {entity, mode, file, ...options});
}

/** Previews a file and saves every batch, as confirming it in the app does. */
export async function importFile(
  company: SimulatedCompany,
  entity: ImportEntity,
  content: string | EncodedFile,
  options: ImportOptions = {},
): Promise<ImportPreview & {savedCount: number}> {
  const {caller = 'admin', mode = 'add', warehouseId} = options;
  const preview = await previewFile(company, entity, content, options);
  let savedCount = 0;
  for (const rows of preview.batches) {
    savedCount += (
      await company.call(caller, 'importExport.saveRows', {entity, mode, warehouseId, rows})
    ).savedCount;
  }
  return {...preview, savedCount};
}
