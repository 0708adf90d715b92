import {
  formatDistance,
  formatDuration,
  formatEndTime,
  formatHours,
  formatMinutes,
  formatOptionalNumber,
  formatWeekdayDate,
} from '../domain/formatting';
import { calculateTotalTravelMinutes } from '../domain/workingTime';
import { DAY_TYPE_LABELS, FIELD_LABELS } from '../labels';
import { createLinesBlock, offsetBlock } from './blocks';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_STYLES } from './pageStyle';
import {
  createFactsSection,
  createSection,
  createTableSection,
} from './sections';
import { wrapText } from './wrapText';

export const HIDDEN_BREAK_NOTE = 'Pausen sind bereits abgezogen.';
const TRAVEL_TIME_NOTE = 'Die Fahrzeit ist in den Stunden nicht enthalten.';

export function createJobSection({ timesheet, client, template }) {
  return createFactsSection([
    [
      {
        label: FIELD_LABELS.clientId,
        value: client?.name ?? '–',
        detail: client?.contact,
      },
      {
        label: FIELD_LABELS.billingDate,
        value: formatWeekdayDate(timesheet.billingDate),
      },
      {
        label: FIELD_LABELS.dayType,
        value: DAY_TYPE_LABELS[timesheet.dayType],
      },
    ],
    [
      { label: FIELD_LABELS.location, value: timesheet.location || '–' },
      template.showDistance && {
        label: FIELD_LABELS.distanceKm,
        value: formatDistance(timesheet.distanceKm),
      },
      {
        label: FIELD_LABELS.totalMinutes,
        value: formatHours(timesheet.totalMinutes),
      },
    ].filter(Boolean),
  ]);
}

export function createWorkersSection({ timesheet, template }, color) {
  const { workerEntries, totalMinutes } = timesheet;
  const travelMinutes = calculateTotalTravelMinutes(workerEntries);
  const columns = [
    {
      label: FIELD_LABELS.workerEntries,
      getText: ({ name, qualification }) =>
        qualification ? `${name} (${qualification})` : name,
      total: 'Gesamt',
    },
    {
      label: FIELD_LABELS.start,
      width: 62,
      getText: entry => entry.start ?? '',
    },
    { label: FIELD_LABELS.end, width: 102, getText: formatEndTime },
    template.showBreak && {
      label: FIELD_LABELS.breakMinutes,
      width: 84,
      getText: entry => formatMinutes(entry.breakMinutes),
    },
    {
      label: 'Std:Min',
      width: 78,
      getText: entry => formatDuration(entry.minutes),
      total: formatDuration(totalMinutes),
    },
    {
      label: 'Stunden',
      width: 84,
      getText: entry => formatHours(entry.minutes),
      total: formatHours(totalMinutes),
    },
    travelMinutes > 0 && {
      label: FIELD_LABELS.travelMinutes,
      width: 92,
      getText: entry =>
        entry.travelMinutes ? formatMinutes(entry.travelMinutes) : '–',
      total: formatMinutes(travelMinutes),
    },
  ];
  const notes = [
    !template.showBreak && HIDDEN_BREAK_NOTE,
    travelMinutes > 0 && TRAVEL_TIME_NOTE,
  ];
  return createTableSection({
    title: 'Arbeitszeiten',
    color,
    columns: columns.filter(Boolean),
    items: workerEntries,
    note: notes.filter(Boolean).join(' '),
  });
}

export function createDescriptionSection({ timesheet }, color) {
  const width = CONTENT_WIDTH - 2 * CELL_PADDING;
  const rows = wrapText(timesheet.workDescription, TEXT_STYLES.body, width).map(
    line =>
      offsetBlock(
        createLinesBlock([line], TEXT_STYLES.body, width),
        CELL_PADDING,
        0,
      ),
  );
  return createSection({ title: FIELD_LABELS.workDescription, color, rows });
}

export function createMaterialsSection({ timesheet, template }, color) {
  return createTableSection({
    title: FIELD_LABELS.materialLines,
    color,
    columns: [
      { label: FIELD_LABELS.description, getText: line => line.description },
      {
        label: FIELD_LABELS.quantity,
        width: 110,
        getText: line => formatOptionalNumber(line.quantity),
      },
      { label: FIELD_LABELS.unit, width: 110, getText: line => line.unit },
    ],
    items: template.showMaterials ? timesheet.materialLines : [],
  });
}
