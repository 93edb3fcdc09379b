import {findUncoveredNeeds, type OrderNeed} from '../../domain/planning/demand';
import {buildSnapshot} from '../routes/fixtures';

function buildNeed(orderNumber: string, quantity: number, shipDate: string | null): OrderNeed {
  const shipment = shipDate
    ? {id: orderNumber, number: orderNumber, warehouseId: 'main', shipDate}
    : null;
  return {...buildSnapshot('A'), quantity, orderId: orderNumber, orderNumber, shipment};
}

const EIGHT_AVAILABLE = {productId: 'A', warehouseId: 'main', quantity: 8, readyDate: null};

test('available stock goes to the soonest shipment', () => {
  const needs = [buildNeed('SO-1', 5, '2027-02-01'), buildNeed('SO-2', 5, '2027-01-20')];
  expect(findUncoveredNeeds(needs, [EIGHT_AVAILABLE])).toMatchObject([
    {orderNumber: 'SO-1', fromStockQuantity: 3, quantity: 2},
  ]);
});

test('an order without a shipping plan takes what the planned shipments leave', () => {
  const needs = [buildNeed('SO-1', 5, null), buildNeed('SO-2', 7, '2027-01-20')];
  expect(findUncoveredNeeds(needs, [EIGHT_AVAILABLE])).toMatchObject([
    {orderNumber: 'SO-1', quantity: 4},
  ]);
});

test('a plan for stock covers a shipment on or after its due date', () => {
  const needs = [buildNeed('SO-1', 4, '2027-01-19'), buildNeed('SO-2', 4, '2027-01-20')];
  const plannedStock = {...EIGHT_AVAILABLE, readyDate: '2027-01-20'};
  expect(findUncoveredNeeds(needs, [plannedStock])).toMatchObject([{orderNumber: 'SO-1'}]);
});

test('stock in another warehouse does not cover a shipment', () => {
  const remoteStock = {...EIGHT_AVAILABLE, warehouseId: 'port'};
  expect(findUncoveredNeeds([buildNeed('SO-1', 4, '2027-01-19')], [remoteStock])).toMatchObject([
    {quantity: 4},
  ]);
});
