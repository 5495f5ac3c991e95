const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./support/chromium');

const previewPort = process.env.PREVIEW_PORT ?? '8082';
const baseURL = `http://localhost:${previewPort}`;

module.exports = defineConfig({
  outputDir: 'output/results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './support/buildPreviewBundle.js',
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${previewPort}`,
    cwd: '..',
    url: `${baseURL}/status`,
    env: { CI: 'true' },
    stderr: 'ignore',
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
