import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {expectRefusal} from '../support/expectRefusal';
import {SAMPLE_PHOTO} from '../support/samplePhoto';

let company: SimulatedCompany;
let target: {collection: 'shippingPlans'; id: string; tag: string};
let key: string;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  const {shippingPlanId} = await createClosedOrder(company, {
    owner: 'salesperson',
    lines: [{productId: await createProduct(company, {}), quantity: 1}],
  });
  target = {collection: 'shippingPlans', id: shippingPlanId, tag: ''};
});

beforeEach(async () => {
  ({key} = await company.call('warehouseClerk', 'media.put', SAMPLE_PHOTO));
});

test('an unattached photo is hidden from everyone but its uploader', () =>
  expectRefusal(company.call('admin', 'media.get', {key}), 'core.notFound'));

test('only its uploader attaches a photo', () =>
  expectRefusal(company.call('admin', 'media.attach', {...target, key}), 'core.notFound'));

test('a viewer of the record reads its photo', async () => {
  await company.call('warehouseClerk', 'media.attach', {...target, key});
  expect(await company.call('salesperson', 'media.get', {key})).toEqual(SAMPLE_PHOTO);
});

test('a member outside the scope of the record cannot read its photo', async () => {
  await company.call('warehouseClerk', 'media.attach', {...target, key});
  await expectRefusal(company.call('soloSalesperson', 'media.get', {key}), 'core.notFound');
});

test('a photo joins one record', async () => {
  await company.call('warehouseClerk', 'media.attach', {...target, key});
  await expectRefusal(
    company.call('warehouseClerk', 'media.attach', {...target, key}),
    'media.alreadyAttached',
  );
});

test('content that is not the stated image type is refused', () =>
  expectRefusal(
    company.call('admin', 'media.put', {contentType: 'image/png', base64: btoa('<svg></svg>')}),
    'media.notAnImage',
  ));

test('an oversized photo is refused with the limit', () =>
  expectRefusal(
    company.call('admin', 'media.put', {contentType: 'image/png', base64: 'A'.repeat(1_000_000)}),
    'media.tooLarge',
    {limit: 700},
  ));
