import Big from 'big.js';
import fc from 'fast-check';
import {sum} from 'es-toolkit';
import {multiplyAmount, sumAmounts} from '../../domain/core/decimal';
import {LIMITS} from '../../domain/core/limits';
import {getPlanShare} from '../../domain/purchasing/allocations';
import {priceOrderLines} from '../../domain/purchasing/orderLines';
import {getDuePayments} from '../../domain/purchasing/payments';
import {valueReceiptLines} from '../../domain/purchasing/receipts';
import type {
  PurchaseOrder,
  PurchaseOrderLine,
  PurchasePayment,
} from '../../domain/purchasing/records';
import {PADS} from '../shipping/planFixtures';
import {expectAppError} from '../support/expectRefusal';

function buildOrderLine(fields: Partial<PurchaseOrderLine>): PurchaseOrderLine {
  const defaults = {
    quantity: 5,
    purchasePrice: '2.00',
    cancelledQuantity: 0,
    receivedQuantity: 0,
    pendingQuantity: 0,
    allocations: [],
  };
  return priceOrderLines([{...PADS, ...defaults, ...fields}]).lines[0]!;
}

describe('getDuePayments', () => {
  const paidDeposit: PurchasePayment = {
    id: 'deposit',
    kind: 'payable',
    purpose: 'purchaseDeposit',
    status: 'approved',
    purchaseAmount: '30.00',
  };

  function getDueAmounts(fields: Partial<PurchaseOrder>) {
    const payments = getDuePayments({
      status: 'placed',
      purchaseAmount: '100.00',
      depositPercent: '30',
      payments: [],
      ...fields,
    });
    return payments.map(payment => [payment.purpose, payment.purchaseAmount]);
  }

  test.each(['0', '100'])('a deposit of %s percent gives one payment', depositPercent => {
    expect(getDueAmounts({depositPercent})).toEqual([['purchase', '100.00']]);
  });

  test('the balance takes the rest after rounding the deposit', () => {
    expect(getDueAmounts({purchaseAmount: '0.03', depositPercent: '50'})).toEqual([
      ['purchaseDeposit', '0.02'],
      ['purchaseBalance', '0.01'],
    ]);
  });

  test('a paid deposit leaves the balance', () => {
    expect(getDueAmounts({payments: [paidDeposit]})).toEqual([['purchaseBalance', '70.00']]);
  });

  test('a total below the paid amount gives a refund', () => {
    expect(getDueAmounts({purchaseAmount: '20.00', payments: [paidDeposit]})).toEqual([
      ['supplierRefund', '10.00'],
    ]);
  });

  test('a refund whose payment was reversed is owed back to the supplier', () => {
    const refund = {...paidDeposit, kind: 'receivable', purpose: 'supplierRefund'} as const;
    expect(getDueAmounts({status: 'cancelled', payments: [refund]})).toEqual([
      ['purchaseBalance', '30.00'],
    ]);
  });

  test('a cancelled unpaid order has nothing due', () => {
    expect(getDueAmounts({status: 'cancelled'})).toEqual([]);
  });
});

test('the values of a line’s deliveries add up to its amount in the base currency', () => {
  const deliveriesArbitrary = fc.array(fc.integer({min: 1, max: 99}), {minLength: 1});
  fc.assert(
    fc.property(
      deliveriesArbitrary,
      fc.integer({min: 1, max: 999_999}),
      (deliveries, priceUnits) => {
        const line = buildOrderLine({
          quantity: sum(deliveries),
          purchasePrice: Big(priceUnits).div(10_000).toFixed(),
        });
        const values = deliveries.map((quantity, index) => {
          const lines = [{...line, receivedQuantity: sum(deliveries.slice(0, index))}];
          return valueReceiptLines({number: 'PO-0001', exchangeRate: '7.1234', lines}, [
            {productId: 'pads', quantity},
          ])[0]!.totalCost!;
        });
        expect(sumAmounts(values)).toBe(multiplyAmount(line.purchaseAmount, '7.1234'));
      },
    ),
  );
});

test('deliveries fill the allocations of a line in order', () => {
  const allocations = [
    {planId: 'early', quantity: 2},
    {planId: 'late', quantity: 3},
  ];
  const lines = [buildOrderLine({allocations, receivedQuantity: 3})];
  const received = ['early', 'late'].map(planId =>
    getPlanShare({status: 'received', lines}, planId).getReceived('pads'),
  );
  expect(received).toEqual([2, 1]);
});

test('an order total above the amount limit is refused', () => {
  expectAppError(
    () => buildOrderLine({quantity: LIMITS.quantity, purchasePrice: '5000'}),
    'purchasing.totalTooLarge',
  );
});
