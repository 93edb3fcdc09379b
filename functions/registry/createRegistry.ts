import {compact, memoize} from 'es-toolkit';
import type {StoredRecord} from '../../domain/core/records';
import type {OperationName} from '../../domain/registry/operations';
import type {CollectionName} from '../../domain/registry/records';
import type {TaskSummary} from '../../domain/tasks/summary';
import type {AccountContext, CompanyContext, Context} from '../core/context';
import type {ServerModule} from '../core/serverModule';
import type {Change} from '../core/UnitOfWork';

export type UntypedHandler = (context: Context | AccountContext, input: unknown) => unknown;
type UntypedTrigger = (context: CompanyContext, change: Change) => unknown;
type UntypedSummarizer = (
  context: Context,
  record: StoredRecord,
) => TaskSummary | Promise<TaskSummary>;

/** Looks up module code by name. Each ServerModule is type-checked where it is declared. */
export interface Registry {
  handlers: Record<OperationName, UntypedHandler>;
  summarizers: Partial<Record<CollectionName, UntypedSummarizer>>;
  getTriggers: (collection: CollectionName) => UntypedTrigger[];
}

export function createRegistry(modules: ServerModule<unknown>[]): Registry {
  return {
    handlers: Object.assign({}, ...modules.map(module => module.handlers)) as Registry['handlers'],
    summarizers: Object.assign(
      {},
      ...modules.map(module => module.summarizers),
    ) as Registry['summarizers'],
    getTriggers: memoize(
      (collection: CollectionName) =>
        compact(modules.map(module => module.triggers?.[collection])) as UntypedTrigger[],
    ),
  };
}
