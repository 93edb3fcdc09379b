import type {Action} from '../access/permissions';
import type {EmailEntity} from '../templates/emailTemplates';

export const DOCUMENT_KINDS = [
  'quotation',
  'proformaInvoice',
  'commercialInvoice',
  'packingList',
  'purchaseOrder',
] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const SOURCE_COLLECTIONS = ['quotes', 'orders', 'shippingPlans', 'purchaseOrders'] as const;

export interface DocumentSource {
  collection: (typeof SOURCE_COLLECTIONS)[number];
  id: string;
}

interface SourceDefinition {
  emailEntity: EmailEntity;
  /** The role needs one of these to replace an issue whose source has not changed. */
  reissueActions: Action[];
}

export const SOURCE_DEFINITIONS: Record<DocumentSource['collection'], SourceDefinition> = {
  quotes: {emailEntity: 'quote', reissueActions: ['sell']},
  orders: {emailEntity: 'order', reissueActions: ['sell']},
  shippingPlans: {emailEntity: 'shipment', reissueActions: ['sell', 'stockOrders']},
  purchaseOrders: {emailEntity: 'purchaseOrder', reissueActions: ['purchase']},
};
