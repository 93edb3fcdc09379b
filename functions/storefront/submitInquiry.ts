import {createHash} from 'node:crypto';
import type {RequestedPart} from '../../domain/leads/records';
import {appendToInquiryLog, readPastedList, type Inquiry} from '../../domain/storefront/inquiry';
import {STOREFRONT_ID} from '../../domain/storefront/records';
import type {CompanyContext} from '../core/context';
import {createLead} from '../leads/createLead';

interface Submission {
  inquiry: Inquiry;
  /** `inquiry.lines`, by SKU. */
  basketLines: RequestedPart[];
  /** Identifies one rendering of the form. */
  formId: string;
  clientAddress: string;
}

function hashToId(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 32);
}

/** Creates an unassigned lead. A repeated submission has the same lead id, and changes nothing. */
export async function submitInquiry(
  context: CompanyContext,
  {inquiry, basketLines, formId, clientAddress}: Submission,
): Promise<'accepted' | 'rateLimited'> {
  const {store, company, now} = context;
  const leadId = hashToId(formId, inquiry);
  const [existingLead, log] = await Promise.all([
    store.find('leads', leadId),
    store.find('inquiryLogs', STOREFRONT_ID),
  ]);
  if (existingLead) {
    return 'accepted';
  }
  const inquiries = appendToInquiryLog(
    log?.inquiries ?? [],
    hashToId(company.id, clientAddress),
    now,
  );
  if (!inquiries) {
    return 'rateLimited';
  }
  store.create('inquiryLogs', {id: STOREFRONT_ID, inquiries});
  createLead(context, {
    id: leadId,
    name: inquiry.companyName,
    contact: {name: inquiry.contactName, email: inquiry.email, phone: inquiry.phone},
    country: inquiry.country,
    channel: 'storefront',
    note: inquiry.message,
    inquiryLines: [...basketLines, ...readPastedList(inquiry.pastedList)],
  });
  return 'accepted';
}
