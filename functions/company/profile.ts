import {COMPANY_PROFILE_ID} from '../../domain/company/records';
import {toSavedRecord} from '../../domain/core/records';
import type {RecordOf} from '../../domain/registry/records';
import type {Handler, Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

export function loadCompanyProfile(store: UnitOfWork): Promise<RecordOf<'companyProfiles'>> {
  return store.get('companyProfiles', COMPANY_PROFILE_ID);
}

/** The profile exists from the start, so that a logo can be attached before any detail is saved. */
export const createEmptyProfile: Trigger<'company'> = ({store}, {before}) => {
  if (before) {
    return;
  }
  store.create('companyProfiles', {
    id: COMPANY_PROFILE_ID,
    address: '',
    phone: '',
    email: '',
    taxNumber: '',
    bank: {bankName: '', bankAddress: '', accountName: '', accountNumber: '', swiftCode: ''},
    photos: [],
  });
};

export const saveProfile: Handler<'company.saveProfile'> = (
  {store, company},
  {id, version, name, ...profile},
) => {
  if (name !== company.name) {
    store.updateKeepingVersion('company', company.id, {name});
  }
  return toSavedRecord(store.update('companyProfiles', id, profile));
};
