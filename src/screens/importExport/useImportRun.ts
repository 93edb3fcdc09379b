import {sum, sumBy} from 'es-toolkit';
import {useState} from 'react';
import {hasErrorCode} from '../../../domain/core/errors';
import type {AcceptedRow, ImportTarget} from '../../../domain/importExport/importOperations';
import {useCommand} from '../../api/useCommand';

export interface ImportRun {
  status: 'unconfirmed' | 'running' | 'interrupted' | 'done';
  /** The rows that the server has answered for, and those of them that it saved. */
  sentCount: number;
  savedCount: number;
  /** Starts the import, or continues after the last saved batch. */
  start: () => Promise<void>;
  disabledReason: string | undefined;
}

/** Saves the batches of a preview one after another. */
export function useImportRun(
  {entity, mode, warehouseId}: ImportTarget,
  batches: AcceptedRow[][],
  onOutdated: () => void,
): ImportRun {
  const command = useCommand('importExport.saveRows');
  const [status, setStatus] = useState<ImportRun['status']>('unconfirmed');
  const [savedCounts, setSavedCounts] = useState<number[]>([]);

  async function start(): Promise<void> {
    setStatus('running');
    for (const rows of batches.slice(savedCounts.length)) {
      const outcome = await command.run({entity, mode, warehouseId, rows});
      if (outcome.status === 'failed') {
        setStatus('interrupted');
        if (hasErrorCode(outcome.error, 'importExport.previewOutdated')) {
          onOutdated();
        }
      }
      if (outcome.status !== 'done') {
        return;
      }
      setSavedCounts(counts => [...counts, outcome.result.savedCount]);
    }
    setStatus('done');
  }

  return {
    status,
    sentCount: sumBy(batches.slice(0, savedCounts.length), rows => rows.length),
    savedCount: sum(savedCounts),
    start,
    disabledReason: command.buttonProps.disabledReason,
  };
}
