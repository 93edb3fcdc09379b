import Joi from 'joi';
import {omitHiddenFields} from '../../domain/access/hiddenFields';
import {isRoleAllowed} from '../../domain/access/permissions';
import type {Timestamp} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';
import type {OperationDefinition} from '../../domain/core/operation';
import type {ApiReply, ApiRequest} from '../../domain/core/protocol';
import {createObjectSchema, idSchema, nameSchema} from '../../domain/core/schemas';
import {validateInput} from '../../domain/core/validation';
import {getOperationDefinition, isOperationName} from '../../domain/registry/operations';
import type {UntypedHandler} from '../registry/createRegistry';
import {assertStorableInput} from './assertStorableInput';
import {assertTargetAllowed, getTargetLink, loadCaller, type TargetInput} from './authorize';
import {createCompanyContext, type Context} from './context';
import type {Identity, ServerEnvironment} from './environment';
import {getCompletedRequestId, runOnce} from './idempotency';
import {createReadOnlyStore} from './readOnlyStore';
import {getUtcOffsetMinutes} from './timeZone';
import {runTransaction, runTriggers, type TransactionOutcome} from './transaction';
import type {UnitOfWork} from './UnitOfWork';

const requestSchema = createObjectSchema<ApiRequest>({
  name: nameSchema,
  input: Joi.any(),
  requestId: idSchema,
});

interface MemberCall {
  environment: ServerEnvironment;
  identity: Identity;
  companyId: string;
  /** With validated input. */
  request: ApiRequest;
  operation: OperationDefinition;
  handler: UntypedHandler;
}

/** Loads the caller, the target and any earlier result of the request in one round trip. */
async function loadContext(call: MemberCall, store: UnitOfWork, now: Timestamp): Promise<Context> {
  const {environment, identity, request, operation} = call;
  const targetLink =
    operation.access.target && getTargetLink(operation.access.target, request.input as TargetInput);
  const [caller] = await Promise.all([
    loadCaller(store, call.companyId, identity),
    targetLink && store.find(targetLink.collection, targetLink.id),
    operation.kind === 'command' &&
      store.find('requests', getCompletedRequestId(identity.userId, request)),
  ]);
  return {
    ...caller,
    ...createCompanyContext({
      environment,
      store,
      company: caller.company,
      actorId: identity.userId,
      now,
    }),
  };
}

async function runHandler(
  {request, operation, handler}: MemberCall,
  context: Context,
): Promise<unknown> {
  if (operation.access.target) {
    await assertTargetAllowed(context, operation.access.target, request.input as TargetInput);
  }
  try {
    const result: unknown = await handler(context, request.input);
    // Run here, so that a trigger's refusal loses its hidden fields too.
    await runTriggers(context);
    return result;
  } catch (error) {
    context.store.abandonReads();
    throw error instanceof AppError
      ? new AppError(error.code, omitHiddenFields(context.role, error.values))
      : error;
  }
}

async function runMemberCall(
  call: MemberCall,
  store: UnitOfWork,
  now: Timestamp,
): Promise<TransactionOutcome<unknown>> {
  const context = await loadContext(call, store, now);
  if (!isRoleAllowed(context.role, call.operation.access)) {
    throw new AppError('core.forbidden');
  }
  const result =
    call.operation.kind === 'command'
      ? await runOnce(context, call.request, () => runHandler(call, context))
      : await runHandler(call, context);
  return {context, result: omitHiddenFields(context.role, result)};
}

/** The only path to a handler: validate, load the caller, check the right, run, omit hidden fields. */
export async function handleRequest(
  environment: ServerEnvironment,
  identity: Identity | null,
  payload: unknown,
): Promise<ApiReply> {
  if (!identity) {
    throw new AppError('core.signedOut');
  }
  const {name, input, requestId} = validateInput(requestSchema, payload);
  if (!isOperationName(name)) {
    throw new AppError('core.unknownOperation');
  }
  const operation = getOperationDefinition(name);
  const handler = environment.registry.handlers[name];
  const request = {name, requestId, input: validateInput(operation.input, input)};
  assertStorableInput(request.input);
  if (operation.kind === 'account') {
    return {result: await handler({environment, identity}, request.input)};
  }

  const {companyId} = identity;
  if (!companyId) {
    throw new AppError('core.noCompany');
  }
  const call = {environment, identity, companyId, request, operation, handler};
  const {context, result} =
    operation.kind === 'command'
      ? await runTransaction(environment, companyId, (store, now) =>
          runMemberCall(call, store, now),
        )
      : await runMemberCall(
          call,
          createReadOnlyStore(environment, companyId),
          environment.getNow(),
        );
  return {result, utcOffsetMinutes: getUtcOffsetMinutes(context.now, context.company.timeZone)};
}
