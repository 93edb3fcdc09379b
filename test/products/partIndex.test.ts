import {range} from 'es-toolkit';
import fc from 'fast-check';
import {PartIndex, type SearchablePart} from '../../domain/products/partIndex';

function createPart(sku: string, fields: Partial<SearchablePart> = {}): SearchablePart {
  return {id: sku, sku, name: '', oemNumbers: [], vehicleModels: [], ...fields};
}

function getSkus(parts: SearchablePart[]) {
  return parts.map(part => part.sku);
}

const index = new PartIndex([
  createPart('BD-3121', {
    name: 'Brake disc, plain',
    oemNumbers: ['1K0 615 301 AB'],
    vehicleModels: ['Škoda Octavia'],
  }),
  createPart('BD-3120', {
    name: 'Brake disc, coated',
    oemNumbers: ['1K0-615-301-AB'],
    vehicleModels: ['VW Golf V'],
  }),
  createPart('MB-1', {oemNumbers: ['A 000 420 17 20']}),
  createPart('MB-2', {name: '前刹车片', oemNumbers: ['204 421 08 12']}),
  createPart('1809.40', {oemNumbers: ['1813.E2', '00002887']}),
]);

describe('search', () => {
  test.each([
    ['a number without its spaces', '1k0615301ab', ['BD-3120', 'BD-3121']],
    ['full-width forms', '１Ｋ０　６１５', ['BD-3120', 'BD-3121']],
    ['the middle of a number', '5.301', ['BD-3120', 'BD-3121']],
    ['a Mercedes number without its A', '0004201720', ['MB-1']],
    ['a Mercedes number that is stored without its A', 'A2044210812', ['MB-2']],
    ['a vehicle without its accents', 'skoda', ['BD-3121']],
    ['two Chinese characters', '刹车', ['MB-2']],
    ['words from different fields', 'golf disc', ['BD-3120']],
  ])('matches %s', (_description, text, expectedSkus) => {
    expect(getSkus(index.search(text))).toEqual(expectedSkus);
  });

  test('does not match across two numbers', () => {
    expect(index.search('E20000')).toEqual([]);
  });

  test('ranks a whole-number match first, even when the limit is reached', () => {
    const parts = [
      ...range(10).map(suffix => createPart(`A-512${suffix}`)),
      createPart('Z', {oemNumbers: ['512']}),
    ];
    expect(getSkus(new PartIndex(parts).search('512', {limit: 2}))).toEqual(['Z', 'A-5120']);
  });

  test('applies the filter before the limit', () => {
    expect(
      getSkus(index.search('brake', {filter: part => part.sku !== 'BD-3120', limit: 1})),
    ).toEqual(['BD-3121']);
  });

  test('matches only the current text of an updated part', () => {
    const updatedIndex = new PartIndex([createPart('OLD-1', {id: 'part'})]);
    updatedIndex.upsertParts([createPart('NEW-1', {id: 'part'})]);
    expect(updatedIndex.search('old')).toEqual([]);
    expect(getSkus(updatedIndex.search('new'))).toEqual(['NEW-1']);
  });

  test('returns the same parts as a linear substring scan', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('b', '0', '1', '车'),
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(textArbitrary, {minLength: 70, maxLength: 100}),
        textArbitrary,
        (skus, text) => {
          const matches = new PartIndex(skus.map(sku => createPart(sku))).search(text);
          expect(getSkus(matches).sort()).toEqual(skus.filter(sku => sku.includes(text)).sort());
        },
      ),
    );
  });
});

describe('findByNumber', () => {
  test('returns every product that shares an OEM number', () => {
    expect(getSkus(index.findByNumber('1k0615301ab'))).toEqual(['BD-3120', 'BD-3121']);
  });

  test.each(['1809.40', '1813.E2', '00002887'])('reads %s as text', partNumber => {
    expect(getSkus(index.findByNumber(partNumber))).toEqual(['1809.40']);
  });

  test.each(['1809.4', '2887', '--'])('does not match the partial number %s', partNumber => {
    expect(index.findByNumber(partNumber)).toEqual([]);
  });

  test('returns a product once when its SKU is also its OEM number', () => {
    const repeatingIndex = new PartIndex([createPart('04465-02220', {oemNumbers: ['0446502220']})]);
    expect(getSkus(repeatingIndex.findByNumber('04465 02220'))).toEqual(['04465-02220']);
  });

  test('does not match a number that an update removed', () => {
    const updatedIndex = new PartIndex([createPart('BP-1', {oemNumbers: ['04465-02220']})]);
    updatedIndex.upsertParts([createPart('BP-1', {oemNumbers: ['04466-02220']})]);
    expect(updatedIndex.findByNumber('04465-02220')).toEqual([]);
  });

  test('matches a Mercedes number with or without its A', () => {
    expect(
      getSkus(['000 420 17 20', 'A 204 421 08 12'].flatMap(text => index.findByNumber(text))),
    ).toEqual(['MB-1', 'MB-2']);
  });
});
