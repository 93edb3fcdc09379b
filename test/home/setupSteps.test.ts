import {isSetupComplete, SETUP_STEP_NAMES} from '../../domain/home/setupSteps';

test.each([
  ['colleagues', true],
  ['products', false],
])('with only the step %s left, setup is complete: %s', (remainingName, expected) => {
  const steps = SETUP_STEP_NAMES.map(name => ({name, isDone: name !== remainingName}));
  expect(isSetupComplete(steps)).toBe(expected);
});
