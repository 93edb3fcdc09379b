import {canViewRecord, hasRelation, isOwnedRecord, type Caller} from '../../domain/access/scope';
import {DATA_VERSION} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import type {Target} from '../../domain/core/operation';
import type {RecordLink} from '../../domain/registry/records';
import type {Context} from './context';
import type {Identity} from './environment';
import type {UnitOfWork} from './UnitOfWork';

/** The input fields through which an operation names its target. */
export type TargetInput = RecordLink & {version?: number};

/** Tokens outlive changes, so the stored user decides the role and whether the caller is active. */
export async function loadCaller(
  store: UnitOfWork,
  companyId: string,
  identity: Identity,
): Promise<Caller> {
  const [company, user] = await Promise.all([
    store.find('company', companyId),
    store.find('users', identity.userId),
    // The claim is almost always current, which saves a round trip for the role.
    identity.roleId && store.find('roles', identity.roleId),
  ]);
  if (!company || !user) {
    throw new AppError('core.noCompany');
  }
  if (!user.isActive) {
    throw new AppError('core.deactivated');
  }
  if (company.dataVersion > DATA_VERSION) {
    throw new AppError('core.newerDataVersion');
  }
  return {company, user, role: await store.get('roles', user.roleId)};
}

export function getTargetLink(target: Target, input: TargetInput): RecordLink {
  return {
    collection: target.collection === 'fromInput' ? input.collection : target.collection,
    id: input.id,
  };
}

export async function assertTargetAllowed(
  context: Context,
  target: Target,
  input: TargetInput,
): Promise<void> {
  const {collection, id} = getTargetLink(target, input);
  const record = await context.store.find(collection, id);
  if (!record && target.allowsCreate && input.version === 0) {
    return;
  }
  // A record outside the scope is indistinguishable from a missing one.
  if (!record || !canViewRecord(context, collection, record)) {
    throw new AppError('core.notFound');
  }
  if (isOwnedRecord(record) && !hasRelation(context, record, target.relation)) {
    throw new AppError(target.relation === 'owner' ? 'core.ownerOnly' : 'core.teamOnly');
  }
  if (input.version !== undefined && input.version !== record.version) {
    throw new AppError('core.conflict');
  }
}
