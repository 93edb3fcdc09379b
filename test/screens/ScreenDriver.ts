import {expect, type Page, type Request} from '@playwright/test';
import type {Language} from '../../domain/core/languages';
import type {ScreenTarget} from './loadScreenTargets';

const POLL_OPTIONS = {intervals: [30], timeout: 60_000};

/** Opens catalogue entries in the web build, and tells when they have loaded. */
export class ScreenDriver {
  private readonly pendingCalls = new Set<Request>();

  constructor(readonly page: Page) {
    page.on('request', request => request.url().endsWith('/api') && this.pendingCalls.add(request));
    page.on('requestfinished', request => this.pendingCalls.delete(request));
    page.on('requestfailed', request => this.pendingCalls.delete(request));
  }

  async startApp() {
    await this.page.goto('/?panel=off');
  }

  async openScreen(target: ScreenTarget, language: Language) {
    const isReady = () =>
      this.page.evaluate(email => window.appControls.isReadyFor(email), target.email);
    if (!(await isReady())) {
      // Home shows no spinner, and calls the server only after it has read the cache.
      await Promise.all([
        this.page.waitForRequest(
          request => /"name":"home\./.test(request.postData() ?? ''),
          POLL_OPTIONS,
        ),
        this.page.evaluate(email => window.appControls.signIn(email), target.email),
      ]);
      await expect.poll(isReady, POLL_OPTIONS).toBe(true);
      await this.waitUntilLoaded();
    }
    await this.page.evaluate(
      async request => {
        await window.appControls.setLanguage(request.language);
        window.appControls.openScreen(request.screenName, request.params);
      },
      {...target, language},
    );
    await this.waitUntilLoaded();
  }

  /** Calls `visit` for the screen as it is, with position 1, and then for each of its other segments. */
  async forEachSegment(visit: (position: number) => Promise<void>) {
    // The tabs of the tab bar have a label, and segments have only text.
    const segments = this.page.getByRole('tab').and(this.page.locator(':not([aria-label])'));
    const selections = await segments.evaluateAll(tabs => tabs.map(tab => tab.ariaSelected));
    let position = 1;
    await visit(position);
    for (const [index, selection] of selections.entries()) {
      if (selection !== 'true' && (await segments.nth(index).isVisible())) {
        await segments.nth(index).click();
        await this.waitUntilLoaded();
        position += 1;
        await visit(position);
      }
    }
  }

  async waitUntilLoaded() {
    const isLoaded = async () =>
      this.pendingCalls.size === 0 &&
      !(await this.hasSpinnerOrOfflineBanner()) &&
      this.pendingCalls.size === 0;
    await expect
      .poll(isLoaded, {...POLL_OPTIONS, message: 'The screen is still loading'})
      .toBe(true);
  }

  /** Waits two frames first, in which a reply can render and start a dependent call. */
  private hasSpinnerOrOfflineBanner() {
    return this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return (
        document.querySelector(
          ':is([role=progressbar], [role=status]):not([aria-hidden=true] *, [data-testid=next-page] *)',
        ) !== null
      );
    });
  }
}
