import type {CalendarDate} from '../core/dates';
import type {ProductionPlan} from '../production/records';
import type {PurchasePlan} from '../purchasing/records';

/** The plan whose shortfall a purchase plan or production plan covers. */
export interface Demand {
  collection: 'shippingPlans' | 'productionPlans';
  id: string;
  number: string;
}

/** Goods on their way for one Demand. */
export interface Supply {
  collection: 'purchasePlans' | 'productionPlans';
  id: string;
  number: string;
  dueDate: CalendarDate | null;
  productId: string;
  incomingQuantity: number;
}

export type SupplyPlan = PurchasePlan | ProductionPlan;

type SupplyLine = Pick<ProductionPlan, 'productId' | 'incomingQuantity' | 'receivedQuantity'>;

export function getSupplyLines(plan: SupplyPlan): SupplyLine[] {
  return 'lines' in plan ? plan.lines : [plan];
}

/** Returns one Supply per product that `plan` has still to deliver. */
export function getSupplies(plan: SupplyPlan): Supply[] {
  const {id, number, dueDate} = plan;
  const collection = 'lines' in plan ? 'purchasePlans' : 'productionPlans';
  return getSupplyLines(plan)
    .filter(line => line.incomingQuantity > 0)
    .map(({productId, incomingQuantity}) => ({
      collection,
      id,
      number,
      dueDate,
      productId,
      incomingQuantity,
    }));
}
