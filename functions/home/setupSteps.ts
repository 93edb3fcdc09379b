import dayjs from 'dayjs';
import {hasAction} from '../../domain/access/permissions';
import type {SetupStep} from '../../domain/home/operations';
import type {CollectionName} from '../../domain/registry/records';
import {loadCompanyProfile} from '../company/profile';
import type {Context} from '../core/context';

/** After this many days the steps stop showing, since some companies never take them all. */
const SETUP_DAY_COUNT = 30;

export async function loadSetupSteps({store, company, role, now}: Context): Promise<SetupStep[]> {
  if (
    !hasAction(role, 'administer') ||
    dayjs(now).diff(company.createdAt, 'day') >= SETUP_DAY_COUNT
  ) {
    return [];
  }
  const hasRecords = async (collection: CollectionName): Promise<boolean> =>
    (await store.aggregate(collection, {limit: 1})).count > 0;
  const [profile, hasProducts, hasInvitations, hasCustomers, hasQuotes] = await Promise.all([
    loadCompanyProfile(store),
    hasRecords('products'),
    hasRecords('invitations'),
    hasRecords('customers'),
    hasRecords('quotes'),
  ]);
  const steps: SetupStep[] = [
    {name: 'companyDetails', isDone: profile.address !== ''},
    {name: 'products', isDone: hasProducts},
    {name: 'colleagues', isDone: hasInvitations},
    {name: 'customer', isDone: hasCustomers},
    {name: 'quote', isDone: hasQuotes},
  ];
  return steps.every(step => step.isDone) ? [] : steps;
}
