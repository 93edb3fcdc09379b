import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';

function markClosedTransactionAsAborted(error: unknown): never {
  const isClosedTransaction =
    error instanceof Error && error.message.includes('Transaction is invalid or closed');
  throw isClosedTransaction ? Object.assign(error, {code: GrpcStatus.ABORTED}) : error;
}

/**
 * The SDK resends a read that lost a lock, by which time its transaction is closed. It then retries the
 * transaction on Firestore's error for that, but does not recognize the emulator's wording.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (runAttempt, options) =>
    runTransaction(
      transaction => runAttempt(transaction).catch(markClosedTransactionAsAborted),
      options,
    );
}
