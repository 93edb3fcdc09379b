import {expect, type Locator, type Request} from '@playwright/test';
import {delay, without} from 'es-toolkit';
import {MODULES, type ModuleName} from '../../../domain/access/permissions';
import type {ApiRequest} from '../../../domain/core/protocol';
import {en as accessMessages} from '../../../src/locales/modules/access';
import type {AppDriver} from './AppDriver';

/** A screen that paints from the cache sends its call after its first frames. */
const CALL_START_DELAY_MS = 100;

/** The modules whose first screen lists records that open a detail screen. */
const MODULES_WITH_DETAILS: readonly (ModuleName | 'home')[] = [
  'leads',
  'customers',
  'opportunities',
  'quotes',
  'orders',
  'collections',
  'shipping',
  'production',
  'products',
  'purchasing',
  'suppliers',
];

export interface ScreenOpening {
  /** From the tap to the first frame without a spinner. */
  durationMs: number;
  operationNames: string[];
}

/** Opens screens of the English app, and measures the time and the calls that each takes. */
export class ScreenMeter {
  private readonly pendingRequests = new Set<Request>();
  private operationNames: string[] = [];

  constructor(private readonly app: AppDriver) {
    app.page.on('request', request => {
      if (request.method() === 'POST' && request.url().endsWith('/api')) {
        this.pendingRequests.add(request);
        this.operationNames.push((request.postDataJSON() as {data: ApiRequest}).data.name);
      }
    });
    app.page.on('requestfinished', request => this.pendingRequests.delete(request));
    app.page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  /** Opens Home, each module and the detail screen of its first record. The member needs every module. */
  async openMainScreens(): Promise<Map<string, ScreenOpening>> {
    const openings = new Map<string, ScreenOpening>();
    for (const module of [...MODULES, 'home'] as const) {
      openings.set(module, await this.openModule(module));
      if (MODULES_WITH_DETAILS.includes(module)) {
        openings.set(`${module} detail`, await this.visitFirstRow());
      }
    }
    return openings;
  }

  private async openModule(module: ModuleName | 'home'): Promise<ScreenOpening> {
    const {app} = this;
    // A module without a tab of its own opens above Home.
    if (await app.getButton('Back').isVisible()) {
      await app.tapButton('Back');
    }
    await app.tapButton('Menu');
    const label = module === 'home' ? 'Home' : accessMessages.modules[module];
    return this.measureTap(app.getButton(label, app.page.getByRole('dialog').last()));
  }

  /** Opens the first row of the current list, then returns to the list. */
  private async visitFirstRow(): Promise<ScreenOpening> {
    const opening = await this.measureTap(this.app.getRow(/./).first().getByText(/\w/).first());
    await this.measureTap(this.app.getButton('Back'));
    return opening;
  }

  private async measureTap(target: Locator): Promise<ScreenOpening> {
    await this.waitForReplies();
    this.operationNames = [];
    const durationMs = await target.evaluate(async (element: HTMLElement) => {
      const startTime = performance.now();
      element.click();
      // A callback of the first frame runs before that frame is painted.
      await new Promise(requestAnimationFrame);
      let spinners: Element[];
      do {
        await new Promise(requestAnimationFrame);
        if (performance.now() - startTime > 60_000) {
          throw new Error('The screen still shows a spinner 60 s after the tap');
        }
        // A list with more pages keeps a spinner below its rows, outside the viewport.
        spinners = Array.from(document.querySelectorAll('[aria-label=Loading]')).filter(
          spinner => spinner.getBoundingClientRect().top < window.innerHeight,
        );
      } while (spinners.some(spinner => !spinner.closest('[aria-hidden=true]')));
      return performance.now() - startTime;
    });
    await delay(CALL_START_DELAY_MS);
    await this.waitForReplies();
    return {
      durationMs,
      // A ping follows a slow call, so it depends on the machine and not on the screen.
      operationNames: without(this.operationNames, 'account.ping'),
    };
  }

  private waitForReplies(): Promise<void> {
    return expect.poll(() => this.pendingRequests.size, {intervals: [20], timeout: 60_000}).toBe(0);
  }
}
