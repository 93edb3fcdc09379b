import {compact, uniq} from 'es-toolkit';
import {calculatePacking} from '../orders/packing';
import type {DocumentKind} from './kinds';
import {isPricedLine, type DocumentIssue, type PricedLine, type ProductDetails} from './records';

export type IssueData = Pick<DocumentIssue, 'content' | 'masterData'>;

/** Something that a document calls for and nobody has entered. */
export interface MissingDetail {
  name:
    | 'companyAddress'
    | 'partyAddress'
    | 'incotermPlace'
    | 'bankDetails'
    | 'customsData'
    | 'cartonData';
  /** The products that lack it. Empty unless it is a product's detail. */
  skus: string[];
}

/** Returns the priced lines, each with its product's details. */
export function getDetailedLines({
  content,
  masterData,
}: IssueData): (PricedLine & ProductDetails)[] {
  const products = new Map(masterData.products.map(product => [product.id, product]));
  return content.lines.filter(isPricedLine).flatMap(line => {
    const product = products.get(line.productId);
    return product ? {...product, ...line} : [];
  });
}

export function isInvoice(kind: DocumentKind): boolean {
  return kind === 'proformaInvoice' || kind === 'commercialInvoice';
}

export function findMissingDetails(kind: DocumentKind, data: IssueData): MissingDetail[] {
  const {issuer, counterparty} = data.masterData;
  const lines = getDetailedLines(data);
  const customsSkus = uniq(
    lines.filter(line => !line.hsCode || !line.origin).map(line => line.sku),
  );
  const cartonSkus = calculatePacking(lines).missingDataSkus;
  return compact<MissingDetail | false>([
    !issuer.address && {name: 'companyAddress', skus: []},
    !counterparty.address && {name: 'partyAddress', skus: []},
    data.content.salesTerms?.incotermPlace === '' && {name: 'incotermPlace', skus: []},
    isInvoice(kind) && !issuer.bank.accountNumber && {name: 'bankDetails', skus: []},
    isInvoice(kind) && customsSkus.length > 0 && {name: 'customsData', skus: customsSkus},
    kind === 'packingList' && cartonSkus.length > 0 && {name: 'cartonData', skus: cartonSkus},
  ]);
}
