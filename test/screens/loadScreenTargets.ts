import assert from 'node:assert';
import dayjs from 'dayjs';
import {memoize, once, sortBy} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {DEMO_EMAIL_DOMAIN, getStaffEmail} from '../../dev/company/staff';
import {ensureDemoCompany, findCompanyId} from '../../dev/demo/ensureDemoCompany';
import {getEmulatorEnvironment} from '../../dev/server/environment';
import {addDays, CALENDAR_DATE_FORMAT} from '../../domain/core/dates';
import type {CollectionName} from '../../domain/registry/records';
import {createReadOnlyStore} from '../../functions/core/readOnlyStore';
import type {ScreenName} from '../../src/navigation/types';
import {CATALOG_ENTRIES} from './catalog';
import type {RecordFinder} from './examples';

const EMAIL_DOMAINS = {demo: DEMO_EMAIL_DOMAIN, empty: 'empty.test'};

/** A catalogue entry, resolved against the emulators' data. */
export interface ScreenTarget {
  email: string;
  screenName: ScreenName;
  params?: object;
}

async function createRecordFinder(emailDomain: string): Promise<RecordFinder> {
  const store = createReadOnlyStore(getEmulatorEnvironment(), (await findCompanyId(emailDomain))!);
  const readRecords = memoize(async (collection: CollectionName) =>
    sortBy(await store.query(collection, {}), ['createdAt']),
  );
  const today = dayjs().format(CALENDAR_DATE_FORMAT);

  async function findRecord(collection: CollectionName, equalFields: object = {}) {
    const match = (await readRecords(collection)).find(record => isMatch(record, equalFields));
    assert(match, `No record in ${collection} matches ${JSON.stringify(equalFields)}`);
    return match;
  }

  return {
    findRecord: findRecord as RecordFinder['findRecord'],
    findProductId: async sku => (await findRecord('products', {sku})).id,
    period: {from: addDays(today, -180), to: addDays(today, 1)},
  };
}

/** Returns the targets by entry id. The companies are built on first use and then shared, so callers must not change them. */
export const loadScreenTargets = once(async (): Promise<Record<string, ScreenTarget>> => {
  await ensureDemoCompany();
  if (!(await findCompanyId(EMAIL_DOMAINS.empty))) {
    await SimulatedCompany.create({emailDomain: EMAIL_DOMAINS.empty});
  }
  const finders = {
    demo: await createRecordFinder(EMAIL_DOMAINS.demo),
    empty: await createRecordFinder(EMAIL_DOMAINS.empty),
  };
  const targets = CATALOG_ENTRIES.map(async ({id, company, staffKey, screenName, loadParams}) => [
    id,
    {
      email: getStaffEmail(staffKey, EMAIL_DOMAINS[company]),
      screenName,
      params: await loadParams?.(finders[company]),
    },
  ]);
  return Object.fromEntries(await Promise.all(targets));
});
