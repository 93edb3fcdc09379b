import {zipSync} from 'fflate';
import {encodeFile} from '../../dev/scenarios/importExport';
import {FILE_LIMITS} from '../../domain/importExport/limits';
import {expectRefusal} from '../support/expectRefusal';
import {buildWorkbook, readFile, readProblems, readValues} from './readFile';

describe('a CSV file as people save it', () => {
  const expected = [
    {sku: '0287/1', name: 'Pad', listPrice: '1678.73'},
    {sku: '1809.40', name: 'Disc', listPrice: '0.95'},
  ];

  test.each([
    ['nothing unusual', 'SKU,Name,Price\n0287/1,Pad,1678.73\n1809.40,Disc,0.95'],
    [
      'a byte-order mark, semicolons and currency signs',
      '\ufeffCódigo;Descripción;Precio\r\n0287/1;Pad;$ 1678,73\r\n1809.40;Disc;$ 0,95\r\n',
    ],
    [
      'tabs and Chinese headings',
      '产品编号\t品名\t单价（元）\n0287/1\tPad\t1,678.73\n1809.40\tDisc\t0.95',
    ],
    [
      'Russian headings with further words',
      'Наименование полное;Номер производителя;опт интернет\nPad;0287/1;1 678,73\nDisc;1809.40;0,95',
    ],
    [
      'title rows and blank rows',
      'Price list, January\n\nSKU;Name;Price\n0287/1;Pad;1678,73\n;;\n1809.40;Disc;0,95\n\n',
    ],
    [
      'headings in another case and spacing',
      ' PART  NO. ,product_name,List Price (CNY)\n0287/1\u00a0, Pad ,1678.73\n1809.40,Disc,0.95',
    ],
    [
      'a separator line and protected text',
      'sep=|\nSKU|Name|Price\n="0287/1"|Pad|1678.73\n="1809.40"|Disc|0.95',
    ],
  ])('reads a file with %s', async (_quirk, text) => {
    expect(await readValues(text)).toEqual(expected);
  });

  test('each column has its own decimal mark', async () => {
    expect(
      await readValues('SKU;Name;Price;Cost\nA;Pad;0,95;0.50\nB;Disc;1,250;1.250'),
    ).toMatchObject([{}, {listPrice: '1.25', unitCost: '1.25'}]);
  });

  test('a file without headings is mapped by position', async () => {
    const mapping = [
      {field: 'sku' as const, columnIndex: 1},
      {field: 'name' as const, columnIndex: 0},
    ];
    expect(await readValues('Pad,A\nDisc,B', {headingRowNumber: 0, mapping})).toEqual([
      {sku: 'A', name: 'Pad'},
      {sku: 'B', name: 'Disc'},
    ]);
  });

  test('a length in another unit is not suggested as centimeters', async () => {
    expect(await readValues('SKU,Name,Length (mm),Width (cm)\nA,Pad,500,40')).toEqual([
      {sku: 'A', name: 'Pad', widthCm: '40'},
    ]);
  });

  test('commas separate OEM numbers but not vehicles', async () => {
    expect(
      await readValues('SKU,Name,OEM,Vehicles\nA,Pad,"4E0615301, 1813.E2","Golf 1,6; Polo"'),
    ).toMatchObject([{oemNumbers: ['4E0615301', '1813.E2'], vehicleModels: ['Golf 1,6', 'Polo']}]);
  });

  test('a long list of vehicles is split at runs of spaces', async () => {
    const vehicleModels = Array.from(
      {length: 12},
      (_, index) => `Golf 1.6 TDI from 20${index + 10}`,
    );
    expect(
      await readValues(`SKU,Name,Vehicles\nA,Belt,${vehicleModels.join('   ')}`),
    ).toMatchObject([{vehicleModels}]);
  });

  test('a price column in another currency is pointed out', async () => {
    expect((await readFile('SKU,Name,Price,Cost\nA,Pad,$5,¥20')).foreignColumns).toEqual([
      {heading: 'Price', sign: '$'},
    ]);
  });
});

describe('an ambiguous number', () => {
  const text = 'SKU;Name;Price\nA;Pad;1.250\nB;Disc;80';

  test('is asked about, and no row is read', async () => {
    expect(await readFile(text)).toMatchObject({
      numberQuestions: [{field: 'listPrice', heading: 'Price', sample: '1.250'}],
      rows: [],
    });
  });

  test.each([
    ['.', '1.25'],
    [',', '1250.00'],
  ] as const)('follows the answer "%s"', async (decimalMark, listPrice) => {
    const mapping = (await readFile(text)).mapping.map(column => ({...column, decimalMark}));
    expect(await readValues(text, {mapping})).toMatchObject([{listPrice}, {listPrice: '80.00'}]);
  });
});

