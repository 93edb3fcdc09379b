import {isSettingUp, isSetupComplete, type SetupStep} from '../../domain/home/setupSteps';
import type {CollectionName} from '../../domain/registry/records';
import {loadCompanyProfile} from '../company/profile';
import type {Context} from '../core/context';

export async function loadSetupSteps(context: Context): Promise<SetupStep[]> {
  const {store, now} = context;
  if (!isSettingUp(context, now)) {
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
  return isSetupComplete(steps) ? [] : steps;
}
