import {uniqBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {MoneyDocRow} from '../../../domain/finance/moneyDocRow';
import type {StockDocRow} from '../../../domain/stockDocs/rows';
import {Notice} from '../../components/blocks/Notice';
import {NextSteps} from '../../components/records/NextSteps';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

interface DocumentStepsProps {
  notes: readonly StockDocRow[];
  moneyDocs?: readonly MoneyDocRow[];
}

/** Says who has the next step on each of a record's documents, and why any was rejected. */
export function DocumentSteps({notes, moneyDocs = []}: DocumentStepsProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const documents = [
    ...notes.map(note => ({
      ...note,
      reason: note.rejectionReason,
      onPress: getOpener('stockDocs', note.id),
    })),
    ...moneyDocs.map(moneyDoc => ({...moneyDoc, onPress: getOpener('moneyDocs', moneyDoc.id)})),
  ];
  // A deposit and its balance wait for the same step, which one card covers.
  const waitingDocuments = uniqBy(documents, ({pendingSteps}) => pendingSteps?.[0]?.type);
  return (
    <>
      {documents
        .filter(({status}) => status === 'rejected')
        .map(({id, number, reason, onPress}) => (
          <Notice
            key={id}
            tone="danger"
            title={t('stockDocs.wasRejected', {number})}
            detail={reason}
            onPress={onPress}
          />
        ))}
      {waitingDocuments.map(({id, pendingSteps, onPress}) => (
        <NextSteps key={id} steps={pendingSteps} onPress={onPress} />
      ))}
    </>
  );
}
