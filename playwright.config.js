const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/scripts/findChromium');

const port = Number(process.env.FORMLINE_PORT ?? 8090);
// Tests build local times in Node, so Node and the browser share a time zone.
process.env.TZ = 'Europe/London';

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  // Simulated touches depend on timing. The report lists a test that needed the retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.js', timeout: 600_000 },
    { name: 'bench', testDir: 'bench/browser', testMatch: '*.bench.js', timeout: 900_000 },
  ],
  webServer: {
    command: `npm run -s build:web && sirv dev/build --host 127.0.0.1 --port ${port} --quiet`,
    url: `http://127.0.0.1:${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 600_000,
  },
});
