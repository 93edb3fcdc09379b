import type {Finding} from './findings';
import type {CheckPage, CheckPosition} from './operations';

export const MAX_LISTED_FINDINGS = 50;

/** The pages of one check so far. */
export interface CheckProgress {
  /** The first MAX_LISTED_FINDINGS of `findingCount`. */
  findings: Finding[];
  findingCount: number;
  checkedCount: number;
  totalCount: number;
  /** Null once the check has finished. */
  nextPosition: CheckPosition | null;
}

export const INITIAL_PROGRESS: CheckProgress = {
  findings: [],
  findingCount: 0,
  checkedCount: 0,
  totalCount: 0,
  nextPosition: {scanIndex: 0},
};

export function addCheckPage(progress: CheckProgress, page: CheckPage): CheckProgress {
  return {
    findings: [...progress.findings, ...page.findings].slice(0, MAX_LISTED_FINDINGS),
    findingCount: progress.findingCount + page.findings.length,
    checkedCount: progress.checkedCount + page.checkedCount,
    totalCount: page.totalCount ?? progress.totalCount,
    nextPosition: page.nextPosition,
  };
}
