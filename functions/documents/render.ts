import {AppError} from '../../domain/core/errors';
import {formatMoney} from '../../domain/core/numberFormat';
import {SOURCE_DEFINITIONS} from '../../domain/documents/kinds';
import type {FileOptions, RenderedFile} from '../../domain/documents/operations';
import {getDocumentDate, type DocumentIssue} from '../../domain/documents/records';
import type {ImageFile} from '../../domain/media/records';
import type {EmailValues} from '../../domain/templates/emailTemplates';
import {loadStatement} from '../collections/reports';
import type {Handler} from '../core/serverModule';
import {renderEmail} from '../templates/renderEmail';
import {renderHtml} from './html/renderHtml';
import {loadSourceWithIssue} from './issues';
import type {DocumentLayout} from './layout/documentLayout';
import {buildStatementLayout} from './layout/statementLayout';
import {DOCUMENT_TEXTS, formatDocumentDate, type DocumentTexts} from './layout/texts';
import {buildTradeLayout} from './layout/tradeLayout';
import {loadIssuer, loadParty, omitHiddenContact} from './masterData';
import {renderXlsx} from './renderXlsx';

async function renderFile(
  layout: DocumentLayout,
  logo: ImageFile | undefined,
  format: FileOptions['format'],
): Promise<RenderedFile> {
  const baseName = `${layout.title} ${layout.number}`.replace(/[^\p{L}\p{N}]+/gu, '-');
  return format === 'pdf'
    ? {format, baseName, html: renderHtml(layout, logo)}
    : {format, file: await renderXlsx(layout, logo, baseName)};
}

function getEmailValues(issue: DocumentIssue, texts: DocumentTexts): EmailValues {
  const {content, masterData} = issue;
  const {quote, shipment, purchase} = content;
  return {
    partyName: masterData.counterparty.name,
    number: content.number,
    date: formatDocumentDate(getDocumentDate(issue), texts),
    buyerReference: content.salesTerms?.buyerReference,
    validUntil: quote && formatDocumentDate(quote.validUntil, texts),
    orderNumber: shipment?.orderNumber,
    shipDate: shipment && formatDocumentDate(shipment.shipDate, texts),
    dueDate: purchase && formatDocumentDate(purchase.expectedDate, texts),
  };
}

export const renderDocument: Handler<'documents.render'> = async (
  context,
  {kind, format, language, templateId, ...source},
) => {
  const {allowedKinds, latestIssue: issue} = await loadSourceWithIssue(context, source);
  if (!allowedKinds.includes(kind)) {
    throw new AppError('core.forbidden');
  }
  if (!issue) {
    throw new AppError('documents.notIssued');
  }
  const {content, masterData} = issue;
  const {logoKey} = masterData.issuer;
  const [logo, currentParty] = await Promise.all([
    logoKey ? context.store.find('documentLogos', logoKey) : undefined,
    loadParty(context, content.party),
  ]);

  const texts = DOCUMENT_TEXTS[language];
  const counterparty = omitHiddenContact(context, content.party, masterData.counterparty);
  const layout = buildTradeLayout(
    kind,
    {...issue, masterData: {...masterData, counterparty}},
    texts,
  );
  // The document is frozen, but the mail goes to whoever is the contact today.
  const {contact} = omitHiddenContact(context, content.party, currentParty);
  const canSeePrices = allowedKinds.some(allowedKind => allowedKind !== 'packingList');
  const email = await renderEmail(context, {
    templateId,
    language,
    entity: SOURCE_DEFINITIONS[source.collection].emailEntity,
    values: {
      ...getEmailValues(issue, texts),
      recipientName: contact?.name,
      total: canSeePrices ? `${content.currency} ${formatMoney(content.total)}` : undefined,
    },
  });
  return {
    attachment: await renderFile(layout, logo, format),
    email: {...email, recipient: contact?.email ?? ''},
  };
};

export const renderStatement: Handler<'documents.renderStatement'> = async (
  context,
  {id, period, format, language},
) => {
  const party = {collection: 'customers', id} as const;
  const [{accounts}, issuer, customer] = await Promise.all([
    loadStatement(context, {id, period}),
    loadIssuer(context),
    loadParty(context, party),
  ]);
  const logo = issuer.logoKey ? await context.store.find('mediaBlobs', issuer.logoKey) : undefined;
  const layout = buildStatementLayout(
    {
      accounts,
      period,
      issuer,
      customer: omitHiddenContact(context, party, customer),
      date: context.today,
    },
    DOCUMENT_TEXTS[language],
  );
  return renderFile(layout, logo, format);
};
