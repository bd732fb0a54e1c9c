import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/findChromium.ts';

// Playwright empties outputDir when it starts, so concurrent runs need one each. Workers inherit the variable.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        // Chromium would start a renderer for the address bar's popups in every context.
        // This flag replaces Playwright's own, so the last four entries repeat its defaults.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,PaintHolding,HttpsUpgrades,OptimizationHints,MediaRouter',
      ],
    },
    viewport: { width: 390, height: 844 },
    locale: 'uk-UA',
    timezoneId: 'Europe/Kyiv',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
