import {orderBy} from 'es-toolkit';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {ProductIds} from './catalog';
import type {CustomerIds} from './customers';

export interface Demo {
  company: SimulatedCompany;
  productIds: ProductIds;
  customerIds: CustomerIds;
}

/** A sequence of operations. It yields how many days ago its next part happens. */
export type Scenario = AsyncGenerator<number, void>;

/** Interleaves `scenarios` by date, so that document numbers and stock movements are in chronological order. */
export async function runTimeline(company: SimulatedCompany, scenarios: Scenario[]): Promise<void> {
  let queue: {scenario: Scenario; daysAgo: number}[] = [];

  async function runNextPart(scenario: Scenario): Promise<void> {
    const step = await scenario.next();
    if (!step.done) {
      queue = orderBy([...queue, {scenario, daysAgo: step.value}], ['daysAgo'], ['desc']);
    }
  }

  for (const scenario of scenarios) {
    await runNextPart(scenario);
  }
  for (let next = queue.shift(); next; next = queue.shift()) {
    company.setDaysAgo(next.daysAgo);
    await runNextPart(next.scenario);
  }
}
