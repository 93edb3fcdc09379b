import type {DocumentKind, DocumentSource} from '../../domain/documents/kinds';
import type {RenderedDocument, RenderInput} from '../../domain/documents/operations';
import type {Identity} from '../../functions/core/environment';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';

export interface PrintOptions extends Partial<Pick<RenderInput, 'language' | 'templateId'>> {
  caller?: StaffKey | Identity;
}

/** Issues and renders a document as sharing its PDF does. */
export async function printDocument(
  company: SimulatedCompany,
  source: DocumentSource,
  kind: DocumentKind,
  {caller = 'salesperson', language = 'en', templateId = null}: PrintOptions = {},
): Promise<{html: string; email: RenderedDocument['email']}> {
  await company.call(caller, 'documents.issue', {...source, isReissue: false});
  const {attachment, email} = await company.call(caller, 'documents.render', {
    ...source,
    kind,
    format: 'pdf',
    language,
    templateId,
  });
  if (attachment.format !== 'pdf') {
    throw new Error(`documents.render returned format ${attachment.format} for format pdf`);
  }
  return {html: attachment.html, email};
}
