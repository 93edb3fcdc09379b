import {range} from 'es-toolkit';
import {buildRouteInput, buildRouteStep} from '../../dev/scenarios/routes';
import {validateInput} from '../../domain/core/validation';
import {moveStepUp, requireFinalInspection} from '../../domain/routes/editing';
import type {QualityCheck} from '../../domain/routes/records';
import {assertBomValid, assertStepsValid} from '../../domain/routes/routeRules';
import {saveRouteSchema} from '../../domain/routes/schemas';
import {expectAppError} from '../support/expectRefusal';
import {buildBom} from './fixtures';

const THICKNESS: QualityCheck = {
  id: 'check',
  name: 'Thickness',
  kind: 'measure',
  min: null,
  max: null,
  unitLabel: 'mm',
};

test.each([
  ['a last step without inspection', {needsInspection: false}, 'routes.lastStepNeedsInspection'],
  ['an unknown work center', {workCenterId: 'missing'}, 'routes.unknownWorkCenter'],
  ['a measured check without limits', {checks: [THICKNESS]}, 'routes.checkNeedsLimit'],
  [
    'a minimum above the maximum',
    {checks: [{...THICKNESS, min: '10', max: '9.5'}]},
    'routes.checkLimitOrder',
  ],
])('%s is refused', (_title, overrides, code) => {
  expectAppError(() => assertStepsValid([buildRouteStep(overrides)], []), code);
});

test('inspection may be waived before the last step', () => {
  const steps = [buildRouteStep({needsInspection: false}), buildRouteStep()];
  expect(() => assertStepsValid(steps, [])).not.toThrow();
});

describe('BOM lines', () => {
  const steps = [buildRouteStep({id: 'first'}), buildRouteStep({id: 'second'})];
  const line = buildBom({B: 1})[0]!;

  test('a line must name a step of the route', () => {
    expectAppError(() => assertBomValid([{...line, stepId: 'third'}], steps), 'routes.unknownStep');
  });

  test('a component may be listed only once per step', () => {
    expectAppError(
      () => assertBomValid([line, {...line, id: 'copy'}], steps),
      'routes.duplicateComponent',
    );
  });

  test('two steps may draw the same component', () => {
    expect(() =>
      assertBomValid([line, {...line, id: 'copy', stepId: 'second'}], steps),
    ).not.toThrow();
  });
});

test.each([
  ['no step', {steps: []}, '1'],
  ['31 steps', {steps: range(31).map(() => ({}))}, '30'],
  [
    '201 BOM lines',
    {bom: range(201).map(index => ({productId: `p${index}`, quantityPerUnit: 1}))},
    '200',
  ],
  ['a quantity of zero', {bom: [{productId: 'B', quantityPerUnit: 0}]}, '0.000001'],
])('a route with %s is refused with the limit', (_title, options, limit) => {
  expectAppError(
    () => validateInput(saveRouteSchema, buildRouteInput('A', options)),
    'core.invalidInput',
    {limit},
  );
});

test('moving a step up swaps it with the step before', () => {
  const steps = ['a', 'b', 'c'].map(id => buildRouteStep({id}));
  expect(moveStepUp(steps, 2).map(step => step.id)).toEqual(['a', 'c', 'b']);
});

test('a waived step that becomes the last one is inspected', () => {
  const steps = range(2).map(() => buildRouteStep({needsInspection: false}));
  expect(requireFinalInspection(steps).map(step => step.needsInspection)).toEqual([false, true]);
});
