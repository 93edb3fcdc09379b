import type {AgeBucket, AgedCustomer} from '../../collections/aging';
import type {Decimal} from '../../core/decimal';
import {AppError} from '../../core/errors';
import {defineList, defineUnpagedList} from './defineList';

function getBucketAmount({buckets}: AgedCustomer, bucket: AgeBucket): Decimal | undefined {
  return buckets.find(candidate => candidate.bucket === bucket)?.amount;
}

export const FINANCE_LISTS = {
  collectionItems: defineList(
    ['collections.list'],
    [
      'orderNumber',
      'customerName',
      'dueDate',
      'status',
      'currency',
      'plannedAmount',
      'paidAmount',
      'bankFee',
      'paidDate',
      'ownerId',
    ],
  ),
  moneyDocs: defineList(
    ['finance.list'],
    ['number', 'date', 'kind', 'partyName', 'sourceNumber', 'status', 'currency', 'amount'],
    row => ({sourceNumber: row.source.number, amount: row.amount ?? row.purchaseAmount}),
  ),
  agedReceivables: defineUnpagedList(
    'collections.getAgedReceivables',
    [
      'customerName',
      'baseOutstanding',
      'notDue',
      'overdue',
      'overdueUpTo30',
      'overdueUpTo60',
      'overdueUpTo90',
      'overdueOver90',
    ],
    ({customers, isCapped}) => {
      // A file cannot carry the screen's notice that the balances are incomplete.
      if (isCapped) {
        throw new AppError('importExport.receivablesCapped');
      }
      return customers.map(customer => ({
        customerName: customer.name,
        baseOutstanding: customer.outstanding,
        notDue: getBucketAmount(customer, 'notDue'),
        overdue: customer.overdue,
        overdueUpTo30: getBucketAmount(customer, 'upTo30'),
        overdueUpTo60: getBucketAmount(customer, 'upTo60'),
        overdueUpTo90: getBucketAmount(customer, 'upTo90'),
        overdueOver90: getBucketAmount(customer, 'over90'),
      }));
    },
  ),
};
