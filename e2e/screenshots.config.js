const baseConfig = require('../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: `${__dirname}/screens`,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 }, hasLongestContent: true },
    },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
};
