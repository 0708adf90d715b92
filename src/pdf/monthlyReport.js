import {
  formatDate,
  formatDistance,
  formatHours,
  formatMonth,
  formatNumber,
  formatTravelHours,
  joinDetails,
} from '../domain/formatting';
import { STANDARD_TEMPLATE } from '../domain/template';
import {
  DAY_TYPE_LABELS,
  FIELD_LABELS,
  MONTHLY_REPORT_LABEL,
  STATUS_LABELS,
} from '../labels';
import { buildPdfDocument } from './document';
import { paginateSections } from './paginate';
import { createFactsSection, createTableSection } from './sections';

const color = STANDARD_TEMPLATE.accentColor;

function createTotalsSection({ timesheets, totals }) {
  return createFactsSection([
    [
      {
        label: 'Stundenzettel',
        value: formatNumber(timesheets.length),
        detail:
          totals.unsignedCount > 0
            ? `davon ${totals.unsignedCount} ohne gültige Unterschrift`
            : '',
      },
      { label: FIELD_LABELS.totalMinutes, value: formatHours(totals.minutes) },
      {
        label: FIELD_LABELS.distanceKm,
        value: formatDistance(totals.distanceKm),
        detail: formatTravelHours(totals.travelMinutes),
      },
    ],
  ]);
}

function createWorkersSection({ totals, workerTotals }) {
  const dayTypeColumns = Object.entries(DAY_TYPE_LABELS).map(
    ([dayType, label]) => ({
      label,
      width: 106,
      getText: worker => formatHours(worker.minutesByDayType[dayType]),
      total: formatHours(totals.minutesByDayType[dayType]),
    }),
  );
  return createTableSection({
    title: 'Stunden je Mitarbeiter',
    color,
    columns: [
      {
        label: FIELD_LABELS.workerEntries,
        getText: worker => worker.name,
        total: 'Gesamt',
      },
      ...dayTypeColumns,
      {
        label: 'Stunden',
        width: 106,
        getText: worker => formatHours(worker.minutes),
        total: formatHours(totals.minutes),
      },
    ],
    items: workerTotals,
  });
}

function createTimesheetsSection({ timesheets, totals }) {
  return createTableSection({
    title: 'Stundenzettel',
    color,
    columns: [
      {
        label: 'Auftrag',
        getText: ({ jobNumber, clientName }) =>
          joinDetails([jobNumber, clientName]),
        total: 'Gesamt',
      },
      {
        label: 'Datum',
        width: 100,
        getText: timesheet => formatDate(timesheet.billingDate),
      },
      {
        label: 'Status',
        width: 152,
        getText: timesheet => STATUS_LABELS[timesheet.status],
      },
      {
        label: 'Stunden',
        width: 106,
        getText: timesheet => formatHours(timesheet.totalMinutes),
        total: formatHours(totals.minutes),
      },
    ],
    items: timesheets,
  });
}

/** Returns the summary followed by `timesheetPages`: `html` with the other fields of a `pdfDocument`. */
export function buildMonthlyReportHtml({
  report,
  settings,
  timesheetPages,
  imageDataUris,
}) {
  const subtitle = joinDetails([formatMonth(report.month), report.clientName]);
  const summaryPages = paginateSections({
    letterhead: {
      title: MONTHLY_REPORT_LABEL,
      subtitle,
      template: STANDARD_TEMPLATE,
      settings,
    },
    sections: [
      createTotalsSection(report),
      createWorkersSection(report),
      createTimesheetsSection(report),
    ],
  });
  return buildPdfDocument({
    title: `${MONTHLY_REPORT_LABEL} ${subtitle}`,
    pages: [...summaryPages, ...timesheetPages],
    imageDataUris,
  });
}
