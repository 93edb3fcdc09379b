import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {addWarehouse} from '../scenarios/stock';
import type {Demo, Scenario} from './timeline';

export async function* runPortDepot({company, productIds: ids}: Demo): Scenario {
  const depotId = await addWarehouse(company, 'Port depot');

  yield 15;
  await company.call('warehouseClerk', 'stock.postTransfer', {
    warehouseId: DEFAULT_WAREHOUSE_ID,
    toWarehouseId: depotId,
    reason: 'Fast movers for topping up containers',
    lines: [
      {productId: ids['BP-1210'], quantity: 200},
      {productId: ids['OF-0915'], quantity: 6000},
      {productId: ids['AF-1722'], quantity: 1500},
    ],
  });

  yield 3;
  await company.call('warehouseClerk', 'stock.postCount', {
    warehouseId: depotId,
    reason: 'Monthly count; one carton was crushed',
    lines: [{productId: ids['AF-1722'], bookQuantity: 1500, quantity: 1450}],
  });
}
