import {defineConfig} from '@playwright/test';
import {requireChromiumPath} from './dev/emulators/prerequisites';

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: 'build/journeys',
  timeout: 240_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: Number(process.env.AXLEPORT_TEST_WORKERS ?? 2),
  reporter: 'list',
  use: {
    baseURL: process.env.AXLEPORT_APP_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
