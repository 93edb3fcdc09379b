import {range} from 'es-toolkit';
import {countBomLevels, getLowLevelCodes} from '../../domain/routes/bomGraph';
import {calculatePlannedCost, createPlannedCostLookup} from '../../domain/routes/plannedCost';
import {expectAppError} from '../support/expectRefusal';
import {buildBom, buildRoutes, buildSnapshot} from './fixtures';

describe('BOM levels', () => {
  test('a component used at two depths takes the deeper level', () => {
    const routes = buildRoutes({A: {C: 1, B: 1}, B: {C: 1}});
    expect(getLowLevelCodes(routes, [buildSnapshot('A')])).toEqual([
      ['A', 1],
      ['B', 2],
      ['C', 3],
    ]);
  });

  test('a product without components has no levels', () => {
    expect(countBomLevels(buildRoutes({A: {}}), buildSnapshot('A'))).toBe(0);
  });

  test('a cycle is refused with its path', () => {
    const routes = buildRoutes({A: {B: 1}, B: {C: 1}, C: {A: 1}});
    expectAppError(() => countBomLevels(routes, buildSnapshot('A')), 'routes.cycle', {
      path: 'A → B → C → A',
    });
  });

  test('shared sub-assemblies are visited once, so a tree with 20^10 paths is measured', () => {
    const getSkus = (level: number) => range(20).map(index => `L${level}-${index}`);
    const boms = range(10).flatMap(level =>
      getSkus(level).map(sku => [
        sku,
        Object.fromEntries(getSkus(level + 1).map(child => [child, 1])),
      ]),
    );
    expect(countBomLevels(buildRoutes(Object.fromEntries(boms)), buildSnapshot('L0-0'))).toBe(10);
  });
});

describe('planned cost', () => {
  const steps = [{laborRate: '1.00'}, {laborRate: '2.00'}, {laborRate: '3.00'}];

  test('2 components at 5.00 and steps at 1.00, 2.00 and 3.00 make 16.00', () => {
    expect(calculatePlannedCost({steps, bom: buildBom({B: 2})}, () => '5.00')).toEqual({
      materialCost: '10.00',
      laborCost: '6.00',
      unitCost: '16.00',
    });
  });

  test('an unknown component cost makes the total unknown, not zero', () => {
    expect(calculatePlannedCost({steps, bom: buildBom({B: 2})}, () => null).unitCost).toBeNull();
  });

  test('a sub-assembly without an average cost is rolled up from its route', () => {
    const routes = buildRoutes({A: {B: 2}, B: {C: 3}}, [{laborRate: '1.00'}]);
    const getPlannedCost = createPlannedCostLookup(routes, id => (id === 'C' ? '0.50' : null));
    expect(getPlannedCost('A')).toBe('6.00');
  });

  test('a sub-assembly with an average cost is planned at that cost', () => {
    const getPlannedCost = createPlannedCostLookup(buildRoutes({B: {C: 3}}), id =>
      id === 'B' ? '9.00' : '0.50',
    );
    expect(getPlannedCost('B')).toBe('9.00');
  });
});
