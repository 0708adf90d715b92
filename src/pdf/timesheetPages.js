import { buildFormPages } from './formPages';
import { buildStandardPages } from './standardPages';

/**
 * Returns pages as `{ isLandscape, block }`. `printData` is
 * `{ timesheet, client, signature, template, settings }`; `client` and `signature` may be null.
 */
export function buildTimesheetPages(printData) {
  return printData.template.backgroundImageUri
    ? buildFormPages(printData)
    : buildStandardPages(printData);
}