describe('a row with an error', () => {
  test('has the number that the spreadsheet shows', async () => {
    expect(await readProblems('Title\n\nSKU,Name\nA,"Two\nlines"\n\nB,')).toMatchObject([
      {rowNumber: 6, code: 'importExport.emptyCell'},
    ]);
  });

  test('names the column and the text that is not a number', async () => {
    expect(await readProblems('p_id,name,price_a\nA,Pad,外匯')).toMatchObject([
      {code: 'importExport.notANumber', cell: {heading: 'price_a', text: '外匯'}},
    ]);
  });

  test.each([
    ['1,11811E+12;Pad;;5', 'importExport.damagedCode'],
    ['A;Pad;1,11811E+12;5', 'importExport.damagedCode'],
    [';;;10 717 237.10', 'importExport.totalsRow'],
    ['Total:;2;;10', 'importExport.totalsRow'],
    ['SKU;Name;OEM;Price', 'importExport.repeatedHeadings'],
    ['A;Pad;front;123;5', 'importExport.extraCells'],
    ['A;Pad;;-5', 'core.invalidInput'],
  ])('%s is reported as %s', async (row, code) => {
    expect(await readProblems(`SKU;Name;OEM;Price\n${row}`)).toMatchObject([{rowNumber: 2, code}]);
  });
});

describe('encodings', () => {
  const buildFile = (nameHex: string) =>
    encodeFile(Buffer.concat([Buffer.from('SKU,Name\nA,'), Buffer.from(nameHex, 'hex')]));

  test('text that is not UTF-8 is refused, not guessed', () =>
    expectRefusal(readFile(buildFile('d6d0cec4')), 'importExport.wrongEncoding', {
      encoding: 'UTF-8',
    }));

  test.each([
    ['GB18030', 'd6d0cec4', '中文'],
    ['Big5', 'a4a4a4e5', '中文'],
    ['Windows-1251', 'c4e8f1ea', 'Диск'],
    ['Windows-1252', 'd66c', 'Öl'],
  ] as const)('%s is read when it is chosen', async (encoding, nameHex, name) => {
    expect(await readValues(buildFile(nameHex), {encoding})).toEqual([{sku: 'A', name}]);
  });

  test('UTF-16 is read when it is chosen', async () => {
    const file = encodeFile(Buffer.from('\ufeffSKU\tName\r\nA\t中文', 'utf16le'));
    expect(await readValues(file, {encoding: 'UTF-16'})).toEqual([{sku: 'A', name: '中文'}]);
  });
});

describe('a workbook', () => {
  test('has typed numbers, which raise no question', async () => {
    const file = await buildWorkbook({
      Parts: [
        ['SKU', 'Name', 'Price', 'Cost'],
        [1118110000123, 'Pad', 1.125, 10 / 3],
      ],
    });
    expect(await readValues(file)).toEqual([
      {sku: '1118110000123', name: 'Pad', listPrice: '1.125', unitCost: '3.3333'},
    ]);
  });

  test('has lists that are split at line breaks', async () => {
    const file = await buildWorkbook({
      Parts: [
        ['Código', 'Equivalencias'],
        ['A', 'SKF\u00a0VKMA 01000\u00a0\nINA 530000110'],
      ],
    });
    expect(await readValues(file, {mode: 'update'})).toEqual([
      {sku: 'A', oemNumbers: ['SKF VKMA 01000', 'INA 530000110']},
    ]);
  });

  test('reports a part number that became a date, under its row number', async () => {
    const file = await buildWorkbook({
      Parts: [[], [], ['SKU', 'Name'], [], [new Date('2027-03-15'), 'Pad']],
    });
    expect(await readProblems(file)).toMatchObject([
      {rowNumber: 5, code: 'importExport.codeIsDate'},
    ]);
  });

  test('is read from the chosen sheet', async () => {
    const file = await buildWorkbook({
      Cover: [['Price list']],
      Parts: [
        ['SKU', 'Name'],
        ['A', 'Pad'],
      ],
    });
    expect(await readValues(file, {sheetName: 'Parts'})).toEqual([{sku: 'A', name: 'Pad'}]);
  });
});

test.each([
  ['importExport.noRows', () => encodeFile('')],
  ['importExport.brokenQuotes', () => encodeFile('SKU,Name\nA,"Pad\nB,Disc')],
  [
    'importExport.tooManyRows',
    () => encodeFile(`SKU,Name${'\nA,Pad'.repeat(FILE_LIMITS.rows + 1)}`),
  ],
  ['importExport.tooManyColumns', () => encodeFile('a,'.repeat(FILE_LIMITS.columns + 1))],
  ['core.fileTooLarge', () => encodeFile(Buffer.alloc(FILE_LIMITS.bytes + 1))],
  ['importExport.unreadableWorkbook', () => encodeFile('SKU,Name', 'parts.xls')],
  [
    'importExport.workbookTooLarge',
    () =>
      encodeFile(
        zipSync({'sheet.xml': new Uint8Array(FILE_LIMITS.unpackedBytes + 1)}, {level: 1}),
        'parts.xlsx',
      ),
  ],
])('a whole file is refused with %s', (code, buildFile) =>
  expectRefusal(readFile(buildFile()), code),
);
