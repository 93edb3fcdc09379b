import {isPlainObject} from 'es-toolkit';
import {isCalendarDate} from '../../../domain/core/dates';
import {isDecimalText} from '../../../domain/core/decimal';
import {LIMITS} from '../../../domain/core/limits';
import {getOperationDefinition, type OperationName} from '../../../domain/registry/operations';
import {listNodes, replaceNode, type JsonNode} from './jsonNodes';

const OVERSIZED_TEXT = 'x'.repeat(LIMITS.noteLength + 1);
const OVERSIZED_ARRAY_LENGTH = 100_000;
const MALFORMED_STRINGS = [42, true, {}, ['text'], OVERSIZED_TEXT, 'unpaired \ud83d'];

function getNodeKind({path, value}: JsonNode) {
  if (value === undefined) {
    return path[0] === 'cursor' ? 'cursor' : 'absent';
  }
  if (typeof value === 'string') {
    if (/(^id|\.id|Id|Ids\.\d+|^key)$/.test(path.join('.'))) {
      return 'id';
    }
    if (isCalendarDate(value)) {
      return 'date';
    }
    return isDecimalText(value) ? 'decimal' : 'text';
  }
  if (Array.isArray(value)) {
    return 'array';
  }
  if (isPlainObject(value)) {
    return 'object';
  }
  return value === null ? 'absent' : (typeof value as 'number' | 'boolean');
}

type Replacements = Record<ReturnType<typeof getNodeKind>, (value) => unknown[]>;

/** Values that no schema should accept. */
export const MALFORMED_VALUES: Replacements = {
  id: () => [...MALFORMED_STRINGS, '', ' ', '..', 'a/b', '../../other', '__name__', '__proto__'],
  date: () => [...MALFORMED_STRINGS, '2027-02-30', '0000-01-01', '08/01/2027'],
  decimal: () => [...MALFORMED_STRINGS, '-9999999999', '9'.repeat(20), '1e400', 'NaN', '0.0000001'],
  text: () => MALFORMED_STRINGS,
  number: () => ['many', true, {}, [1], -1, 0.5, 2 ** 53, NaN, Infinity],
  boolean: () => ['maybe', 1, {}],
  array: items => ['text', 42, {}, Array(OVERSIZED_ARRAY_LENGTH).fill(items[0] ?? 'item')],
  object: fields => [
    'text',
    42,
    [fields],
    {...fields, extraField: 1},
    // What the callable protocol makes of a "__proto__" key.
    Object.assign(Object.create({extraField: 1}), fields),
  ],
  absent: () => [{extraField: 1}, [[]], OVERSIZED_TEXT, -1],
  cursor: () => ['text', {}, {sortValue: {}, id: 'a'}, {sortValue: 1, id: 'a/b'}],
};

/** Values that a schema may accept, and that a handler must then cope with. */
export const BOUNDARY_VALUES: Replacements = {
  id: () => [null, 'constructor', 'x'.repeat(200)],
  date: () => [null, '2000-01-01', '2099-12-31'],
  decimal: () => [
    null,
    '0',
    String(LIMITS.exchangeRate),
    String(LIMITS.unitPrice),
    String(LIMITS.amount),
  ],
  text: () => [null, '', '__proto__', '(*\\\u0000/{{', `a${'𠮷'.repeat(30)}`],
  number: () => [null, undefined, 0, LIMITS.quantity],
  boolean: flag => [null, !flag],
  array: items => [null, undefined, [], [...items, ...items]],
  object: () => [null, undefined, {}],
  absent: () => [],
  cursor: () => ['', 'zzz', -1, Number.MAX_SAFE_INTEGER].map(sortValue => ({sortValue, id: 'a'})),
};

/** Returns copies of `input` with one value replaced. Optional keys that `input` omits are varied too. */
export function listInputVariants(name: OperationName, input: object, replacements: Replacements) {
  const omittedNodes = Object.keys(getOperationDefinition(name).input.describe().keys ?? {})
    .filter(key => !(key in input))
    .map(key => ({path: [key], value: undefined}));
  return [...listNodes(input), ...omittedNodes].flatMap(node =>
    replacements[getNodeKind(node)](node.value).map(value => ({
      field: node.path.join('.'),
      value,
      input: replaceNode(input, node.path, value),
    })),
  );
}
