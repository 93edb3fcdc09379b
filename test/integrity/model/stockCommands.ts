import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {sumByProduct} from '../../../domain/core/productLines';
import {getAvailable, getLevel} from '../../../domain/stock/levels';
import type {StockDoc} from '../../../domain/stockDocs/records';
import {isReversible, isUndecided} from '../../../domain/stockDocs/rules';
import {defineGenerator, REASON, toReasonInput, toVersionedInput} from './commandGenerator';
import {SECOND_WAREHOUSE_ID, type CompanyModel} from './CompanyModel';

function pickNoteQuantities({lines}: StockDoc, {random}: CompanyModel) {
  return sumByProduct(lines).map(({productId, quantity}) => ({
    productId,
    quantity: random.pickInteger(1, quantity),
  }));
}

export const stockCommands = [
  defineGenerator('stock.addOpening', {
    weight: 2,
    caller: 'admin',
    from: 'stock',
    buildInput: ({id}, model) => ({
      warehouseId: model.pickWarehouseId(),
      reason: '',
      lines: [
        {
          productId: id,
          quantity: model.random.pickInteger(1, 60),
          unitCost: model.random.pickItem([null, model.random.pickPrice()]),
        },
      ],
    }),
  }),
  defineGenerator('stock.postCount', {
    weight: 2,
    caller: 'warehouseClerk',
    from: 'stock',
    buildInput(stock, model) {
      const warehouseId = model.pickWarehouseId();
      const bookQuantity = getLevel(stock, warehouseId).onHand;
      const quantity = Math.max(0, bookQuantity + model.random.pickInteger(-3, 3));
      return {warehouseId, reason: REASON, lines: [{productId: stock.id, quantity, bookQuantity}]};
    },
  }),
  defineGenerator('stock.postAdjustment', {
    weight: 1,
    caller: 'warehouseClerk',
    from: 'stock',
    buildInput: ({id}, model) => ({
      warehouseId: model.pickWarehouseId(),
      reason: REASON,
      lines: [{productId: id, quantity: model.random.pickItem([-7, -1, 3, 11])}],
    }),
  }),
  defineGenerator('stock.postTransfer', {
    weight: 3,
    caller: 'warehouseClerk',
    from: 'stock',
    filter: stock => getAvailable(stock) > 0,
    buildInput(stock, {random}) {
      const {warehouseId, onHand, locked} = random.pickItem(
        stock.levels.filter(level => level.onHand > level.locked),
      );
      return {
        warehouseId,
        toWarehouseId:
          warehouseId === DEFAULT_WAREHOUSE_ID ? SECOND_WAREHOUSE_ID : DEFAULT_WAREHOUSE_ID,
        reason: REASON,
        lines: [
          {productId: stock.id, quantity: random.pickInteger(1, Math.min(60, onHand - locked))},
        ],
      };
    },
  }),
  defineGenerator('stock.postRevaluation', {
    weight: 1,
    caller: 'finance',
    from: 'stock',
    filter: stock => stock.onHand > 0,
    buildInput: ({id}, {random}) => ({id, unitCost: random.pickPrice(), reason: REASON}),
  }),
  defineGenerator('stockDocs.approve', {
    weight: 40,
    caller: 'warehouseClerk',
    from: 'stockDocs',
    filter: note => note.status === 'pending',
    buildInput: (note, model) => ({
      ...toVersionedInput(note),
      scrappedLines:
        note.kind === 'returnIn' && model.random.pickBoolean(40)
          ? pickNoteQuantities(note, model)
          : [],
    }),
  }),
  defineGenerator('stockDocs.reject', {
    weight: 7,
    caller: 'warehouseClerk',
    from: 'stockDocs',
    filter: note => note.status === 'pending',
    buildInput: toReasonInput,
  }),
  defineGenerator('stockDocs.resend', {
    weight: 5,
    caller: 'admin',
    from: 'stockDocs',
    filter: note => note.status === 'rejected' && note.kind !== 'outbound',
    buildInput: (note, model) => ({
      ...toVersionedInput(note),
      lines: pickNoteQuantities(note, model),
    }),
  }),
  defineGenerator('stockDocs.withdraw', {
    weight: 2,
    caller: 'admin',
    from: 'stockDocs',
    filter: isUndecided,
    buildInput: toReasonInput,
  }),
  defineGenerator('stockDocs.reverse', {
    weight: 6,
    caller: 'warehouseClerk',
    from: 'stockDocs',
    // Reversing the opening stock would leave most other commands with nothing to move.
    filter: note => isReversible(note) && note.kind !== 'opening',
    buildInput: toReasonInput,
  }),
];
