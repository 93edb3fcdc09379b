import {defineList} from './defineList';

export const PURCHASING_LISTS = {
  purchasePlans: defineList(
    ['purchasing.listPlans'],
    [
      'number',
      'status',
      'sourceNumber',
      'dueDate',
      'quantity',
      'orderedQuantity',
      'receivedQuantity',
    ],
    row => ({sourceNumber: row.demand?.number}),
  ),
  purchaseOrders: defineList(
    ['purchasing.listOrders'],
    [
      'number',
      'date',
      'supplierName',
      'status',
      'currency',
      'purchaseAmount',
      'expectedDate',
      'quantity',
      'receivedQuantity',
    ],
  ),
  suppliers: defineList(
    ['suppliers.list'],
    [
      'companyName',
      'country',
      'representative',
      'email',
      'phone',
      'address',
      'currency',
      'bankDetails',
      'note',
    ],
    row => ({companyName: row.name}),
  ),
};
