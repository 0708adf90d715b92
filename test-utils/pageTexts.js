import { buildPdfDocument } from '../src/pdf/document';
import { buildTimesheetPages } from '../src/pdf/timesheetPages';
import { buildTestPrintData } from './builders';

/** Returns the text of each page of a document's HTML. */
export function getPageTexts(html) {
  return html
    .split('<section>')
    .slice(1)
    .map(pageHtml => pageHtml.replace(/(<[^>]*>|\s)+/g, ' '));
}

/** `overrides` are those of `buildTestPrintData`. */
export function buildTestDocument(overrides) {
  return buildPdfDocument({
    title: 'Test',
    pages: buildTimesheetPages(buildTestPrintData(overrides)),
    imageDataUris: new Map(),
  });
}

export function buildPageTexts(overrides) {
  return getPageTexts(buildTestDocument(overrides).html);
}
