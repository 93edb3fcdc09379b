import {findUncoveredNeeds, type OrderNeed} from '../../domain/planning/demand';
import {buildSnapshot} from '../routes/fixtures';

function buildNeed(orderNumber: string, quantity: number, shipDate: string | null): OrderNeed {
  const shipment = shipDate
    ? {id: orderNumber, number: orderNumber, warehouseId: 'main', shipDate}
    : null;
  return {...buildSnapshot('A'), quantity, orderId: orderNumber, orderNumber, shipment};
}

function getStock() {
  return {levels: [{warehouseId: 'main', onHand: 8, locked: 0}]};
}

test('available stock goes to the soonest shipment', () => {
  const needs = [buildNeed('SO-1', 5, '2027-02-01'), buildNeed('SO-2', 5, '2027-01-20')];
  expect(findUncoveredNeeds(needs, getStock)).toMatchObject([
    {orderNumber: 'SO-1', availableQuantity: 3, quantity: 2},
  ]);
});

test('an order without a shipping plan takes what the planned shipments leave', () => {
  const needs = [buildNeed('SO-1', 5, null), buildNeed('SO-2', 7, '2027-01-20')];
  expect(findUncoveredNeeds(needs, getStock)).toMatchObject([{orderNumber: 'SO-1', quantity: 4}]);
});
