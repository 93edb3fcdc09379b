import {isPlainObject} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';

const UNPAIRED_SURROGATE = /\p{Surrogate}/u;

/** Firestore's limit for nested maps and arrays. */
const MAX_DEPTH = 20;

function isStorable(value: unknown): boolean {
  if (typeof value === 'string') {
    return !UNPAIRED_SURROGATE.test(value);
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return true;
  }
  // The callable protocol decodes a "__proto__" key into a prototype, whose keys Joi does not check.
  return isPlainObject(value) && Object.keys(Reflect.getPrototypeOf(value) ?? {}).length === 0;
}

/** Throws `core.invalidInput` for what a Joi schema lets through: text that is not valid UTF-8, and inherited keys. */
export function assertStorableInput(value: unknown, path: readonly string[] = []): void {
  if (!isStorable(value) || path.length > MAX_DEPTH) {
    throw new AppError('core.invalidInput', {field: path.join('.'), rule: 'invalid'});
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableInput(child, [...path, key]);
    }
  }
}
