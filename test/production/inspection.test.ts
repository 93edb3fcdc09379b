import {resolveFindings} from '../../domain/production/inspectionFindings';
import type {CheckResult, Defect} from '../../domain/production/records';
import {getSamplingPlan} from '../../domain/production/sampling';
import type {QualityCheck} from '../../domain/routes/records';
import {expectAppError} from '../support/expectRefusal';

const THICKNESS: QualityCheck = {
  id: 'thickness',
  name: 'Thickness',
  kind: 'measure',
  min: '17.2',
  max: '17.8',
  unitLabel: 'mm',
};
const MARKING: QualityCheck = {
  id: 'marking',
  name: 'Marking',
  kind: 'yesNo',
  min: null,
  max: null,
  unitLabel: '',
};

function buildReadings(...readings: string[]): CheckResult[] {
  return [{checkId: THICKNESS.id, readings, isConforming: null}];
}

function buildScrap(quantity: number): Defect[] {
  return [{reason: 'Crack', quantity, disposition: 'scrap'}];
}

test.each([
  ['2.5', 85, 20, 1],
  ['2.5', 50, 5, 0],
  ['2.5', 51, 20, 1],
  ['1.0', 1200, 80, 2],
  ['4.0', 3201, 200, 14],
  ['0.65', 2_000_000, 1250, 14],
  ['0.65', 12, 12, 0],
  ['4.0', 1, 1, 0],
] as const)(
  'AQL %s samples a batch of %d with %d units and accepts %d',
  (aql, batchSize, sampleSize, acceptNumber) => {
    expect(getSamplingPlan(aql, batchSize)).toEqual({sampleSize, acceptNumber});
  },
);

describe('a step without checks', () => {
  const batch = {reportedQuantity: 20, aql: null, checks: []};

  test('passes the whole batch when nothing is entered', () => {
    expect(resolveFindings(batch, {})).toMatchObject({
      passedQuantity: 20,
      failedQuantity: 0,
      defects: [],
    });
  });

  test('scraps failed units that have no reason', () => {
    expect(resolveFindings(batch, {passedQuantity: 18, failedQuantity: 2}).defects).toEqual([
      {reason: '', quantity: 2, disposition: 'scrap'},
    ]);
  });

  test.each([{passedQuantity: 18, failedQuantity: 1}, {passedQuantity: 21}, {failedQuantity: 21}])(
    'refuses %j for 20 reported',
    entry => {
      expectAppError(() => resolveFindings(batch, entry), 'production.countMismatch', {
        reported: 20,
      });
    },
  );

  test('refuses reasons for more units than failed', () => {
    expectAppError(
      () => resolveFindings(batch, {failedQuantity: 2, defects: buildScrap(3)}),
      'production.defectsMismatch',
      {failed: 2, explained: 3},
    );
  });
});

describe('a step with checks', () => {
  const batch = {reportedQuantity: 20, aql: null, checks: [THICKNESS]};

  test.each([THICKNESS, MARKING])('needs a result for $name', check => {
    expectAppError(
      () => resolveFindings({...batch, checks: [check]}, {}),
      'production.checkMissing',
      {name: check.name},
    );
  });

  test('accepts readings that lie on the limits', () => {
    expect(
      resolveFindings(batch, {checkResults: buildReadings('17.2', '17.8')}).passedQuantity,
    ).toBe(20);
  });

  test('must fail the units whose readings are outside the limits', () => {
    expectAppError(
      () => resolveFindings(batch, {checkResults: buildReadings('17.19', '17.5', '17.81')}),
      'production.failedTooFew',
      {min: 2},
    );
  });

  test('takes a verdict in place of readings', () => {
    const checkResults = [{checkId: THICKNESS.id, readings: [], isConforming: true}];
    expect(resolveFindings(batch, {checkResults})).toMatchObject({
      passedQuantity: 20,
      checkResults,
    });
  });

  test('lets a reading outside the limits override a passing verdict', () => {
    const checkResults = [{checkId: THICKNESS.id, readings: ['18'], isConforming: true}];
    expectAppError(() => resolveFindings(batch, {checkResults}), 'production.failedTooFew');
  });

  test.each([THICKNESS, MARKING])('must fail a unit when $name is judged to fail', check => {
    const checkResults = [{checkId: check.id, readings: [], isConforming: false}];
    expectAppError(
      () => resolveFindings({...batch, checks: [check]}, {checkResults}),
      'production.failedTooFew',
      {min: 1},
    );
  });

  test('needs a reason for every failed unit', () => {
    const entry = {failedQuantity: 2, defects: buildScrap(1), checkResults: buildReadings('17.5')};
    expectAppError(() => resolveFindings(batch, entry), 'production.defectsMismatch', {
      failed: 2,
      explained: 1,
    });
  });
});

describe('a sample of 20 that accepts 1', () => {
  const batch = {reportedQuantity: 85, aql: '2.5' as const, checks: []};

  test('is accepted with 1 defective unit', () => {
    expect(resolveFindings(batch, {failedQuantity: 1}).sample).toEqual({
      sampleSize: 20,
      acceptNumber: 1,
      defectiveCount: 1,
    });
  });

  test('calls for checking the whole batch with 2 defective units', () => {
    expectAppError(() => resolveFindings(batch, {failedQuantity: 2}), 'production.sampleRejected', {
      reported: 85,
    });
  });

  test('takes the counts of the full check once it is confirmed', () => {
    const findings = resolveFindings(batch, {
      failedQuantity: 5,
      sampleDefectiveCount: 2,
      isFullyChecked: true,
    });
    expect(findings).toMatchObject({passedQuantity: 80, sample: {defectiveCount: 2}});
  });

  test('cannot hold 21 defective units', () => {
    expectAppError(
      () => resolveFindings(batch, {failedQuantity: 21, sampleDefectiveCount: 21}),
      'production.sampleCountOutOfRange',
      {max: 20},
    );
  });
});
