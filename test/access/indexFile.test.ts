import {readFileSync} from 'node:fs';

/** Firestore's limit for each of the two lists, in a project with billing. */
const FIRESTORE_LIMIT = 1000;

const indexFile = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

test.each(['indexes', 'fieldOverrides'])("the %s use at most half of Firestore's limit", key => {
  expect(indexFile[key].length).toBeLessThanOrEqual(FIRESTORE_LIMIT / 2);
});

test.each([
  ['a sum on Home', 'dailyTotals', ['ownerId', 'date', 'salesCents']],
  ["the pipeline's sum", 'opportunities', ['audienceKeys', 'stage', 'status', 'expectedCents']],
  ['the task listener', 'tasks', ['assignee', 'status', 'availableAt']],
  ['the reminder listener', 'reminders', ['assignee', 'fireAt']],
  ['the invitations of all companies', 'invitations', ['email', 'status', 'expiresAt']],
])('there is an index for %s', (_description, collectionGroup, fieldPaths) => {
  const fields = fieldPaths.map(fieldPath => expect.objectContaining({fieldPath}));
  expect(indexFile.indexes).toContainEqual(expect.objectContaining({collectionGroup, fields}));
});
