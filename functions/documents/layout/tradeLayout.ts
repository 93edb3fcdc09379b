import {compact, uniq} from 'es-toolkit';
import {getCountryName} from '../../../domain/core/countries';
import {isPositive} from '../../../domain/core/decimal';
import {formatPercent} from '../../../domain/core/numberFormat';
import type {DocumentKind} from '../../../domain/documents/kinds';
import {findMissingDetails, isInvoice} from '../../../domain/documents/missingDetails';
import {getDocumentDate, type DocumentIssue} from '../../../domain/documents/records';
import {PAYMENT_TERMS_TEXTS} from '../../../domain/orders/terms';
import {buildIssuerBlock, buildPartyBlock, formatBankDetails, toLabeledTexts} from './blocks';
import type {DocumentLayout, LabeledText} from './documentLayout';
import {buildPackingTable, buildPricedTable} from './lineTables';
import {formatDocumentDate, type DocumentTexts} from './texts';

/** The roles of the issuer and the other party, and whether that party signs to accept. */
const KIND_LAYOUTS = {
  quotation: {issuerRole: 'seller', partyRole: 'buyer', hasAcceptance: false},
  proformaInvoice: {issuerRole: 'seller', partyRole: 'buyer', hasAcceptance: true},
  commercialInvoice: {issuerRole: 'shipper', partyRole: 'consignee', hasAcceptance: false},
  packingList: {issuerRole: 'shipper', partyRole: 'consignee', hasAcceptance: false},
  purchaseOrder: {issuerRole: 'buyer', partyRole: 'supplier', hasAcceptance: true},
} as const satisfies Record<DocumentKind, unknown>;

function buildFields(
  kind: DocumentKind,
  issue: DocumentIssue,
  texts: DocumentTexts,
): LabeledText[] {
  const {currency, salesTerms, quote, shipment, purchase} = issue.content;
  const {products, warehouseName} = issue.masterData;
  const hasPrices = kind !== 'packingList';
  const origins = uniq(compact(products.map(product => product.origin)));
  return toLabeledTexts([
    [texts.date, formatDocumentDate(getDocumentDate(issue), texts)],
    [texts.validUntil, quote && formatDocumentDate(quote.validUntil, texts)],
    [texts.orderNumber, shipment?.orderNumber],
    [texts.buyerReference, salesTerms?.buyerReference],
    [texts.shipDate, shipment && formatDocumentDate(shipment.shipDate, texts)],
    [texts.deliveryDate, purchase && formatDocumentDate(purchase.expectedDate, texts)],
    [texts.deliverTo, warehouseName],
    [texts.currency, hasPrices && currency],
    [texts.incoterm, salesTerms && `${salesTerms.incoterm} ${salesTerms.incotermPlace}`],
    [texts.loadingPort, salesTerms?.loadingPort],
    [texts.dischargePort, salesTerms?.dischargePort],
    [
      texts.countryOfOrigin,
      salesTerms && origins.map(origin => getCountryName(origin, texts.language)).join(', '),
    ],
    [
      texts.paymentTerms,
      hasPrices && salesTerms && PAYMENT_TERMS_TEXTS[texts.language][salesTerms.paymentTerms],
    ],
    [
      texts.paymentTerms,
      purchase &&
        isPositive(purchase.depositPercent) &&
        texts.formatDeposit(formatPercent(purchase.depositPercent)),
    ],
  ]);
}

function buildNotes(kind: DocumentKind, issue: DocumentIssue, texts: DocumentTexts): LabeledText[] {
  const {salesTerms, note} = issue.content;
  const missingCartons = findMissingDetails(kind, issue).find(({name}) => name === 'cartonData');
  const needsMarks = kind === 'commercialInvoice' || kind === 'packingList';
  return toLabeledTexts([
    [texts.incompleteTotals, missingCartons?.skus.join(', ')],
    [texts.bankDetails, isInvoice(kind) && formatBankDetails(issue.masterData.issuer, texts)],
    [texts.shippingMarks, salesTerms?.shippingMarks || (needsMarks && texts.noMarks)],
    // An order's note may mention prices.
    [texts.remarks, kind !== 'packingList' && note],
  ]);
}

export function buildTradeLayout(
  kind: DocumentKind,
  issue: DocumentIssue,
  texts: DocumentTexts,
): DocumentLayout {
  const {issuerRole, partyRole, hasAcceptance} = KIND_LAYOUTS[kind];
  const {number, quote} = issue.content;
  const {issuer, counterparty} = issue.masterData;
  return {
    texts,
    title: texts.titles[kind],
    number:
      quote && quote.revision > 1 ? `${number} ${texts.formatRevision(quote.revision)}` : number,
    issueLabel: issue.issueNumber > 1 ? texts.formatIssue(issue.issueNumber) : '',
    issuerName: issuer.name,
    parties: [
      buildIssuerBlock(texts[issuerRole], issuer, texts),
      buildPartyBlock(texts[partyRole], counterparty, texts),
    ],
    fields: buildFields(kind, issue, texts),
    tables: [
      kind === 'packingList' ? buildPackingTable(issue, texts) : buildPricedTable(issue, texts),
    ],
    notes: buildNotes(kind, issue, texts),
    signatures: toLabeledTexts([
      [texts.issuerSignature, issuer.name],
      [texts.acceptanceSignature, hasAcceptance && counterparty.name],
    ]),
  };
}
