import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { printPdf } from '../../dev/server/printPdf';
import { buildPdfDocument } from '../../src/pdf/document';
import { buildTimesheetPages } from '../../src/pdf/timesheetPages';
import { AppDriver } from './AppDriver';
import { readPdf } from './readPdf';
import { buildScreenRecords } from './records';

export { expect };

export const test = baseTest.extend({
  hasLongestContent: [false, { option: true }],

  async app({ page }, use) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await use(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },

  async screenRecords({ hasLongestContent }, use) {
    await use(buildScreenRecords({ hasLongestContent }));
  },

  /** Saves a screenshot and fails on a serious accessibility violation. */
  async captureScreen({ app, page }, use, testInfo) {
    await use(async screenName => {
      // Queries, toasts and the PDF frame settle without a signal that the page could observe.
      await page.waitForTimeout(700);
      await app.waitUntilStable();
      await page.screenshot({
        path: `build/screenshots/${testInfo.project.name || 'test'}/${screenName}.png`,
      });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${screenName}: ${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations).toEqual([]);
    });
  },

  /** Prints the result of `buildTestPrintData` through Chromium and returns the PDF's pages. */
  async printTimesheet({ context }, use) {
    await use(async (printData, imageDataUris = new Map()) => {
      const pdfDocument = buildPdfDocument({
        title: 'Test',
        pages: buildTimesheetPages(printData),
        imageDataUris,
      });
      return readPdf(await printPdf(context, pdfDocument));
    });
  },
});
