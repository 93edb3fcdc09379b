import fc from 'fast-check';
import {normalizeSearchText} from '../../domain/core/searchText';
import {
  getMatchStatus,
  matchInquiry,
  MAX_INQUIRY_LENGTH,
} from '../../domain/quotes/inquiry/matchInquiry';
import {expectAppError} from '../support/expectRefusal';

const PART_NUMBERS = {
  pad: ['BP-1210', '04465-02220', '04465-02221'],
  filter: ['OF-0915', '90915-YZZE1'],
  coatedDisc: ['BD-3120', '1K0 615 301 AB'],
  plainDisc: ['BD-3121', '1K0 615 301 AB'],
  bosch: ['0 986 494 046', '1 987 432 003', '2 418 455 122'],
  link: ['5Q0 411 315'],
  peugeot: ['1809.40'],
  trw: ['GDB3425'],
  numeric: ['200'],
  sixDigits: ['986494'],
  short: ['OF-1'],
  long: ['OF-1200'],
  bearing: ['MB204417'],
  oversizeBearing: ['MB204417 25'],
  grease: ['GREASE'],
};

function findProductIds(text: string) {
  return Object.entries(PART_NUMBERS)
    .filter(([, numbers]) => numbers.map(normalizeSearchText).includes(normalizeSearchText(text)))
    .map(([id]) => id);
}

function readLines(...rows: string[]) {
  return matchInquiry(rows.join('\n'), findProductIds).lines.map(line => [
    line.partNumber,
    line.quantity,
    getMatchStatus(line),
  ]);
}

const PAD = ['04465-02220', 200, 'matched'];
const FILTER = ['90915-YZZE1', 1000, 'matched'];
const UNKNOWN = ['58101-1RA00', 150, 'unknown'];

describe('a line of an email or chat', () => {
  test.each([
    '04465-02220 200',
    '04465-02220 x200',
    '04465-02220 X 200',
    '04465-02220x200',
    '04465-02220*200',
    '04465-02220 × 200',
    '04465-02220 - 200 pcs',
    '04465-02220, 200PCS.',
    '04465-02220,200',
    '04465-02220;Brake pad;200',
    '04465-02220 qty: 200',
    '200 04465-02220',
    '200 x 04465-02220',
    '200 sets of 04465-02220',
    '3. 04465-02220 200',
    '3.\t04465-02220 x200',
    '(3) 04465-02220 200',
    '• 04465-02220: 200',
    '04465-02220 brake pad Corolla 2015 200',
    '04465-02220 Corolla ZRE152 1.8L 2008-2013 200 sets',
    '04465-02220, Corolla ZRE152, 200 pcs',
    '04465-02220 200 @ 5',
    '04465-02220 200 4.90',
    '04465-02220 / 04465-02221 200 pcs',
    'Hi Amy, pls quote OEM 04465-02220, we need 200 pcs within 30 days',
    '[10:32, 07/01/2027] Omar: 04465-02220 200',
    '07/01/2027, 10:32 - Omar: 04465-02220 200',
    '1、刹车片04465-02220要200套',
    '04465-02220，数量：２００',
  ])('%s', text => {
    expect(readLines(text)).toEqual([PAD]);
  });

  test.each(['1,000', '1.000', '1000', 'x1,000', '1,000 pcs', '1000个'])(
    'reads the quantity %s',
    quantity => {
      expect(readLines(`90915-YZZE1 ${quantity}`)).toEqual([FILTER]);
    },
  );

  test.each([
    '04465-02220 x200, 58101-1RA00 x150 and 90915-YZZE1 x1,000',
    '04465-02220 200 58101-1RA00 150 90915-YZZE1 1000',
    'We need 200 pcs 04465-02220, 150 pcs 58101-1RA00 and 1,000 pcs 90915-YZZE1.',
    '04465-02220 200套，58101-1RA00 150套，还有90915-YZZE1 1000个',
  ])('finds every part in "%s"', text => {
    expect(readLines(text)).toEqual([PAD, UNKNOWN, FILTER]);
  });

  test.each(['90915 yzze1', '９０９１５－ＹＺＺＥ１', '1809.40', 'gdb 3425', 'GREASE'])(
    'keeps the spelling %s',
    partNumber => {
      expect(readLines(`${partNumber} 40 pcs`)).toEqual([[partNumber, 40, 'matched']]);
    },
  );

  test('takes a quantity from the next message', () => {
    expect(readLines('04465-02220', '200 pcs')).toEqual([PAD]);
  });

  test('keeps a request that has no part number', () => {
    expect(readLines('Wiper blades for Hilux, 300 pcs')).toEqual([
      ['Wiper blades for Hilux', 300, 'unknown'],
    ]);
  });

  test.each([' ', '.'])('removes row numbers followed by "%s"', separator => {
    expect(readLines(`1${separator}04465-02220 200`, `2${separator}58101-1RA00 150`)).toEqual([
      PAD,
      UNKNOWN,
    ]);
  });

  test.each(['04465-02220 10 cartons', '04465-02220 200 300', '04465-02220 2k'])(
    'leaves the quantity of "%s" open',
    text => {
      expect(readLines(text)).toEqual([['04465-02220', null, 'matched']]);
    },
  );
});

