import {readdirSync, readFileSync} from 'node:fs';
import {compact, flattenObject, isString, pickBy, uniq} from 'es-toolkit';
import {ACTIONS} from '../../domain/access/permissions';
import {VALIDATION_OPTIONS} from '../../domain/core/validation';
import {getOperationDefinition, type OperationName} from '../../domain/registry/operations';
import {COLLECTION_NAMES, getRecordDefinition} from '../../domain/registry/records';
import {registry} from '../../functions/registry/modules';
import {chineseMessages, englishMessages} from '../../src/locales/messages';
import {RECORD_SCREENS} from '../../src/navigation/destinations';

const flattenMessages = (messages: object) =>
  pickBy(flattenObject(messages), isString) as Record<string, string>;
const english = flattenMessages(englishMessages);
const chinese = flattenMessages(chineseMessages);
const steps = COLLECTION_NAMES.flatMap(name =>
  Object.entries(getRecordDefinition(name).steps ?? {}),
);
const collectionsWithSteps = COLLECTION_NAMES.filter(
  name => getRecordDefinition(name).getPendingSteps,
);

const sourceText = ['domain', 'functions', 'src', 'native']
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(file => `${directory}/${file}`),
  )
  .filter(file => /\.tsx?$/.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

function findUntranslatedCodes(pattern: RegExp, section: string) {
  const keys = uniq(
    [...sourceText.matchAll(pattern)].map(match => match[1].replace('.', `.${section}.`)),
  );
  expect(keys.length).toBeGreaterThan(0);
  return keys.filter(key => !(key in english || `${key}_other` in english));
}

function listPlaceholders(message: string) {
  return [...message.matchAll(/{{(\w+)/g)].map(match => match[1]);
}

function acceptsInput(operationName: string, input: object) {
  return (
    getOperationDefinition(operationName as OperationName).input.validate(input, VALIDATION_OPTIONS)
      .error === undefined
  );
}

test('every error code has a message', () => {
  expect(findUntranslatedCodes(/new AppError\(\s*'(\w+\.\w+)'/g, 'errors')).toEqual([]);
});

test('every history event has a message', () => {
  expect(findUntranslatedCodes(/addHistory\([^;]*?'(\w+\.\w+)'/g, 'history')).toEqual([]);
});

test('Chinese messages use only the placeholders of their English counterparts', () => {
  const mismatchedKeys = Object.keys(chinese).filter(key =>
    listPlaceholders(chinese[key]).some(
      name => name !== 'count' && !listPlaceholders(english[key]).includes(name),
    ),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('every step has its messages', () => {
  const keys = steps.flatMap(([type, step]) =>
    compact(['label', 'title', step.approveOperation && 'approve']).map(
      part => `${type.replace('.', '.steps.')}.${part}`,
    ),
  );
  expect(keys.filter(key => !(key in english))).toEqual([]);
});

test('every approve operation accepts the input that the inbox sends', () => {
  const names = compact(steps.map(([, step]) => step.approveOperation));
  expect(names.filter(name => !acceptsInput(name, {id: 'a', version: 1}))).toEqual([]);
});

test('every reject operation accepts the input that the inbox sends', () => {
  const names = compact(steps.map(([, step]) => step.rejectOperation));
  expect(names.filter(name => !acceptsInput(name, {id: 'a', version: 1, reason: 'Wrong'}))).toEqual(
    [],
  );
});

test('every record with steps has a summarizer and a screen', () => {
  expect(
    collectionsWithSteps.filter(name => !registry.summarizers[name] || !RECORD_SCREENS[name]),
  ).toEqual([]);
});

test('a user id and all actions fit in one Firestore disjunction', () => {
  expect(ACTIONS.length + 1).toBeLessThanOrEqual(30);
});
