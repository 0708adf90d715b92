const {
  getLaunchOptions,
  MISSING_CHROMIUM_MESSAGE,
} = require('./dev/server/chromium');

// Tests and browser must agree on today's date.
process.env.TZ = 'Europe/Berlin';

const PORT = process.env.TEST_PORT ?? '8391';
const launchOptions = getLaunchOptions();
if (!launchOptions.executablePath) {
  throw new Error(MISSING_CHROMIUM_MESSAGE);
}

module.exports = {
  testDir: `${__dirname}/e2e`,
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'de-DE',
    timezoneId: process.env.TZ,
  },
  webServer: {
    command: 'node dev/server/index.js --production',
    cwd: __dirname,
    env: { PORT },
    url: `http://127.0.0.1:${PORT}/preview/config.json`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
};
