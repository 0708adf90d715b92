const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const MISSING_CHROMIUM_MESSAGE =
  'Chromium not found, so no PDF can be printed. Install Chromium or Google Chrome (Debian: apt-get install chromium), or set CHROMIUM_PATH to its executable.';

/** Returns Playwright's launch options; `executablePath` is undefined without a Chromium. */
function getLaunchOptions() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  return {
    executablePath: names
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--font-render-hinting=none',
    ],
  };
}

module.exports = { getLaunchOptions, MISSING_CHROMIUM_MESSAGE };
