import {useEffect, useState} from 'react';
import {CHECK_NAMES, type CheckName} from '../../../domain/integrity/operations';
import {
  addCheckPage,
  INITIAL_PROGRESS,
  type CheckProgress,
} from '../../../domain/integrity/progress';
import {useApi} from '../../api/ApiClient';

export interface DataCheck {
  status: 'idle' | 'running' | 'paused' | 'finished';
  /** Holds the checks that have received a page. */
  results: Partial<Record<CheckName, CheckProgress>>;
  /** The first unfinished check. */
  currentCheck: CheckName | undefined;
  /** Why the run paused by itself. */
  error: unknown;
  /** Continues a paused run, and otherwise starts a new one. */
  startRun: () => void;
  pauseRun: () => void;
}

/** Requests one page after another while the run is active and its screen is mounted. */
export function useDataCheck(): DataCheck {
  const api = useApi();
  const [results, setResults] = useState<DataCheck['results']>({});
  const [mode, setMode] = useState<'idle' | 'running' | 'paused'>('idle');
  const [error, setError] = useState<unknown>(null);
  const currentCheck = CHECK_NAMES.find(check => results[check]?.nextPosition !== null);

  useEffect(() => {
    const progress = currentCheck && (results[currentCheck] ?? INITIAL_PROGRESS);
    if (mode !== 'running' || !currentCheck || !progress?.nextPosition) {
      return;
    }
    let isCurrent = true;
    api.call('integrity.checkPage', {check: currentCheck, ...progress.nextPosition}).then(
      page => isCurrent && setResults({...results, [currentCheck]: addCheckPage(progress, page)}),
      (reason: unknown) => {
        if (isCurrent) {
          setError(reason);
          setMode('paused');
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [api, currentCheck, mode, results]);

  return {
    status: currentCheck ? mode : 'finished',
    results,
    currentCheck,
    error,
    startRun() {
      if (!currentCheck) {
        setResults({});
      }
      setError(null);
      setMode('running');
    },
    pauseRun: () => setMode('paused'),
  };
}
