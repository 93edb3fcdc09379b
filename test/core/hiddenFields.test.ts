import {canSeeField, omitHiddenFields} from '../../domain/access/hiddenFields';
import {ROLE_PRESETS} from '../../domain/access/presets';

const reply = {
  total: '9.00',
  margin: '2.00',
  lines: [{sku: 'A', unitCost: '7.00', laborRate: '0.50', purchasePrice: '6.00'}],
};

test('a salesperson gets no cost figure at any depth', () => {
  expect(omitHiddenFields(ROLE_PRESETS.salesperson, reply)).toStrictEqual({
    total: '9.00',
    lines: [{sku: 'A'}],
  });
});

test('a worker keeps labor rates', () => {
  expect(omitHiddenFields(ROLE_PRESETS.worker, reply).lines).toStrictEqual([
    {sku: 'A', laborRate: '0.50'},
  ]);
});

test('a buyer keeps purchase prices', () => {
  expect(omitHiddenFields(ROLE_PRESETS.buyer, reply).lines).toStrictEqual([
    {sku: 'A', purchasePrice: '6.00'},
  ]);
});

test('hiding purchase prices also hides the costs that reveal them', () => {
  expect(canSeeField({hiddenFields: ['purchasePrice']}, 'unitCost')).toBe(false);
});
