import {defineConfig} from '@playwright/test';
import journeyConfig from '../../playwright.config';

export default defineConfig(journeyConfig, {
  testDir: '.',
  testMatch: 'screenshots.spec.ts',
  outputDir: '../../build/screenshot-failures',
  globalSetup: './buildCompanies.ts',
  reporter: 'dot',
});
