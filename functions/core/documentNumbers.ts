import type {CompanyContext} from './context';

/** Returns the next gapless number for `prefix`, such as "SO-0140". Costs one read, so start it beside other reads. */
export async function allocateNumber({store}: CompanyContext, prefix: string): Promise<string> {
  await store.find('counters', prefix);
  // Concurrent calls resume from the same read, so take the counter's current state synchronously.
  const counter = store.peek('counters', prefix);
  const lastValue = (counter?.lastValue ?? 0) + 1;
  if (counter) {
    store.update('counters', prefix, {lastValue});
  } else {
    store.create('counters', {id: prefix, lastValue});
  }
  return `${prefix}-${String(lastValue).padStart(4, '0')}`;
}
