import {sumCosts} from '../core/costArithmetic';
import {prorateAmount, subtractAmounts, ZERO_AMOUNT, type Decimal} from '../core/decimal';
import type {OrderLine} from '../orders/records';
import type {StockDocLine} from '../stockDocs/records';

type ShippedFields = Pick<OrderLine, 'shippedQuantity' | 'shippedCost'>;
type Shipment = Pick<StockDocLine, 'quantity' | 'totalCost'>;

export type ShipmentEffect = (line: ShippedFields, shipment: Shipment) => ShippedFields;

export const addShipment: ShipmentEffect = (
  {shippedQuantity, shippedCost},
  {quantity, totalCost},
) => ({
  shippedQuantity: shippedQuantity + quantity,
  shippedCost: sumCosts([shippedCost, totalCost]),
});

function getRemainingCost(
  {shippedQuantity, shippedCost}: ShippedFields,
  {quantity, totalCost}: Shipment,
): Decimal | null {
  if (shippedQuantity === quantity) {
    return ZERO_AMOUNT;
  }
  if (shippedCost === null) {
    return null;
  }
  // A shipment that left before the product had a cost was valued on the order afterwards.
  return subtractAmounts(
    shippedCost,
    totalCost ?? prorateAmount(shippedCost, quantity, shippedQuantity),
  );
}

export const removeShipment: ShipmentEffect = (line, shipment) => ({
  shippedQuantity: line.shippedQuantity - shipment.quantity,
  shippedCost: getRemainingCost(line, shipment),
});
