import {difference} from 'es-toolkit';
import {OPERATION_NAMES} from '../../domain/registry/operations';
import {COLLECTION_NAMES} from '../../domain/registry/records';
import {EXAMPLES} from './examples';
import {COLLECTION_VIEWERS} from './examples/collectionViewers';

test('every operation has an example in test/access/examples', () => {
  expect(
    difference(
      OPERATION_NAMES,
      EXAMPLES.map(example => example.name),
    ),
  ).toEqual([]);
});

test('every collection is in COLLECTION_VIEWERS', () => {
  expect(difference<string>(COLLECTION_NAMES, Object.keys(COLLECTION_VIEWERS))).toEqual([]);
});
