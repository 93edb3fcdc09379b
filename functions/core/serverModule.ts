import type {InputOf, OperationName, Operations, ResultOf} from '../../domain/registry/operations';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {TaskSummary} from '../../domain/tasks/summary';
import type {AccountContext, CompanyContext, Context} from './context';
import type {Change} from './UnitOfWork';

type Awaitable<T> = T | Promise<T>;

/** Runs after the pipeline has checked the role, the input, the target record and its version. */
export type Handler<Name extends OperationName> = (
  context: Operations[Name]['kind'] extends 'account' ? AccountContext : Context,
  input: InputOf<Name>,
) => Awaitable<ResultOf<Name>>;

/**
 * Reacts to a changed record inside the same transaction, after the handler. The triggers of one change run
 * concurrently, so that their reads overlap, and no two of them may write the same field.
 */
export type Trigger<Name extends CollectionName> = (
  context: CompanyContext,
  change: Change<RecordOf<Name>>,
) => Awaitable<void>;

/** Describes a record with pending steps for the inbox. */
export type Summarizer<Name extends CollectionName> = (
  context: Context,
  record: RecordOf<Name>,
) => Awaitable<TaskSummary>;

export interface ServerModule<ModuleOperations> {
  handlers: {[Name in keyof ModuleOperations & OperationName]: Handler<Name>};
  triggers?: {[Name in CollectionName]?: Trigger<Name>};
  summarizers?: {[Name in CollectionName]?: Summarizer<Name>};
}
