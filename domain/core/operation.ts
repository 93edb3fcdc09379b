import type Joi from 'joi';
import type {Action, ModuleName} from '../access/permissions';
import type {CollectionName} from '../registry/records';

/**
 * What the caller must be to the target record.
 * - viewer: it is in their scope, or they hold one of its pending steps
 * - team: they own it or it is shared with them
 * - owner: they own it
 */
export type Relation = 'viewer' | 'team' | 'owner';

/** The record that `input.id` names. The pipeline loads it and checks `relation` and `input.version`. */
export interface Target {
  /** 'fromInput' reads the collection from `input.collection`. */
  collection: CollectionName | 'fromInput';
  relation: Relation;
  /** Allows `input.version` 0 with an unused id. */
  allowsCreate?: boolean;
}

/** An empty rule admits every active member. */
export interface AccessRule {
  /** The role needs at least one of these. */
  modules?: readonly ModuleName[];
  /** The role needs at least one of these. */
  actions?: readonly Action[];
  target?: Target;
}

export interface OperationDefinition<Input = unknown, Result = unknown> {
  /** A command runs in one transaction. An account operation needs a sign-in but no company. */
  kind: 'query' | 'command' | 'account';
  input: Joi.ObjectSchema<Input>;
  access: AccessRule;
  /** Whether the command may wait in the offline queue. */
  isQueueable?: boolean;
  /** Never set. Carries the types to the client and the server. */
  types?: {input: Input; result: Result};
}

type OperationOptions<Input> = Omit<OperationDefinition<Input>, 'kind' | 'types'>;

export function defineQuery<Input, Result>(
  options: OperationOptions<Input>,
): OperationDefinition<Input, Result> & {kind: 'query'} {
  return {...options, kind: 'query'};
}

export function defineCommand<Input, Result>(
  options: OperationOptions<Input>,
): OperationDefinition<Input, Result> & {kind: 'command'} {
  return {...options, kind: 'command'};
}

export function defineAccountOperation<Input, Result>(
  input: Joi.ObjectSchema<Input>,
): OperationDefinition<Input, Result> & {kind: 'account'} {
  return {kind: 'account', input, access: {}};
}
