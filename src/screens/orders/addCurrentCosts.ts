import type {CostedLine} from '../../../domain/orders/pricing';
import type {SalesLine} from '../../../domain/orders/records';
import type {Catalog} from '../../cache/catalog/useCatalog';

/** Until Close deal freezes them, costs follow the catalogue. */
export function addCurrentCosts<Line extends SalesLine>(
  lines: readonly Line[],
  catalog: Catalog,
): (Line & CostedLine)[] {
  return lines.map(line => ({...line, unitCost: catalog.getProduct(line.productId)?.unitCost}));
}
