import {expect, type Locator, type Page} from '@playwright/test';
import {escapeRegExp} from 'es-toolkit';
import type {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import {TEST_PASSWORD, type StaffKey} from '../../../dev/company/staff';
import type {DeviceSwitches} from '../../../dev/web/deviceStore';

type Name = string | RegExp;

/** Operates the app as a user does. A string name must match exactly. */
export class AppDriver {
  /** Taps since it was last reset. Typing is not counted. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  async openApp() {
    await this.waitForStorageWrites();
    // Going straight to the same URL would be a reload, which bypasses the HTTP cache.
    await this.page.goto('about:blank');
    await this.page.goto('/?panel=off');
  }

  /** Restarts the app, signs out whoever is signed in, and signs in through the form. */
  async signIn(company: SimulatedCompany, key: StaffKey) {
    await this.submitSignIn((await company.getIdentity(key)).email, TEST_PASSWORD);
    await expect(this.page.getByRole('tab', {name: /^(Home|首页)$/})).toBeVisible();
    // The heading gains its count once the task listener has started.
    await expect(this.page.getByRole('heading', {name: /^(My pending|我的待办)$/})).toBeHidden();
    this.tapCount = 0;
  }

  async submitSignIn(email: string, password: string) {
    await this.openApp();
    const menuButton = this.getButton(/^(Menu|菜单)$/);
    await expect(menuButton.or(this.getButton('Sign in'))).toBeVisible();
    if (await menuButton.isVisible()) {
      await menuButton.click();
      await this.tapButton(/^(Sign out|退出登录)$/);
    }
    await this.fillFields({Email: email, Password: password});
    await this.tapButton('Sign in');
  }

  getButton(name: Name, parent: Page | Locator = this.page) {
    return parent.getByRole('button', {name, exact: true});
  }

  getField(label: Name) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  /** The labelled number of a Figures row, a figure card or a computed field. */
  getFigure(label: Name) {
    return this.page.getByRole('group', {name: label, exact: true});
  }

  /** Visible text on the top screen or sheet. A string matches as a substring. */
  getText(text: Name) {
    return this.onlyReachable(this.page.getByText(text)).first();
  }

  /** The list rows and cards that contain `text`. */
  getRow(text: Name) {
    return this.onlyReachable(this.page.getByTestId(/^(list-row|card)$/).filter({hasText: text}));
  }

  async tap(target: Locator) {
    this.tapCount += 1;
    await target.click();
  }

  tapButton(name: Name, parent?: Locator) {
    return this.tap(this.getButton(name, parent));
  }

  /** Taps the first row, card, notice or option that contains `text`. */
  tapRow(text: Name) {
    return this.tap(this.page.getByRole('button').filter({hasText: text}).first());
  }

  /** Taps a bottom tab or a segment. */
  tapTab(name: Name) {
    return this.tap(this.page.getByRole('tab', {name, exact: true}));
  }

  async fillFields(values: Record<string, string | number>) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(String(value));
    }
  }

  fillSearch(text: string) {
    return this.page.getByRole('searchbox').fill(text);
  }

  /** Opens a select, dropdown, date or picker field. */
  openField(label: string) {
    return this.tapButton(new RegExp(`^${escapeRegExp(label)}: `));
  }

  async selectOption(label: string, option: string) {
    await this.openField(label);
    await expect(this.page.getByRole('dialog').last()).toBeVisible();
    const searchField = this.page.getByRole('dialog').getByRole('searchbox');
    if (await searchField.isVisible()) {
      await searchField.fill(option);
    }
    await this.tap(
      this.page.getByRole('dialog').last().getByRole('button').filter({hasText: option}).first(),
    );
  }

  async selectDate(label: string, date: string) {
    await this.openField(label);
    await this.page.locator('input[type=date]').fill(date);
    await this.tapButton('Done');
  }

  /** Taps the button that opens the file chooser and answers it with `file`. */
  async chooseFile(
    buttonName: Name,
    file: string | {name: string; mimeType: string; buffer: Buffer},
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  /** Adds a screenshot of the app through the "Add photo" button. */
  async addPhoto() {
    const buffer = await this.page.screenshot();
    await this.tapButton('Add photo');
    await this.chooseFile('Choose from gallery', {
      name: 'photo.png',
      mimeType: 'image/png',
      buffer,
    });
    await expect(this.getButton('Choose from gallery')).toBeHidden();
  }

  setDevice(switches: Partial<DeviceSwitches>) {
    return this.page.evaluate(values => window.deviceStore.setState(values), switches);
  }

  readDevice() {
    return this.page.evaluate(() => {
      const {shares, openedUrls, reminders} = window.deviceStore.getState();
      return {shares, openedUrls, reminders};
    });
  }

  private waitForStorageWrites() {
    return this.page.evaluate(async () => {
      // A reply is painted first and stored a moment later.
      do {
        await new Promise(resolve => setTimeout(resolve, 100));
      } while (window.deviceStore?.getState().pendingWriteCount);
    });
  }

  private onlyReachable(locator: Locator) {
    return locator.and(this.page.locator(':not([aria-hidden=true] *)')).filter({visible: true});
  }
}
