import {ENTRY_TEXTS} from '../../../domain/collections/entryTexts';
import {
  ENTRY_SIDES,
  type StatementAccount,
  type StatementEntry,
} from '../../../domain/collections/statement';
import type {CalendarDate, Period} from '../../../domain/core/dates';
import {formatMoney} from '../../../domain/core/numberFormat';
import type {Issuer, Party} from '../../../domain/documents/records';
import {buildIssuerBlock, buildPartyBlock, formatBankDetails, toLabeledTexts} from './blocks';
import {buildTable, type ColumnDefinition} from './buildTable';
import type {DocumentLayout, Table} from './documentLayout';
import {formatDocumentDate, type DocumentTexts} from './texts';

interface StatementContent {
  accounts: StatementAccount[];
  period: Period | undefined;
  date: CalendarDate;
  issuer: Issuer;
  customer: Party;
}

function buildAccountTable(account: StatementAccount, texts: DocumentTexts): Table {
  const defineSideColumn = (side: 'debit' | 'credit'): ColumnDefinition<StatementEntry | null> => ({
    label: texts[side],
    role: 'figure',
    getCell: entry =>
      entry && ENTRY_SIDES[entry.kind] === side ? {value: entry.amount, format: 'money'} : '',
  });
  const openingRow = null;
  return buildTable(
    [openingRow, ...account.entries],
    [
      {
        label: texts.date,
        role: 'code',
        getCell: entry => (entry ? formatDocumentDate(entry.date, texts) : ''),
      },
      {label: texts.reference, role: 'code', getCell: entry => entry?.source.number ?? ''},
      {
        label: texts.entry,
        role: 'description',
        getCell: entry => (entry ? ENTRY_TEXTS[texts.language][entry.kind] : texts.openingBalance),
        total: `${texts.closingBalance} ${account.currency}`,
      },
      defineSideColumn('debit'),
      defineSideColumn('credit'),
      {
        label: `${texts.balance} (${account.currency})`,
        role: 'figure',
        getCell: entry => ({value: entry?.balance ?? account.openingBalance, format: 'money'}),
        total: {value: account.closingBalance, format: 'money'},
      },
    ],
  );
}

export function buildStatementLayout(
  {accounts, period, date, issuer, customer}: StatementContent,
  texts: DocumentTexts,
): DocumentLayout {
  const formatAmounts = (field: 'closingBalance' | 'overdue'): string =>
    accounts.map(account => `${account.currency} ${formatMoney(account[field])}`).join('\n') ||
    formatMoney(0);
  return {
    texts,
    title: texts.titles.statement,
    number: date,
    issueLabel: '',
    issuerName: issuer.name,
    parties: [
      buildIssuerBlock(texts.seller, issuer, texts),
      buildPartyBlock(texts.customer, customer, texts),
    ],
    fields: toLabeledTexts([
      [texts.date, formatDocumentDate(date, texts)],
      [
        texts.period,
        period && [period.from, period.to].map(day => formatDocumentDate(day, texts)).join(' – '),
      ],
      [texts.closingBalance, formatAmounts('closingBalance')],
      [texts.overdue, formatAmounts('overdue')],
    ]),
    tables: accounts.map(account => buildAccountTable(account, texts)),
    notes: toLabeledTexts([[texts.bankDetails, formatBankDetails(issuer, texts)]]),
    signatures: [],
  };
}
