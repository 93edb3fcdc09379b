import {ageReceivables} from '../../domain/collections/aging';
import {EXPORT_LISTS} from '../../domain/importExport/exportLists';

test('capped aged receivables are refused', () => {
  const reply = {...ageReceivables([], [], '2027-01-08'), isCapped: true};
  expect(() => EXPORT_LISTS.agedReceivables.getRows?.(reply)).toThrow(
    expect.objectContaining({code: 'importExport.receivablesCapped'}),
  );
});
