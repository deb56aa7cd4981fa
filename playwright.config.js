const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const port = process.env.PORT ?? '8091';

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 15000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  webServer: {
    command: 'npm run dev',
    env: { PORT: port },
    url: `http://127.0.0.1:${port}/dev/index.bundle?platform=web&dev=true&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
