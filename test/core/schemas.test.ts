import Joi from 'joi';
import {
  amountSchema,
  createArraySchema,
  dateSchema,
  idSchema,
  periodSchema,
  priceSchema,
} from '../../domain/core/schemas';
import {validateInput} from '../../domain/core/validation';
import {normalizeNumberText, parseInteger} from '../../src/components/inputs/numberText';
import {expectAppError} from '../support/expectRefusal';

test('an amount is normalized to 2 decimal places', () => {
  expect(validateInput(amountSchema, ' 45. ')).toBe('45.00');
});

test.each(
  [
    [amountSchema, '1.005', 'precision'],
    [amountSchema, '-1', 'min'],
    [amountSchema, '1e3', 'number'],
    [priceSchema, '1000000001', 'max'],
    [dateSchema, '2027-02-30', 'date'],
    [periodSchema, {from: '2027-02-02', to: '2027-02-01'}, 'periodOrder'],
    [idSchema, 'a/b', 'invalid'],
    [idSchema, '__name__', 'invalid'],
  ].map(([schema, input, rule]) => ({schema, input, rule})),
)('$input fails the rule $rule', ({schema, input, rule}) => {
  expectAppError(() => validateInput(schema as Joi.Schema, input), 'core.invalidInput', {
    rule: String(rule),
  });
});

test('an oversized array is refused without validating its items', () => {
  const validateItem = jest.fn(item => item);
  const schema = createArraySchema(Joi.any().custom(validateItem), 2);
  expectAppError(() => validateInput(schema, [1, 2, 3]), 'core.invalidInput', {
    rule: 'maxItems',
    limit: '2',
  });
  expect(validateItem).not.toHaveBeenCalled();
});

test.each([
  ['1,5', '1.5'],
  ['１２。５', '12.5'],
])('typed text %s is shown as %s', (typed, expected) => {
  expect(normalizeNumberText(typed)).toBe(expected);
});

test('a typed quantity with a separator is not read as a smaller number', () => {
  expect(parseInteger(normalizeNumberText('1,000'))).toBeNaN();
});
