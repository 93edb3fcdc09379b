import {formatPriceBreak, joinListItems} from '../cellText';
import {defineList} from './defineList';

export const WAREHOUSE_LISTS = {
  products: defineList(
    ['products.list'],
    [
      'sku',
      'name',
      'unit',
      'oemNumbers',
      'vehicleModels',
      'listPrice',
      'listPriceBreaks',
      'unitCost',
      'minOrderQuantity',
      'hsCode',
      'origin',
      'lengthCm',
      'widthCm',
      'heightCm',
      'unitsPerCarton',
      'netKg',
      'grossKg',
      'onHand',
    ],
    row => ({
      ...row.carton,
      oemNumbers: joinListItems(row.oemNumbers),
      vehicleModels: joinListItems(row.vehicleModels),
      listPriceBreaks: row.listPriceBreaks?.map(formatPriceBreak).join('\n'),
    }),
  ),
  stock: defineList(
    ['stock.list'],
    ['sku', 'name', 'unit', 'onHand', 'locked', 'available', 'incoming', 'unitCost', 'stockCost'],
  ),
  shippingPlans: defineList(
    ['shipping.list'],
    [
      'number',
      'orderNumber',
      'customerName',
      'status',
      'warehouseId',
      'shipDate',
      'shippedDate',
      'quantity',
      'lockedQuantity',
    ],
  ),
  stockDocs: defineList(
    ['stockDocs.list'],
    ['number', 'date', 'kind', 'status', 'warehouseId', 'partyName', 'sourceNumber', 'quantity'],
    row => ({sourceNumber: row.source?.number}),
  ),
  movements: defineList(
    ['stock.listMovements'],
    ['date', 'number', 'warehouseId', 'quantity', 'totalCost', 'onHandAfter', 'lotNumbers'],
    row => ({number: row.source.number, lotNumbers: row.lots.map(lot => lot.lotNumber).join('\n')}),
  ),
};
