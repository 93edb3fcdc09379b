import dayjs from 'dayjs';
import {SimulatedCompany, type CompanyOptions} from '../company/SimulatedCompany';
import {STAFF_KEYS} from '../company/staff';
import {addWarehouse} from '../scenarios/stock';
import {createCatalog} from './catalog';
import {createCustomers} from './customers';
import {createOrderScenarios} from './orders';
import {createPipelineScenarios} from './pipeline';
import {createProductionScenarios} from './production';
import {runPurchasing} from './purchasing';
import {createRoutes} from './routes';
import {createStorefront} from './storefront';
import {runTimeline} from './timeline';

const HISTORY_DAYS = 120;

/** Builds a brake, filter and suspension exporter through the real operations, with work waiting for every role. */
export async function buildDemoCompany(options: CompanyOptions = {}): Promise<SimulatedCompany> {
  const company = await SimulatedCompany.create({
    ...options,
    startTime: dayjs().subtract(HISTORY_DAYS, 'day').valueOf(),
  });
  for (const key of STAFF_KEYS) {
    await company.getIdentity(key);
  }
  await addWarehouse(company, 'Port depot');
  const demo = {
    company,
    productIds: await createCatalog(company),
    customerIds: await createCustomers(company),
  };
  await createRoutes(demo);
  await runTimeline(company, [
    ...createOrderScenarios(demo),
    ...createProductionScenarios(demo),
    ...createPipelineScenarios(demo),
    runPurchasing(demo),
  ]);
  company.setDaysAgo(0);
  await createStorefront(demo);
  return company;
}
