import {decodeRecord, encodeRecord} from '../../functions/core/recordEncoding';

const ORDER = {id: 'order', note: '["text"]', lines: [{name: '刹车片 "A"', unitCost: null}]};

test('only the declared fields are stored as JSON text', () => {
  expect(encodeRecord('orders', ORDER)).toEqual({...ORDER, lines: JSON.stringify(ORDER.lines)});
});

test('decoding restores an encoded record', () => {
  expect(decodeRecord('orders', encodeRecord('orders', ORDER))).toStrictEqual(ORDER);
});
