import {buildDemoCompany} from '../../dev/demo/buildDemoCompany';
import {listFindings} from '../../dev/scenarios/integrity';

const TIMEOUT_MS = 600_000;

test(
  'the demo company has no findings',
  async () => {
    expect(await listFindings(await buildDemoCompany())).toEqual([]);
  },
  TIMEOUT_MS,
);
