import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/chromium.cjs';
import { TEST_LOCALE } from '../scripts/testLocale.cjs';

export default defineConfig({
  // Playwright takes import aliases from here alone.
  tsconfig: 'tsconfig.json',
  outputDir: '../test-results/failures',
  // `npm run test:services` names OpenSearch, and runs only the test that needs it.
  [process.env.TEST_BONSAI_URL ? 'testMatch' : 'testIgnore']: 'searchOutage.spec.ts',
  globalSetup: './support/template.ts',
  fullyParallel: true,
  workers: Number(process.env.TEST_WORKERS) || '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A test cannot intercept what a service worker answers, so only its own tests allow it.
    serviceWorkers: 'block',
    timezoneId: TEST_LOCALE.TZ,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
