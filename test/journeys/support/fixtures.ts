import {expect, test as baseTest, type Page} from '@playwright/test';
import {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import {AppDriver} from './AppDriver';

// Chromium logs every refused or failed request, and Firestore logs a lost connection.
const EXPECTED_CONSOLE_ERRORS = /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** Returns a list that collects the uncaught exceptions and console errors of `page`, missing translations included. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

export const test = baseTest.extend<{company: SimulatedCompany; app: AppDriver}>({
  company: async ({}, provide) => provide(await SimulatedCompany.create()),

  /** Fails its test on an uncaught exception, a console error or a missing translation. */
  app: async ({page}, provide) => {
    const errors = collectPageErrors(page);
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export {expect};
