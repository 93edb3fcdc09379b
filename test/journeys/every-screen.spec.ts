import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {groupBy} from 'es-toolkit';
import {CATALOG_ENTRIES} from '../screens/catalog';
import {findSidewaysOverflow} from '../screens/findSidewaysOverflow';
import {loadScreenTargets} from '../screens/loadScreenTargets';
import {ScreenDriver} from '../screens/ScreenDriver';
import {collectPageErrors, expect, test} from './support/fixtures';

const DEMO_BUILD_TIMEOUT_MS = 600_000;

// One worker builds the shared companies and runs every test.
test.describe.configure({mode: 'default'});
test.use({viewport: {width: 320, height: 640}});

test.beforeAll(async () => {
  test.setTimeout(DEMO_BUILD_TIMEOUT_MS);
  await loadScreenTargets();
});

async function findAccessibilityViolations(page: Page) {
  // Injecting axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const {violations} = await new AxeBuilder({page, axeSource})
    .setLegacyMode()
    .options({resultTypes: ['violations'], iframes: false})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

async function findScreenFaults(page: Page) {
  const hasErrorState = (await page.getByRole('button', {name: 'Try again'}).count()) > 0;
  return [
    ...(hasErrorState ? ['error state'] : []),
    ...(await page.evaluate(findSidewaysOverflow)).map(text => `sideways overflow: ${text}`),
    ...(await findAccessibilityViolations(page)),
  ];
}

const ENTRIES_BY_ACCOUNT = groupBy(
  CATALOG_ENTRIES,
  ({company, staffKey}) => `${staffKey} of the ${company} company`,
);

for (const [account, entries] of Object.entries(ENTRIES_BY_ACCOUNT)) {
  test(`every screen opens without faults for the ${account}`, async ({page}) => {
    test.slow();
    const targets = await loadScreenTargets();
    const pageErrors = collectPageErrors(page);
    const driver = new ScreenDriver(page);
    const faults: string[] = [];
    await driver.startApp();
    for (const {id} of entries) {
      await test.step(id, async () => {
        await driver.openScreen(targets[id], 'en');
        await driver.forEachSegment(async position => {
          const segmentFaults = [...(await findScreenFaults(page)), ...pageErrors.splice(0)];
          faults.push(...segmentFaults.map(fault => `${id}.${position}: ${fault}`));
        });
      });
    }
    expect(faults).toEqual([]);
  });
}

test('the signed-out screens open without faults', async ({app, page}) => {
  await app.openApp();
  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await findScreenFaults(page)).toEqual([]);
  await app.tapButton('New company? Create an account');
  expect(await findScreenFaults(page)).toEqual([]);
  await app.tapButton('Back to sign in');
  await app.tapButton('Forgot your password?');
  expect(await findScreenFaults(page)).toEqual([]);
});

test('the checks report text that is too wide and too pale', async ({app, page}) => {
  await app.openApp();
  await app
    .getText('Axleport')
    .evaluate(title => void Object.assign(title.style, {minWidth: '340px', color: '#eee'}));
  expect(await findScreenFaults(page)).toEqual([
    'sideways overflow: Axleport',
    expect.stringMatching(/^color-contrast/),
  ]);
});
