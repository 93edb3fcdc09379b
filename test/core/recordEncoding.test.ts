import {decodeRecord, encodeRecord} from '../../functions/core/recordEncoding';

const ORDER = {id: 'order', note: '["text"]', lines: [{name: '刹车片 "A"', unitCost: null}]};

test('only the declared fields are stored as JSON text', () => {
  expect(encodeRecord('orders', ORDER)).toEqual({
    id: 'order',
    note: '["text"]',
    json: JSON.stringify({lines: ORDER.lines}),
  });
});

test('decoding restores an encoded record', () => {
  expect(decodeRecord(encodeRecord('orders', ORDER))).toEqual(ORDER);
});
