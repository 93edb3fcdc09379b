import {DEFAULT_PRODUCT_FIELDS} from '../../domain/products/productFields';
import {
  assignProduct,
  createUnmatchedLine,
  repriceLine,
  type QuotableProduct,
} from '../../domain/quotes/lineInputs';
import {getListedPrice, type Pricing} from '../../domain/quotes/priceList';

const PRODUCT: QuotableProduct = {
  id: 'pad',
  listPrice: '36.00',
  listPriceBreaks: [
    {currency: 'USD', minQuantity: 1000, unitPrice: '4.50'},
    {currency: 'USD', minQuantity: 100, unitPrice: '4.90'},
    {currency: 'CNY', minQuantity: 500, unitPrice: '32.00'},
  ],
  minOrderQuantity: 90,
  carton: {...DEFAULT_PRODUCT_FIELDS.carton, unitsPerCarton: 20},
};

const CNY: Pricing = {baseCurrency: 'CNY', currency: 'CNY', exchangeRate: '1'};
const USD: Pricing = {...CNY, currency: 'USD', exchangeRate: '7.1'};
const EUR: Pricing = {...CNY, currency: 'EUR', exchangeRate: '8'};

describe('the listed price', () => {
  test.each([
    ['the list price below every break', 10, CNY, '36.00'],
    ['the break at exactly its quantity', 100, USD, '4.90'],
    ['the highest break reached', 2000, USD, '4.50'],
    ['the list price converted to whole cents', 99, USD, '5.07'],
    ['a converted break of the base currency', 500, EUR, '4.00'],
    ['zero while the rate is missing', 10, {...USD, exchangeRate: null}, '0.00'],
  ])('is %s', (_description, quantity, pricing, expected) => {
    expect(getListedPrice(PRODUCT, quantity, pricing)).toBe(expected);
  });

  test('keeps four decimals on a converted price below 1', () => {
    expect(getListedPrice({listPrice: '0.50', listPriceBreaks: []}, 1, USD)).toBe('0.0704');
  });

  test('is zero for a role that cannot see list prices', () => {
    expect(getListedPrice({}, 1, CNY)).toBe('0.00');
  });
});

describe('a line', () => {
  const line = assignProduct(createUnmatchedLine('04465-02220', 10), PRODUCT, CNY);

  test('without a quantity gets the minimum order in whole cartons, at its price', () => {
    expect(assignProduct(createUnmatchedLine(), PRODUCT, USD)).toMatchObject({
      quantity: 100,
      unitPrice: '4.90',
    });
  });

  test('keeps the quantity that the buyer asked for, even below the minimum', () => {
    expect(line.quantity).toBe(10);
  });

  test('with a listed price follows the price list into another currency', () => {
    expect(repriceLine({...line, quantity: 100}, PRODUCT, CNY, USD).unitPrice).toBe('4.90');
  });

  test('with a typed price is converted into another currency', () => {
    expect(repriceLine({...line, unitPrice: '40'}, PRODUCT, CNY, EUR).unitPrice).toBe('5.00');
  });

  test('whose product is not in the catalogue is converted into another currency', () => {
    expect(repriceLine(line, undefined, CNY, EUR).unitPrice).toBe('4.50');
  });

  test('with a typed price keeps it when only the rate changes', () => {
    expect(
      repriceLine({...line, unitPrice: '6'}, PRODUCT, USD, {...USD, exchangeRate: '7'}).unitPrice,
    ).toBe('6');
  });
});
