import {
  hasAnyTimesheet,
  selectListRows,
  selectMinutesByMonth,
} from '../database/timesheetListQueries';
import { pickFields } from '../domain/collections';
import { getMonthBounds, toIsoMonth } from '../domain/dates';

const PAGE_SIZE = 50;

function getRowMonthBounds(row) {
  return getMonthBounds(toIsoMonth(row.billingDate));
}

/**
 * Returns one page of list rows, the whole total of each month on that page, and the
 * `cursor` of the next page or null. Every field of `filter` is optional: `searchQuery`,
 * `statuses`, `clientId` (null for timesheets without a client) and the `dateBounds`
 * of a month. `hasTimesheets` ignores the filter.
 */
export async function getTimesheetPage(database, filter = {}, cursor = null) {
  const rows = await selectListRows(database, { ...filter, cursor }, PAGE_SIZE);
  if (rows.length === 0) {
    const hasTimesheets = await hasAnyTimesheet(database);
    return { rows, hasTimesheets, minutesByMonth: {}, nextCursor: null };
  }
  const lastRow = rows.at(-1);
  const dateBounds = {
    firstDate: getRowMonthBounds(lastRow).firstDate,
    lastDate: getRowMonthBounds(rows[0]).lastDate,
  };
  return {
    rows,
    hasTimesheets: true,
    minutesByMonth: await selectMinutesByMonth(database, {
      ...filter,
      dateBounds,
    }),
    nextCursor:
      rows.length === PAGE_SIZE
        ? pickFields(lastRow, ['billingDate', 'createdAt', 'id'])
        : null,
  };
}
