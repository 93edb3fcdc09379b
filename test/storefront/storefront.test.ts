import {range} from 'es-toolkit';
import {formatInquiryText} from '../../domain/leads/inquiryText';
import {matchInquiry} from '../../domain/quotes/inquiry/matchInquiry';
import {appendToInquiryLog, INQUIRY_LIMITS, readPastedList} from '../../domain/storefront/inquiry';
import {
  buildSearchPrefixes,
  MAX_PREFIXES_PER_LISTING,
  takeIndexBatch,
  toSearchPrefix,
} from '../../domain/storefront/search';
import {suggestSlug} from '../../domain/storefront/settings';

const HOUR_MS = 60 * 60 * 1000;

const DISC = {
  sku: 'BD-3120',
  name: 'Front brake disc',
  oemNumbers: ['1K0 615 301 AB', 'A 005 420 07 20', '204 421 12 12'],
  vehicleModels: ['Škoda Octavia 1Z', '丰田卡罗拉'],
};

const OVERSIZED_PART = {
  ...DISC,
  oemNumbers: range(500).map(index => `${index}-${'7'.repeat(40)}`),
  vehicleModels: range(500).map(index => `V${index} ${'long model name '.repeat(5)}`),
};

describe('search', () => {
  const isFound = (text: string, part = DISC) =>
    buildSearchPrefixes(part).includes(toSearchPrefix(text));

  test.each([
    '1k0615301ab',
    '1K0-615.3',
    '１Ｋ０ ６１５',
    '615301',
    '3120',
    'bd 31',
    'skoda oct',
    'Octavia',
    'brake disc',
    '卡罗拉',
    '0054200720',
    'A2044211212',
  ])('finds a part by "%s"', text => expect(isFound(text)).toBe(true));

  test.each(['15301', '1K0 615 302', '---'])('does not find a part by "%s"', text => {
    expect(isFound(text)).toBe(false);
  });

  test('caps the prefixes of an oversized part', () => {
    expect(buildSearchPrefixes(OVERSIZED_PART)).toHaveLength(MAX_PREFIXES_PER_LISTING);
  });

  test('still finds an oversized part by the start of its last vehicle', () => {
    expect(isFound('V499 long', OVERSIZED_PART)).toBe(true);
  });

  test('an oversized part is a batch of its own', () => {
    expect(takeIndexBatch([OVERSIZED_PART, DISC])).toEqual([OVERSIZED_PART]);
  });
});

describe('a pasted list', () => {
  test.each([
    '04465-02220, 200',
    '04465-02220,200',
    '04465-02220\t200',
    '04465-02220，200',
    '\r\n04465-02220 ; 200 \r\n\r\n',
  ])('has the quantity of %j split off', text =>
    expect(readPastedList(text)).toEqual([{text: '04465-02220', quantity: 200}]),
  );

  test.each([
    'A 005 420 07 20',
    'Corolla pads, 2010',
    '93176114, 1605824',
    '04465-02220 1,200',
    '1\t04465-02220\t200',
  ])('keeps the ambiguous row %j as written', text =>
    expect(readPastedList(text)).toEqual([{text, quantity: null}]),
  );
});

test.each([
  '04465-02220, 200\n1605824, 80',
  '04465-02220 200 pcs\n1605824 x 80',
  '1\t04465-02220\tPads\t200\n2\t1605824\tDisc\t80',
  '200\t04465-02220\n80\t1605824',
  'Name\tOEM\tQty\nPads\t04465-02220\t200\nDisc\t1605824\t80',
  'OEM;Name;Qty\n04465-02220;Pads;200\n1605824;Disc;80',
  'OEM,Name,Qty\n04465-02220,Pads,200\n1605824,Disc,80',
])('a basket line and the pasted list %j both reach the Fast quote', pastedList => {
  const expected = [
    {candidateIds: ['BP-1210'], quantity: 40},
    {candidateIds: ['04465-02220'], quantity: 200},
    {candidateIds: ['1605824'], quantity: 80},
  ];
  const findProductIds = (partNumber: string) =>
    expected.flatMap(line => line.candidateIds).filter(id => id === partNumber);
  const text = formatInquiryText([{text: 'BP-1210', quantity: 40}, ...readPastedList(pastedList)]);
  expect(matchInquiry(text, findProductIds).lines).toMatchObject(expected);
});

test('a basket quantity that resembles a year reaches the Fast quote', () => {
  const text = formatInquiryText([{text: 'BP-1210', quantity: 2020}]);
  expect(matchInquiry(text, () => []).lines).toMatchObject([
    {partNumber: 'BP-1210', quantity: 2020},
  ]);
});

describe('rate limits', () => {
  const buildLog = (length: number, getSender: (index: number) => string) =>
    range(length).map(index => ({senderHash: getSender(index), sentAt: 0}));

  test('a sender at the limit may send again after an hour', () => {
    const log = buildLog(INQUIRY_LIMITS.perSenderPerHour, () => 'a');
    expect(appendToInquiryLog(log, 'a', HOUR_MS - 1)).toBeNull();
    expect(appendToInquiryLog(log, 'a', HOUR_MS)).toEqual([{senderHash: 'a', sentAt: HOUR_MS}]);
  });

  test('one sender does not block another', () => {
    expect(
      appendToInquiryLog(
        buildLog(INQUIRY_LIMITS.perSenderPerHour, () => 'a'),
        'b',
        1,
      ),
    ).not.toBeNull();
  });

  test('many senders together reach the storefront limit', () => {
    expect(
      appendToInquiryLog(buildLog(INQUIRY_LIMITS.perStorefrontPerHour, String), 'new', 1),
    ).toBeNull();
  });
});

test('a slug is suggested from the Latin words of the company name', () => {
  expect(suggestSlug('宁波 Pièces Auto Co., Ltd.')).toBe('pieces-auto-co-ltd');
});
