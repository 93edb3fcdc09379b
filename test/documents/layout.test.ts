import {readSheet} from 'read-excel-file/node';
import type {DocumentKind} from '../../domain/documents/kinds';
import {findMissingDetails} from '../../domain/documents/missingDetails';
import {paginateTables} from '../../functions/documents/html/paginate';
import {renderHtml} from '../../functions/documents/html/renderHtml';
import {formatCell} from '../../functions/documents/layout/documentLayout';
import {DOCUMENT_TEXTS} from '../../functions/documents/layout/texts';
import {buildTradeLayout} from '../../functions/documents/layout/tradeLayout';
import {renderXlsx} from '../../functions/documents/renderXlsx';
import {SAMPLE_PHOTO} from '../support/samplePhoto';
import {buildSampleIssue} from './sampleIssue';

function buildLayout(kind: DocumentKind, issue = buildSampleIssue(kind)) {
  return buildTradeLayout(kind, issue, DOCUMENT_TEXTS.en);
}

function getRows(kind: DocumentKind, issue = buildSampleIssue(kind)) {
  return buildLayout(kind, issue).tables[0].rows.map(row => row.map(formatCell));
}

async function readXlsxRows(kind: DocumentKind, issue = buildSampleIssue(kind)) {
  const {base64} = await renderXlsx(buildLayout(kind, issue), SAMPLE_PHOTO, 'document');
  return readSheet(Buffer.from(base64, 'base64'));
}

describe('a commercial invoice', () => {
  test.each([
    ["the seller's address", '88 Jinhai Road'],
    ["the buyer's address", 'Îlot 14'],
    ['the order number', 'SO-0140'],
    ["the buyer's reference", 'BC-2027/014'],
    ['OEM numbers', '1K0 615 301 AB'],
    ['HS codes', '8708.30'],
    ['the origin', '>China<'],
    ['the Incoterm', 'FOB Ningbo'],
    ['the payment terms', '30% deposit'],
    ['bank details', '3870 5550 1122'],
    ['shipping marks', 'C/NO. 1-UP'],
    ['the total', '3,661.21'],
  ])('carries %s', (_description, expectedText) => {
    expect(renderHtml(buildLayout('commercialInvoice'), undefined)).toContain(expectedText);
  });

  test("shows each line's origin when origins differ", () => {
    const issue = buildSampleIssue('commercialInvoice');
    issue.masterData.products[1].origin = 'TH';
    expect(getRows('commercialInvoice', issue)[1]).toContain('TH');
  });

  test("prints an OEM number once, in the buyer's spelling", () => {
    expect(getRows('commercialInvoice')[0]).toContain('1k0615300ab\n00002887');
  });
});

describe('a packing list', () => {
  test('packs 105 units at 20 a carton into 6 cartons', () => {
    expect(getRows('packingList')[0].slice(-5)).toEqual(['20', '6', '52.50', '58.50', '0.36']);
  });

  test('numbers the cartons consecutively', () => {
    expect(getRows('packingList').map(([cartonRange]) => cartonRange)).toEqual([
      '1–6',
      '7–13',
      '14–21',
    ]);
  });

  test('has no prices, payment terms or bank details', () => {
    expect(renderHtml(buildLayout('packingList'), undefined)).not.toMatch(
      /14\.20|3,661|USD|deposit|3870/,
    );
  });

  test('names the products whose missing carton data leaves its totals incomplete', () => {
    const issue = buildSampleIssue('packingList');
    issue.masterData.products[1].carton.grossKg = null;
    expect(buildLayout('packingList', issue).notes).toContainEqual({
      label: DOCUMENT_TEXTS.en.incompleteTotals,
      text: 'BP-1211',
    });
  });
});

test('a quotation keeps a line that is not offered at its index', () => {
  const issue = buildSampleIssue('quotation');
  issue.content.lines.splice(1, 0, {buyerPartNumber: '58101-1RA00', quantity: 150});
  expect(getRows('quotation', issue)[1].filter(Boolean)).toEqual([
    '2',
    '58101-1RA00',
    'Not offered',
    '150',
  ]);
});

test('pagination keeps all 200 rows in order', () => {
  const layout = buildLayout('quotation', buildSampleIssue('quotation', 200));
  const pages = paginateTables(layout);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flat().flatMap(part => part.rows)).toEqual(layout.tables[0].rows);
});

test('markup in a name stays text in the HTML', () => {
  const issue = buildSampleIssue('quotation');
  issue.masterData.counterparty.name = '<b>Sahel</b> & Co';
  expect(renderHtml(buildLayout('quotation', issue), undefined)).toContain(
    '&lt;b&gt;Sahel&lt;/b&gt; &amp; Co',
  );
});

describe('an XLSX file', () => {
  test('holds figures as numbers and codes as text', async () => {
    expect(await readXlsxRows('quotation')).toContainEqual([
      2,
      'BP-1211',
      '1K0 615 301 AB',
      '前轮陶瓷刹车片（含报警线及安装附件）',
      '8708.30',
      125,
      'sets',
      0.9125,
      2.5,
      111.21,
    ]);
  });

  test('holds a name that looks like a formula as text', async () => {
    const issue = buildSampleIssue('quotation');
    issue.masterData.issuer.name = '=1+1';
    expect((await readXlsxRows('quotation', issue)).flat()).toContain('=1+1');
  });
});

test('an Incoterm without its place is a missing detail', () => {
  const issue = buildSampleIssue('quotation');
  const salesTerms = {...issue.content.salesTerms!, incotermPlace: ''};
  expect(
    findMissingDetails('quotation', {...issue, content: {...issue.content, salesTerms}}),
  ).toEqual([{name: 'incotermPlace', skus: []}]);
});

test('an invoice issued after its shipment takes the shipping date', () => {
  const issue = {...buildSampleIssue('commercialInvoice'), issueDate: '2030-01-01'};
  const {fields} = buildLayout('commercialInvoice', issue);
  const getText = (label: string) => fields.find(field => field.label === label)!.text;
  expect(getText('Date')).toBe(getText('Shipping date'));
});
