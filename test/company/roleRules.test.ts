import {MODULES} from '../../domain/access/permissions';
import {PRESET_NAMES, ROLE_PRESETS} from '../../domain/access/presets';
import {
  canTakeOver,
  disableModule,
  enableModule,
  grantAction,
  revokeAction,
} from '../../domain/company/roleRules';

test('an action switches on the module that it needs', () => {
  expect(grantAction(ROLE_PRESETS.worker, 'countStock').modules.stock).toBe('all');
});

test('switching a module off revokes its actions', () => {
  expect(disableModule(ROLE_PRESETS.planner, 'production').actions).toEqual([]);
});

test('the people module comes with the right to administer', () => {
  expect(enableModule(ROLE_PRESETS.finance, 'people').actions).toContain('administer');
});

test('the people module goes with the right to administer', () => {
  expect(revokeAction(ROLE_PRESETS.admin, 'administer').modules.people).toBeUndefined();
});

test.each(PRESET_NAMES)(
  'the %s preset keeps its actions when a module that it lacks is switched off',
  name => {
    const preset = ROLE_PRESETS[name];
    expect(MODULES.filter(module => !preset.modules[module]).reduce(disableModule, preset)).toEqual(
      preset,
    );
  },
);

test.each([
  ['salesperson', 'salesManager', true],
  ['admin', 'buyer', true],
  ['finance', 'salesperson', false],
] as const)('whether a %s can take over from a %s is %s', (successor, predecessor, expected) => {
  expect(canTakeOver(ROLE_PRESETS[successor], ROLE_PRESETS[predecessor])).toBe(expected);
});
