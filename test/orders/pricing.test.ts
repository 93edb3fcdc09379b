import {
  calculateLineTotal,
  calculateMargin,
  calculateTotalCost,
  getUnknownCostSkus,
} from '../../domain/orders/pricing';
import {calculateDocumentTotals} from '../../domain/orders/salesDocument';
import {expectAppError} from '../support/expectRefusal';

describe('a line total', () => {
  test.each([
    [10, '5.00', '10', '45.00'],
    [1, '1.005', '0', '1.01'],
    [1, '8.70', '5', '8.27'],
    [1000, '0.35', '13.3', '303.45'],
    [3, '5.00', '100', '0.00'],
  ])('%i × %s less %s percent is %s', (quantity, unitPrice, discountPercent, expected) => {
    expect(calculateLineTotal({quantity, unitPrice, discountPercent})).toBe(expected);
  });
});

describe('a document total', () => {
  const inDollars = {currency: 'USD', exchangeRate: '7'} as const;

  test('is the sum of its rounded lines', () => {
    const total = calculateLineTotal({quantity: 1, unitPrice: '1.005', discountPercent: '0'});
    expect(calculateDocumentTotals([{total}, {total}], inDollars, 'CNY').total).toBe('2.02');
  });

  test('has the rate 1 in the base currency', () => {
    expect(calculateDocumentTotals([{total: '5.00'}], inDollars, 'USD')).toMatchObject({
      exchangeRate: '1',
      totalBaseCents: 500,
    });
  });

  test('is refused above the amount limit', () => {
    expectAppError(
      () => calculateDocumentTotals([{total: '999999999999'}], inDollars, 'CNY'),
      'orders.totalTooLarge',
    );
  });
});

describe('a margin', () => {
  const lines = [
    {sku: 'BP-1210', quantity: 1, unitCost: '50.00'},
    {sku: 'OF-0915', quantity: 1, unitCost: null},
  ];

  test('is CNY −15.00 for USD 5.00 at rate 7 and a cost of CNY 50', () => {
    expect(calculateMargin({total: '5.00', exchangeRate: '7'}, '50.00').margin).toBe('-15.00');
  });

  test('is unknown while any cost is', () => {
    expect(
      calculateMargin({total: '5.00', exchangeRate: '7'}, calculateTotalCost(lines)).margin,
    ).toBeNull();
  });

  test('names the products without a cost', () => {
    expect(getUnknownCostSkus(lines)).toEqual(['OF-0915']);
  });
});