describe('a number with spaces', () => {
  test.each([
    ['0 986 494 046', ['0 986 494 046', null, 'matched']],
    ['0 986 494 046 200', ['0 986 494 046', 200, 'matched']],
    ['0 986 494 046 x 200', ['0 986 494 046', 200, 'matched']],
    ['50 0 986 494 046', ['0 986 494 046', 50, 'matched']],
    ['VW 5Q0 411 315 60', ['5Q0 411 315', 60, 'matched']],
    ['MB204417 25 x40', ['MB204417 25', 40, 'matched']],
    ['MB204417 25 400', ['MB204417 25', 400, 'matched']],
    ['MB204417 25', ['MB204417 25', null, 'choose']],
    ['0 986 494 146', ['0 986 494 146', null, 'unknown']],
    ['0 986 494 146 80 pcs', ['0 986 494 146', 80, 'unknown']],
    ['A 000 420 30 20', ['A 000 420 30 20', null, 'unknown']],
    ['90915 10001', ['90915 10001', null, 'unknown']],
    ['5Q0 411 315 kit', ['5Q0 411 315', null, 'matched']],
    ['04465-02220 1 200 pcs', ['04465-02220', null, 'matched']],
    ['04465-02220 1 000', ['04465-02220', null, 'matched']],
  ])('%s is not split into a quantity', (text, expected) => {
    expect(readLines(text)).toEqual([expected]);
  });

  test('keeps first groups that look like row numbers', () => {
    expect(readLines('1 987 432 003', '2 418 455 122').map(([partNumber]) => partNumber)).toEqual([
      '1 987 432 003',
      '2 418 455 122',
    ]);
  });
});

describe('an uncertain match', () => {
  test('offers every product that shares an OEM number', () => {
    expect(matchInquiry('1K0615301AB 80', findProductIds).lines).toMatchObject([
      {candidateIds: ['coatedDisc', 'plainDisc'], quantity: 80},
    ]);
  });

  test('asks before ignoring a suffix', () => {
    expect(readLines('5Q0 411 315 C 60')).toEqual([['5Q0 411 315 C', 60, 'choose']]);
  });

  test('asks when the last group may be a quantity or part of another SKU', () => {
    expect(readLines('OF-1 200')).toEqual([['OF-1 200', null, 'choose']]);
  });
});

