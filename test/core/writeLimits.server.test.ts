import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {expectRefusal} from '../support/expectRefusal';

test.each([
  ['a document above 1 MiB', 1, 1_100_000],
  ['a commit above 10 MiB', 12, 900_000],
])('%s is refused and nothing is written', async (_name, documentCount, byteCount) => {
  const company = await SimulatedCompany.create();
  const transaction = runCompanyTransaction(
    company.environment,
    {companyId: company.id, actorId: null},
    async ({store}) =>
      range(documentCount).map(() =>
        store.create('mediaBlobs', {contentType: 'image/png', base64: 'A'.repeat(byteCount)}),
      ),
  );
  await expectRefusal(transaction, 'core.tooLarge');
  expect(await company.readRecords('mediaBlobs')).toEqual([]);
});
