import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import type {ReassignInput} from '../../domain/activity/operations';

export async function reassignRecord(
  company: SimulatedCompany,
  collection: ReassignInput['collection'],
  id: string,
  owner: StaffKey,
) {
  await company.call('admin', 'activity.reassign', {
    ...(await company.readVersion(collection, id)),
    collection,
    ownerId: await company.getUserId(owner),
  });
}
