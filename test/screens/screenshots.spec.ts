import {test as baseTest, type Page} from '@playwright/test';
import {LANGUAGES} from '../../domain/core/languages';
import {CATALOG_ENTRIES} from './catalog';
import {loadScreenTargets} from './loadScreenTargets';
import {ScreenDriver} from './ScreenDriver';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = {
  '320': {width: 320, height: 640},
  '390': {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};
const SCROLL_SUFFIXES = ['b', 'c'];

const test = baseTest.extend<object, {driver: ScreenDriver}>({
  driver: [
    async ({browser}, provide, {project}) => {
      const driver = new ScreenDriver(await browser.newPage(project.use));
      await driver.startApp();
      await provide(driver);
    },
    {scope: 'worker'},
  ],
});

/** Scrolls the screen's body down by its own height. Resolves to false when little or nothing lies below. */
function scrollDown(page: Page) {
  return page.evaluate(() => {
    const body = [...document.querySelectorAll('[tabindex="0"]:not([aria-hidden=true] *)')].find(
      ({scrollHeight, scrollTop, clientHeight}) => scrollHeight - scrollTop - clientHeight > 60,
    );
    if (body) {
      body.scrollTop += body.clientHeight;
    }
    return body !== undefined;
  });
}

async function captureScreen(page: Page, basePath: string) {
  await page.screenshot({path: `${basePath}.png`});
  for (const suffix of SCROLL_SUFFIXES) {
    if (await scrollDown(page)) {
      await page.screenshot({path: `${basePath}${suffix}.png`});
    }
  }
}

for (const language of LANGUAGES) {
  for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
    const variant = `${language}-${deviceName}`;

    test(`${variant}/SignIn`, async ({driver: {page}}) => {
      await page.setViewportSize(viewport);
      await page.evaluate(() => window.appControls.signOut());
      await page.locator('input[type=password]').waitFor();
      await page.evaluate(code => window.appControls.setLanguage(code), language);
      await captureScreen(page, `${OUTPUT_DIRECTORY}/${variant}/SignIn`);
    });

    for (const {id} of CATALOG_ENTRIES) {
      test(`${variant}/${id}`, async ({driver}) => {
        await driver.page.setViewportSize(viewport);
        await driver.openScreen((await loadScreenTargets())[id], language);
        await driver.forEachSegment(position =>
          captureScreen(driver.page, `${OUTPUT_DIRECTORY}/${variant}/${id}.${position}`),
        );
      });
    }
  }
}
