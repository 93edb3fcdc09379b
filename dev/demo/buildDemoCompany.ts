import {SimulatedCompany, type CompanyOptions} from '../company/SimulatedCompany';
import {STAFF_KEYS} from '../company/staff';
import {createCatalog} from './catalog';
import {createCustomers} from './customers';
import {createOrderScenarios} from './orders';
import {createPipelineScenarios} from './pipeline';
import {createProductionScenarios} from './production';
import {runPurchasing} from './purchasing';
import {createRoutes} from './routes';
import {runAdministration, saveSettings} from './settings';
import {runPortDepot} from './stock';
import {createStorefront} from './storefront';
import {DEMO_TIME_ZONE, getWorkingTime, runTimeline} from './timeline';

const HISTORY_DAYS = 120;

/** Builds a brake, filter and suspension exporter through the real operations, with work waiting for every role. */
export async function buildDemoCompany(options: CompanyOptions = {}): Promise<SimulatedCompany> {
  const company = await SimulatedCompany.create({
    ...options,
    timeZone: DEMO_TIME_ZONE,
    startTime: getWorkingTime(HISTORY_DAYS),
  });
  for (const key of STAFF_KEYS) {
    await company.getIdentity(key);
  }
  await saveSettings(company);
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
    runPortDepot(demo),
    runAdministration(demo),
  ]);
  company.setDaysAgo(0);
  await createStorefront(demo);
  return company;
}
