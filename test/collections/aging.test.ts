import {getAgeBucket} from '../../domain/collections/aging';
import {addDays} from '../../domain/core/dates';

test.each([
  [-5, 'notDue'],
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
  [400, 'over90'],
])('an item %i days late is in the bucket %s', (daysLate, expectedBucket) => {
  expect(getAgeBucket('2027-03-10', addDays('2027-03-10', daysLate))).toBe(expectedBucket);
});