describe('a spreadsheet', () => {
  test.each([
    ['part and quantity', '04465-02220\t200', '58101-1RA00\t150', '90915-YZZE1\t1,000'],
    ['quantity first', '200\t04465-02220', '150\t58101-1RA00', '1000\t90915-YZZE1'],
    [
      'row numbers, years and prices',
      '1\tPad\t04465-02220\t2015\t200\t5.00',
      '2\tPad\t58101-1RA00\t2012\t150\t6.00',
      '3\tFilter\t90915-YZZE1\t2018\t1000\t0.90',
    ],
    [
      'headings, a title and a total',
      'Inquiry',
      'No.\tQty/carton\tTarget price\tQty\tOEM No.',
      '1\t20\t5\t200.00\t04465-02220',
      '\t\t',
      '2\t20\t6\t150.00\t58101-1RA00',
      '3\t50\t1\t1,000.00\t90915-YZZE1',
      'Total\t\t\t1350\t',
    ],
    [
      'Chinese headings',
      '序号\t品名\tOE号\t数量',
      '1\t刹车片\t04465-02220\t200套',
      '2\t刹车片\t58101-1RA00\t150套',
      '3\t机滤\t90915-YZZE1\t1000个',
    ],
    [
      'comma-separated values',
      'Part number,Qty',
      '04465-02220,200',
      '58101-1RA00,150',
      '90915-YZZE1,"1,000"',
    ],
    [
      'a text table',
      '| OEM | Qty |',
      '|---|---|',
      '| 04465-02220 | 200 |',
      '| 58101-1RA00 | 150 |',
      '| 90915-YZZE1 | 1000 |',
    ],
    [
      'an unbalanced quotation mark',
      '04465-02220\t"Front pad\t200',
      '58101-1RA00\tPad\t150',
      '90915-YZZE1\tFilter\t1000',
    ],
    [
      'two tables',
      'OEM\tQty',
      '04465-02220\t200',
      'Qty\tOEM',
      '150\t58101-1RA00',
      '1000\t90915-YZZE1',
    ],
  ])('with %s', (_description, ...rows) => {
    expect(readLines(...rows)).toEqual([PAD, UNKNOWN, FILTER]);
  });

  test('matches a cell that holds alternative numbers', () => {
    expect(readLines('"04465-99999\n04465-02220"\t200')).toEqual([
      ['04465-99999 / 04465-02220', 200, 'matched'],
    ]);
  });

  test('keeps a row that has only a description', () => {
    expect(readLines('OEM\tName\tQty', '04465-02220\tPad\t200', '\tWiper blade\t30')).toEqual([
      PAD,
      ['Wiper blade', 30, 'unknown'],
    ]);
  });

  test('leaves quantities open when two unheaded columns could hold them', () => {
    expect(
      readLines('04465-02220\t200\t5', '90915-YZZE1\t500\t1').map(([, quantity]) => quantity),
    ).toEqual([null, null]);
  });
});

describe('a whole inquiry', () => {
  test('reports greetings and signatures separately', () => {
    const otherTexts = [
      'Sent: 07/01/2027 10:32',
      'Dear Amy,',
      'Best regards',
      'Tel: +971 4 555 0142',
    ];
    const {lines, otherRows} = matchInquiry(
      [...otherTexts, '04465-02220 x200'].join('\r\n'),
      findProductIds,
    );
    expect([lines.length, otherRows.map(row => row.text)]).toEqual([1, otherTexts]);
  });

  test('keeps every part in the order of the buyer', () => {
    const request = fc.record({
      partNumber: fc.constantFrom(
        '04465-02220',
        '0 986 494 046',
        '1K0 615 301 AB',
        '58101-1RA00',
        '34 11 6 764 540',
      ),
      quantity: fc.integer({min: 1, max: 50_000}),
      format: fc.constantFrom('P xQ', 'P Q pcs', 'Q pcs P', 'P 数量Q', '- P, qty Q'),
    });
    fc.assert(
      fc.property(fc.array(request, {maxLength: 8}), requests => {
        const rows = requests.map(({partNumber, quantity, format}) =>
          format.replace('Q', String(quantity)).replace('P', partNumber),
        );
        expect(readLines(...rows).map(line => line.slice(0, 2))).toEqual(
          requests.map(({partNumber, quantity}) => [partNumber, quantity]),
        );
      }),
    );
  });

  test('refuses more than 500 lines', () => {
    expectAppError(
      () => matchInquiry('BP-1210 x2\n'.repeat(501), findProductIds),
      'quotes.tooManyLines',
      {limit: 500},
    );
  });

  test('refuses oversized text', () => {
    expectAppError(
      () => matchInquiry('1'.repeat(MAX_INQUIRY_LENGTH + 1), findProductIds),
      'quotes.inquiryTooLong',
    );
  });
});
