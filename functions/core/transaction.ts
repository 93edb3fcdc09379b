import {GrpcStatus, type Transaction} from 'firebase-admin/firestore';
import type {Timestamp} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';
import {syncTasks} from '../tasks/syncTasks';
import {CompanyDatabase} from './CompanyDatabase';
import {createCompanyContext, type CompanyContext} from './context';
import type {ServerEnvironment} from './environment';
import {UnitOfWork} from './UnitOfWork';

const MAX_TRANSACTION_ATTEMPTS = 10;

export interface TransactionOutcome<Result> {
  context: CompanyContext;
  result: Result;
}

export async function runTriggers(context: CompanyContext): Promise<void> {
  // A trigger's own writes can fire further triggers.
  for (
    let changes = context.store.takeNewChanges();
    changes.length > 0;
    changes = context.store.takeNewChanges()
  ) {
    for (const change of changes) {
      const triggers = context.environment.registry.getTriggers(change.collection);
      await Promise.all(triggers.map(trigger => trigger(context, change)));
    }
  }
}

function isContentionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
}

/** Commits the writes of `work` together with those of their triggers, tasks and reminders. */
export async function runTransaction<Result>(
  environment: ServerEnvironment,
  companyId: string,
  work: (
    store: UnitOfWork,
    now: Timestamp,
    transaction: Transaction,
  ) => Promise<TransactionOutcome<Result>>,
): Promise<TransactionOutcome<Result>> {
  const outcome = await environment.firestore
    .runTransaction(
      async transaction => {
        const now = environment.getNow();
        const store = new UnitOfWork(new CompanyDatabase(environment, companyId, transaction), now);
        const attempt = await work(store, now, transaction);
        await runTriggers(attempt.context);
        syncTasks(attempt.context);
        store.flush();
        return attempt;
      },
      {maxAttempts: MAX_TRANSACTION_ATTEMPTS},
    )
    .catch((error: unknown) => {
      throw isContentionError(error) ? new AppError('core.busy') : error;
    });
  await Promise.all(outcome.context.afterCommit.map(runEffect => runEffect()));
  return outcome;
}

/** A transaction for work that no member's role authorizes, such as joining a company. */
export async function runCompanyTransaction<Result>(
  environment: ServerEnvironment,
  {companyId, actorId}: {companyId: string; actorId: string | null},
  work: (context: CompanyContext) => Promise<Result>,
): Promise<Result> {
  const {result} = await runTransaction(environment, companyId, async (store, now) => {
    const company = await store.get('company', companyId);
    const context = createCompanyContext({environment, store, company, actorId, now});
    return {context, result: await work(context)};
  });
  return result;
}
