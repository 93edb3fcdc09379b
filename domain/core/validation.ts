import type Joi from 'joi';
import {AppError} from './errors';

export const VALIDATION_OPTIONS: Joi.ValidationOptions = {presence: 'required'};

/** Maps Joi error types to the rule names that the app translates. */
export const VALIDATION_RULES = {
  'any.required': 'required',
  'any.only': 'choose',
  'string.base': 'required',
  'string.empty': 'required',
  'string.min': 'minLength',
  'string.max': 'maxLength',
  'string.email': 'email',
  'number.base': 'number',
  'number.integer': 'integer',
  'number.unsafe': 'number',
  'number.min': 'min',
  'number.max': 'max',
  'number.precision': 'precision',
  'decimal.base': 'number',
  'date.base': 'date',
  'period.order': 'periodOrder',
  'array.min': 'minItems',
  'array.max': 'maxItems',
  'array.unique': 'unique',
} as const;

export type ValidationRule = (typeof VALIDATION_RULES)[keyof typeof VALIDATION_RULES] | 'invalid';

function getValidationRule(joiErrorType: string): ValidationRule {
  const rules: Partial<Record<string, ValidationRule>> = VALIDATION_RULES;
  return rules[joiErrorType] ?? 'invalid';
}

/** Returns the normalized input, or throws `core.invalidInput` for the first failed rule. */
export function validateInput<Input>(schema: Joi.Schema<Input>, input: unknown): Input {
  const result = schema.validate(input, VALIDATION_OPTIONS);
  if (!result.error) {
    return result.value;
  }
  const [detail] = result.error.details;
  throw new AppError('core.invalidInput', {
    field: detail?.path.join('.').slice(0, 100) ?? '',
    rule: getValidationRule(detail?.type ?? ''),
    limit: String(detail?.context?.limit ?? ''),
  });
}
