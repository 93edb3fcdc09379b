import {range, uniq} from 'es-toolkit';
import {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import {STAFF_KEYS, type StaffKey} from '../../../dev/company/staff';
import {createCustomer} from '../../../dev/scenarios/customers';
import {createProduct} from '../../../dev/scenarios/products';
import {createAssembly} from '../../../dev/scenarios/routes';
import {createSupplier} from '../../../dev/scenarios/suppliers';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {addDays} from '../../../domain/core/dates';
import type {OwnedRecord, StoredRecord} from '../../../domain/core/records';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../../../domain/registry/records';
import type {CompanyContext} from '../../../functions/core/context';
import type {Change} from '../../../functions/core/UnitOfWork';
import {Random} from './Random';

export const SECOND_WAREHOUSE_ID = 'depot';
export const SELLERS: StaffKey[] = ['salesperson', 'secondSalesperson'];

/** A company with an in-memory copy of its committed records, from which valid commands are built without reads. */
export class CompanyModel {
  readonly userIds = new Map<StaffKey, string>();
  private readonly records = new Map(
    COLLECTION_NAMES.map(name => [name, new Map<string, StoredRecord>()]),
  );

  private constructor(
    readonly company: SimulatedCompany,
    readonly random: Random,
  ) {
    const {registry} = company.environment;
    const copyAfterCommit = (context: CompanyContext, change: Change) =>
      context.afterCommit.push(async () => this.copyChange(change));
    company.environment.registry = {
      ...registry,
      getTriggers: collection => [...registry.getTriggers(collection), copyAfterCommit],
    };
  }

  static async create(seed: number): Promise<CompanyModel> {
    const company = await SimulatedCompany.create({startTime: Date.parse('2027-01-04T01:00:00Z')});
    const model = new CompanyModel(company, new Random(seed));
    for (const key of STAFF_KEYS) {
      model.userIds.set(key, await company.getUserId(key));
    }
    await createMasterData(company);
    return model;
  }

  /** In order of creation. */
  listRecords<Name extends CollectionName>(collection: Name) {
    return [...this.records.get(collection)!.values()] as RecordOf<Name>[];
  }

  getRecord<Name extends CollectionName>(collection: Name, id: string) {
    return this.records.get(collection)!.get(id) as RecordOf<Name>;
  }

  getOwner({ownerId}: Pick<OwnedRecord, 'ownerId'>): StaffKey {
    return STAFF_KEYS.find(key => this.userIds.get(key) === ownerId) ?? 'admin';
  }

  pickWarehouseId() {
    return this.random.pickBoolean(90) ? DEFAULT_WAREHOUSE_ID : SECOND_WAREHOUSE_ID;
  }

  pickFutureDate() {
    return addDays(this.company.getToday(), this.random.pickInteger(0, 20));
  }

  /** Returns one to three lines of different products. */
  pickLines() {
    const products = range(this.random.pickInteger(1, 3)).map(() =>
      this.random.pickItem(this.listRecords('products')),
    );
    return uniq(products).map(({id}) => ({
      productId: id,
      quantity: this.random.pickInteger(2, 25),
    }));
  }

  private copyChange({collection, id, after}: Change) {
    if (after) {
      this.records.get(collection)!.set(id, after);
    } else {
      this.records.get(collection)!.delete(id);
    }
  }
}

/** Bought and made products, with known and unknown costs, plentiful and scarce, and a two-level BOM. */
async function createMasterData(company: SimulatedCompany) {
  await company.call('admin', 'stock.saveWarehouse', {id: SECOND_WAREHOUSE_ID, name: 'Depot'});
  await createSupplier(company);
  for (const owner of SELLERS) {
    await createCustomer(company, {owner, name: `Customer of ${owner}`});
  }
  const steelId = await createProduct(company, {sku: 'STEEL', unitCost: '1.3333', onHand: 900});
  const shimId = await createProduct(company, {sku: 'SHIM', unitCost: null, onHand: 600});
  await createProduct(company, {sku: 'FILTER', unitCost: '7.77', onHand: 40});
  await createProduct(company, {sku: 'HOSE', unitCost: null, onHand: 15});
  const plateId = await createAssembly(company, {
    sku: 'PLATE',
    unitCost: '2.50',
    onHand: 60,
    steps: [{laborRate: '0.3333'}],
    bom: [{productId: steelId, quantityPerUnit: '1.5'}],
  });
  await createAssembly(company, {
    sku: 'PAD',
    steps: [{laborRate: '0.125', needsInspection: false}, {laborRate: '0.71'}],
    bom: [
      {productId: plateId, quantityPerUnit: 1},
      {productId: steelId, quantityPerUnit: '0.35', stepIndex: 1},
      {productId: shimId, quantityPerUnit: 2, stepIndex: 1},
    ],
  });
}
