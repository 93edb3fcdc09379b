import type {StoredRecord} from '../core/records';
import {getRecordDefinition, type CollectionName, type RecordOf} from '../registry/records';
import type {ModuleName} from './permissions';

type Predicates<T> = Partial<Record<ModuleName, (record: T) => boolean>>;

/** The modules that reach a record only through its parent, each with the records that it reaches. */
const PARENT_MODULES: {[Name in CollectionName]?: Predicates<RecordOf<Name>>} = {
  collectionItems: {orders: () => true},
  shippingPlans: {orders: () => true},
  purchasePlans: {stock: () => true},
  moneyDocs: {
    purchasing: ({source}) => source.collection === 'purchaseOrders',
    afterSales: ({source}) => source.collection === 'afterSales',
  },
  stockDocs: {
    orders: ({orderId}) => orderId !== null,
    purchasing: ({orderId}) => orderId === null,
    afterSales: ({orderId, kind}) => orderId !== null && kind !== 'outbound',
  },
};

/** Returns the modules whose scope applies to `record`, or without it to the lists of `collection`. */
export function getScopeModules(collection: CollectionName, record?: StoredRecord): ModuleName[] {
  // `record` belongs to `collection`.
  const predicates = (PARENT_MODULES[collection] ?? {}) as Predicates<StoredRecord>;
  return getRecordDefinition(collection).modules.filter(module => {
    const reachesRecord = predicates[module];
    return !reachesRecord || (record !== undefined && reachesRecord(record));
  });
}
