import type {CompanyProfile} from '../company/records';
import type {CountryCode} from '../core/countries';
import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {Contact} from '../customers/records';
import type {ImageFile} from '../media/records';
import type {SalesDocument, SalesLine} from '../orders/records';
import type {Product} from '../products/records';

export type PricedLine = Omit<SalesLine, 'id'>;

export interface NotOfferedDocumentLine {
  buyerPartNumber: string;
  quantity: number | null;
}

export type DocumentLine = PricedLine | NotOfferedDocumentLine;

export function isPricedLine(line: DocumentLine): line is PricedLine {
  return 'productId' in line;
}

export const PRINTED_TERMS_FIELDS = [
  'paymentTerms',
  'incoterm',
  'incotermPlace',
  'loadingPort',
  'dischargePort',
  'buyerReference',
  'shippingMarks',
] as const;

/** What documents take from their quote, order, shipment or purchase order. */
export interface SourceContent {
  number: string;
  /** Null dates the document on the day it is issued. */
  date: CalendarDate | null;
  party: {collection: 'customers' | 'suppliers'; id: string};
  currency: Currency;
  lines: DocumentLine[];
  total: Decimal;
  note: string;
  salesTerms?: Pick<SalesDocument, (typeof PRINTED_TERMS_FIELDS)[number]>;
  quote?: {revision: number; validUntil: CalendarDate};
  shipment?: {orderNumber: string; shipDate: CalendarDate};
  purchase?: {expectedDate: CalendarDate; depositPercent: Decimal; warehouseId: string};
}

export interface Party {
  name: string;
  address: string;
  country: CountryCode | null;
  contact: Contact | null;
}

export type ProductDetails = Pick<Product, 'id' | 'oemNumbers' | 'hsCode' | 'origin' | 'carton'>;

/** What documents take from records that are edited independently of their source. */
export interface MasterData {
  issuer: Issuer;
  counterparty: Party;
  products: ProductDetails[];
  /** Where a purchase order is delivered. Empty for sales documents. */
  warehouseName: string;
}

export interface Issuer extends Omit<CompanyProfile, 'photos'> {
  name: string;
  logoKey: string | null;
}

/** The latest issue of one source's documents. Rendering reads nothing else, so later edits cannot reach it. */
export interface DocumentIssue extends StoredRecord {
  issueNumber: number;
  issueDate: CalendarDate;
  content: SourceContent;
  masterData: MasterData;
}

/** Customs expects a shipment's documents to be dated no later than its shipping date. */
export function getDocumentDate({
  content: {date, shipment},
  issueDate,
}: DocumentIssue): CalendarDate {
  return shipment && shipment.shipDate < issueDate ? shipment.shipDate : (date ?? issueDate);
}

export interface DocumentsRecords {
  documentIssues: DocumentIssue;
  /** Copies of the logos that issues use, by media key, because replacing a logo deletes its file. */
  documentLogos: StoredRecord & ImageFile;
}

export const documentsRecords: RecordDefinitions<DocumentsRecords> = {
  documentIssues: {modules: [], isScoped: false, unindexedFields: ['content', 'masterData']},
  documentLogos: {modules: [], isScoped: false, unindexedFields: ['base64']},
};
