import {isReversible} from '../../domain/stockDocs/rules';

test.each([
  [-3, true],
  [0, false],
])('for a count with a difference of %i, isReversible is %s', (quantity, expected) => {
  const lines = [{productId: 'pads', quantity}];
  expect(isReversible({kind: 'count', status: 'approved', reversal: null, lines})).toBe(expected);
});
