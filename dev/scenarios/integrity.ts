import type {Finding} from '../../domain/integrity/findings';
import {CHECK_NAMES, type CheckName} from '../../domain/integrity/operations';
import {addCheckPage, INITIAL_PROGRESS, type CheckProgress} from '../../domain/integrity/progress';
import type {SimulatedCompany} from '../company/SimulatedCompany';

/** Runs every page of one consistency check as the Admin. */
export async function runCheck(
  company: SimulatedCompany,
  check: CheckName,
): Promise<CheckProgress> {
  let progress = INITIAL_PROGRESS;
  while (progress.nextPosition) {
    const page = await company.call('admin', 'integrity.checkPage', {
      check,
      ...progress.nextPosition,
    });
    progress = addCheckPage(progress, page);
  }
  return progress;
}

/** Returns the findings of all consistency checks. */
export async function listFindings(company: SimulatedCompany): Promise<Finding[]> {
  const results = await Promise.all(CHECK_NAMES.map(check => runCheck(company, check)));
  return results.flatMap(result => result.findings);
}
