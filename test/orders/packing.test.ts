import {
  calculateContainerFill,
  DEFAULT_CONTAINER_SIZES,
  suggestContainer,
} from '../../domain/orders/containers';
import {calculatePacking} from '../../domain/orders/packing';
import type {Carton} from '../../domain/products/records';

function buildLine(sku: string, quantity: number, carton: Partial<Carton> = {}) {
  return {
    sku,
    quantity,
    carton: {
      lengthCm: '50',
      widthCm: '40',
      heightCm: '30',
      unitsPerCarton: 20,
      netKg: '10',
      grossKg: '11',
      ...carton,
    },
  };
}

describe('packing', () => {
  test('gives a part carton its share of the net weight and a full tare', () => {
    expect(calculatePacking([buildLine('A', 105)]).totals).toEqual({
      cartonCount: 6,
      volumeM3: '0.36',
      netKg: '52.5',
      grossKg: '58.5',
    });
  });

  test('numbers cartons on from line to line', () => {
    const {lines} = calculatePacking([
      buildLine('A', 105),
      buildLine('B', 5, {unitsPerCarton: null}),
      buildLine('C', 40),
    ]);
    expect(lines.map(line => line.cartonRange)).toEqual([
      {first: 1, last: 6},
      null,
      {first: 7, last: 8},
    ]);
  });

  test.each(['unitsPerCarton', 'heightCm', 'netKg', 'grossKg'])(
    'flags a product without %s',
    field => {
      expect(
        calculatePacking([buildLine('A', 20), buildLine('B', 20, {[field]: null})]).missingDataSkus,
      ).toEqual(['B']);
    },
  );

  test('reports a missing measure as unknown, not as zero', () => {
    expect(calculatePacking([buildLine('A', 20, {lengthCm: null})]).totals.volumeM3).toBeNull();
  });
});

describe('containers', () => {
  test.each([
    ['20GP', '28', '28180'],
    ['40GP', '58', '26730'],
    ['40HQ', '66', '26540'],
  ])('a %s is the smallest that holds %s m³ and %s kg', (type, volumeM3, grossKg) => {
    expect(suggestContainer({volumeM3, grossKg}, DEFAULT_CONTAINER_SIZES)).toEqual({
      type,
      volumeM3,
      payloadKg: grossKg,
    });
  });

  test('fill is given by volume and by weight', () => {
    expect(
      calculateContainerFill({volumeM3: '19.3', grossKg: '4310'}, DEFAULT_CONTAINER_SIZES[0]!),
    ).toMatchObject({volumePercent: '68.9', weightPercent: '15.3'});
  });

  test('heavy cargo needs a second container although its volume fits one', () => {
    expect(
      calculateContainerFill({volumeM3: '15', grossKg: '28181'}, DEFAULT_CONTAINER_SIZES[0]!)
        .containerCount,
    ).toBe(2);
  });
});
