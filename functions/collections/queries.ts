import {compact} from 'es-toolkit';
import type {ListCollectionsInput} from '../../domain/collections/operations';
import {toOrderBalance} from '../../domain/collections/orderBalance';
import {sortByDueDate} from '../../domain/collections/plan';
import {
  getItemLabel,
  getListedAmount,
  getShortAmount,
  type CollectionItem,
} from '../../domain/collections/records';
import type {CalendarDate} from '../../domain/core/dates';
import {isPositive} from '../../domain/core/decimal';
import type {Message} from '../../domain/tasks/summary';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords, sumVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import {loadOrderPlans} from '../shipping/planning';
import {getUnpaidFilters} from './filters';
import {loadOrderWithItems} from './items';

function getListSpec(
  {status, period}: ListCollectionsInput,
  today: CalendarDate,
): QuerySpec<CollectionItem> {
  if (status === 'unpaid' || status === 'overdue') {
    return {
      filters: getUnpaidFilters(status === 'overdue' ? today : undefined),
      orderBy: ['dueDate', 'asc'],
    };
  }
  if (status === 'confirmed' && period) {
    return {
      filters: [['status', '==', status], ...getPeriodFilters('paidDate', period)],
      orderBy: ['paidDate', 'desc'],
    };
  }
  return status ? {filters: [['status', '==', status]], orderBy: ['updatedAt', 'desc']} : {};
}

export const listItems: Handler<'collections.list'> = async (context, input) => {
  const {status, cursor} = input;
  const spec = getListSpec(input, context.today);
  const centsField =
    status === 'submitted' || status === 'confirmed' ? 'paidBaseCents' : 'plannedBaseCents';
  const [page, totals] = await Promise.all([
    listVisibleRecords(context, 'collectionItems', {...spec, cursor}),
    // A sum across statuses would count reversed and cancelled items beside their replacements.
    status && !cursor ? sumVisibleRecords(context, 'collectionItems', spec, centsField) : null,
  ]);
  return {...page, totals};
};

export const getItem: Handler<'collections.get'> = async (context, {id}) => {
  const item = await context.store.get('collectionItems', id);
  const {order, items} = await loadOrderWithItems(context, item.orderId);
  return {item, order: toOrderBalance(order), items: sortByDueDate(items)};
};

export const getCollectionPlan: Handler<'collections.getPlan'> = async (context, {id}) => {
  const [{order, items}, shippingPlans] = await Promise.all([
    loadOrderWithItems(context, id),
    loadOrderPlans(context.store, id),
  ]);
  const shipDates = shippingPlans
    .filter(plan => plan.status !== 'cancelled')
    .map(plan => plan.shipDate);
  return {
    order: toOrderBalance(order),
    items: sortByDueDate(items),
    shipDate: shipDates.sort()[0] ?? null,
  };
};

export const summarizeItem: Summarizer<'collectionItems'> = (_context, item) => {
  const {customerName, currency, bankFee, reason} = item;
  if (item.status !== 'submitted') {
    return {
      title: customerName,
      amount: getListedAmount(item),
      currency,
      facts: [getItemLabel(item)],
      warning:
        item.status === 'rejected' ? {key: 'core.history.rejected', values: {reason}} : undefined,
    };
  }
  const shortAmount = getShortAmount(item);
  return {
    title: customerName,
    amount: getListedAmount(item),
    currency,
    facts: compact<Message | false>([
      getItemLabel(item),
      {key: 'collections.receivedOn', values: {date: item.paidDate}},
      isPositive(bankFee) && {key: 'collections.bankFeeOf', values: {amount: bankFee, currency}},
      isPositive(shortAmount) && {
        key: 'collections.shortBy',
        values: {amount: shortAmount, currency},
      },
    ]),
    warning: item.photos.length === 0 ? {key: 'collections.noProof'} : undefined,
    photoKeys: item.photos.map(photo => photo.key),
  };
};
