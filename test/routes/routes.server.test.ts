import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createPlan} from '../../dev/scenarios/production';
import {createProduct, editProduct} from '../../dev/scenarios/products';
import {buildRouteInput, createAssembly, saveRoute, saveWorkshop} from '../../dev/scenarios/routes';
import {ROLE_PRESETS} from '../../domain/access/presets';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function getRoute(id: string) {
  return company.call('planner', 'routes.get', {id});
}

function buildSingleLineBom(productId: string) {
  return [{productId, quantityPerUnit: 1}];
}

describe('saving', () => {
  test('a first route marks its product as made', async () => {
    const productId = await createAssembly(company);
    expect((await company.readRecord('products', productId)).hasRoute).toBe(true);
  });

  test('a stale version is refused', async () => {
    const productId = await createAssembly(company);
    await expectRefusal(
      company.call('planner', 'routes.save', buildRouteInput(productId)),
      'core.conflict',
    );
  });

  test('a worker may not save a route', async () => {
    const input = buildRouteInput(await createProduct(company));
    await expectRefusal(company.call('worker', 'routes.save', input), 'core.forbidden');
  });

  test('an unknown component is refused', async () => {
    await expectRefusal(
      createAssembly(company, {bom: buildSingleLineBom('missing')}),
      'core.notFound',
    );
  });

  test('a cycle through a sub-assembly is refused and changes nothing', async () => {
    const plateId = await createAssembly(company, {sku: 'PLATE'});
    const padId = await createAssembly(company, {sku: 'PAD', bom: buildSingleLineBom(plateId)});

    const save = saveRoute(company, plateId, {bom: buildSingleLineBom(padId)});

    await expectRefusal(save, 'routes.cycle', {path: 'PLATE → PAD → PLATE'});
    expect((await getRoute(plateId)).bom).toEqual([]);
  });

  test('a role that cannot see labor rates leaves them unchanged', async () => {
    await company.call('admin', 'company.saveRole', {
      ...ROLE_PRESETS.planner,
      id: 'engineer',
      version: 0,
      name: 'Engineer',
      hiddenFields: ['laborRate'],
    });
    const engineer = await company.addMember('engineer', {name: 'Engineer', roleId: 'engineer'});
    const productId = await createAssembly(company, {steps: [{id: 'press', laborRate: '2.50'}]});

    const input = buildRouteInput(productId, {
      steps: [{id: 'press', name: 'Pressing', laborRate: '0'}],
    });
    await company.call(engineer, 'routes.save', {...input, version: 1});

    expect((await getRoute(productId)).steps).toMatchObject([
      {name: 'Pressing', laborRate: '2.50'},
    ]);
  });
});

describe('a tree of 10 levels', () => {
  let bottomId: string;
  let topId: string;

  beforeAll(async () => {
    bottomId = await createProduct(company);
    topId = bottomId;
    for (const level of range(10)) {
      topId = await createAssembly(company, {
        sku: `LEVEL-${level}`,
        bom: buildSingleLineBom(topId),
      });
    }
  });

  test('refuses another level on top', async () => {
    const save = createAssembly(company, {bom: buildSingleLineBom(topId)});
    await expectRefusal(save, 'routes.tooDeep', {levelCount: 11, limit: 10});
  });

  test('refuses another level at the bottom', async () => {
    const save = saveRoute(company, bottomId, {
      bom: buildSingleLineBom(await createProduct(company)),
    });
    await expectRefusal(save, 'routes.tooDeep', {levelCount: 11, limit: 10});
  });
});

describe('reading', () => {
  async function createTree(steelCost: string | null) {
    const steelId = await createProduct(company, {unitCost: steelCost});
    const plateId = await createAssembly(company, {
      bom: [{productId: steelId, quantityPerUnit: 3}],
    });
    const padId = await createAssembly(company, {bom: [{productId: plateId, quantityPerUnit: 2}]});
    return {steelId, plateId, padId};
  }

  test('the planned cost rolls up through sub-assemblies', async () => {
    const {padId} = await createTree('0.50');
    expect((await getRoute(padId)).plannedCost).toEqual({
      materialCost: '5.00',
      laborCost: '1.00',
      unitCost: '6.00',
    });
  });

  test('an unknown cost names the bought component that lacks it', async () => {
    const {padId, steelId} = await createTree(null);
    const {sku} = await company.readRecord('products', steelId);
    expect(await getRoute(padId)).toMatchObject({
      plannedCost: {unitCost: null},
      unknownCostSkus: [sku],
    });
  });

  test('an inspector gets no cost and no labor rate', async () => {
    const {padId} = await createTree('0.50');
    const route = await company.call('inspector', 'routes.get', {id: padId});
    expect(JSON.stringify(route)).not.toMatch(/cost|labor/i);
  });

  test('a bought component lists the routes that use it', async () => {
    const {steelId, plateId} = await createTree('0.50');
    expect(await getRoute(steelId)).toMatchObject({version: 0, usedIn: {rows: [{id: plateId}]}});
  });

  test('a renamed component shows under its new name', async () => {
    const {plateId, padId} = await createTree('0.50');
    await editProduct(company, plateId, {name: 'Backing plate'});
    expect((await getRoute(padId)).bom).toMatchObject([{name: 'Backing plate'}]);
  });

  test('the list follows a changed SKU', async () => {
    const productId = await createAssembly(company);
    await editProduct(company, productId, {sku: '0-FIRST'});
    const {rows} = await company.call('planner', 'routes.list', {});
    expect(rows[0]).toMatchObject({id: productId, sku: '0-FIRST'});
  });
});

test('the unit of a component cannot change', async () => {
  const resinId = await createProduct(company, {unit: 'g'});
  await createAssembly(company, {bom: buildSingleLineBom(resinId)});
  await expectRefusal(editProduct(company, resinId, {unit: 'piece'}), 'routes.unitInBom');
});

describe('removing', () => {
  test('marks the product as bought', async () => {
    const id = await createAssembly(company);
    await company.call('planner', 'routes.remove', {id, version: 1});
    expect((await company.readRecord('products', id)).hasRoute).toBe(false);
  });

  test('is refused while a draft plan needs the route', async () => {
    const id = await createAssembly(company);
    await createPlan(company, {productId: id});
    await expectRefusal(
      company.call('planner', 'routes.remove', {id, version: 1}),
      'routes.hasDraftPlan',
    );
  });
});

describe('workshop settings', () => {
  test('a new company has defect reasons in its own language', async () => {
    const chineseCompany = await SimulatedCompany.create({language: 'zh'});
    const workshop = await chineseCompany.call('admin', 'routes.getWorkshop', {});
    expect(workshop.defectReasons).toContain('裂纹');
  });

  test('a work center that a route uses cannot be removed', async () => {
    await saveWorkshop(company, {workCenters: [{id: 'press', name: 'Press', minutesPerDay: 480}]});
    await createAssembly(company, {sku: 'PRESSED', steps: [{workCenterId: 'press'}]});
    await expectRefusal(saveWorkshop(company, {workCenters: []}), 'routes.workCenterInUse', {
      name: 'Press',
      sku: 'PRESSED',
    });
  });
});
