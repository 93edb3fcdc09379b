import {expect} from '@playwright/test';
import type {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../../dev/company/staff';
import type {AppDriver} from './AppDriver';

export const PADS = {sku: 'BP-1210', name: 'Front brake pad set'};
export const FILTER = {sku: 'OF-0915', name: 'Oil filter, spin-on'};

/** Signs in and opens a module from its tile on Home. */
export async function openModuleAs(
  app: AppDriver,
  company: SimulatedCompany,
  staffKey: StaffKey,
  moduleLabel: string,
) {
  await app.signIn(company, staffKey);
  await app.tapButton(moduleLabel);
}

/** Approves the stock note that is on screen. */
export async function approveVisibleNote(app: AppDriver) {
  await app.tapButton('Approve');
  await expect(app.getText(/^Approved$/)).toBeVisible();
}
