import {
  CONFIRMATION_SENTENCE,
  DAY_TYPE_LABELS,
  FIELD_LABELS,
  REMARK_LABEL,
  SIGNER_NAME_LABEL,
} from '../labels';
import {
  formatDate,
  formatDecimalHours,
  formatDistance,
  formatDuration,
  formatEndTime,
  formatMinutes,
  formatQuantity,
  formatTimestamp,
  joinDetails,
} from './formatting';
import { formatSignatureChecksum } from './signatureChecksum';
import { calculateTotalTravelMinutes } from './workingTime';

// The fields that can be positioned on a client's form.
//
// getValue(printData, workerEntry)  The value; a falsy result prints nothing.
// type       'text' by default, or 'multiline', 'cross', 'image' or 'signature'.
// w, h       The size of a new field position, in percent.
// variantOf  The key of a field with the same value; printing either one is enough.
// isOptional The value is layout or stands in the page footer, so it needs no position.
// section    The part of the standard layout that prints the value on the attachment.

function createCrossField(dayType) {
  return {
    key: `${dayType}Cross`,
    label: `Kreuz bei ${DAY_TYPE_LABELS[dayType]}`,
    type: 'cross',
    w: 3,
    h: 2,
    variantOf: 'dayType',
    getValue: ({ timesheet }) => timesheet.dayType === dayType && 'X',
  };
}

const JOB_FIELDS = [
  {
    key: 'jobNumber',
    label: FIELD_LABELS.jobNumber,
    isOptional: true,
    getValue: ({ timesheet }) => timesheet.jobNumber,
  },
  {
    key: 'billingDate',
    label: FIELD_LABELS.billingDate,
    getValue: ({ timesheet }) => formatDate(timesheet.billingDate),
  },
  {
    key: 'clientName',
    label: FIELD_LABELS.clientId,
    w: 36,
    getValue: ({ client }) => client?.name,
  },
  {
    key: 'clientContact',
    label: 'Kontaktzeile',
    w: 36,
    getValue: ({ client }) => client?.contact,
  },
  {
    key: 'location',
    label: FIELD_LABELS.location,
    w: 56,
    getValue: ({ timesheet }) => timesheet.location,
  },
  {
    key: 'distanceKm',
    label: FIELD_LABELS.distanceKm,
    w: 14,
    getValue: ({ timesheet, template }) =>
      template.showDistance &&
      timesheet.distanceKm > 0 &&
      formatDistance(timesheet.distanceKm),
  },
  {
    key: 'dayType',
    label: FIELD_LABELS.dayType,
    getValue: ({ timesheet }) => DAY_TYPE_LABELS[timesheet.dayType],
  },
  ...Object.keys(DAY_TYPE_LABELS).map(createCrossField),
];

const WORKER_FIELDS = [
  {
    key: 'workerName',
    label: FIELD_LABELS.name,
    w: 28,
    getValue: (_, entry) => entry.name,
  },
  {
    key: 'workerStart',
    label: FIELD_LABELS.start,
    getValue: (_, entry) => entry.start,
  },
  {
    key: 'workerEnd',
    label: FIELD_LABELS.end,
    getValue: (_, entry) => formatEndTime(entry),
  },
  {
    key: 'workerBreak',
    label: FIELD_LABELS.breakMinutes,
    getValue: ({ template }, entry) =>
      template.showBreak &&
      entry.breakMinutes > 0 &&
      formatMinutes(entry.breakMinutes),
  },
  {
    key: 'workerHours',
    label: 'Stunden',
    getValue: (_, entry) => formatDecimalHours(entry.minutes),
  },
  {
    key: 'workerDuration',
    label: 'Std:Min',
    variantOf: 'workerHours',
    getValue: (_, entry) => formatDuration(entry.minutes),
  },
  {
    key: 'workerQualification',
    label: FIELD_LABELS.qualification,
    w: 14,
    getValue: (_, entry) => entry.qualification,
  },
  {
    key: 'workerTravelTime',
    label: FIELD_LABELS.travelMinutes,
    getValue: (_, entry) =>
      entry.travelMinutes && formatMinutes(entry.travelMinutes),
  },
].map(field => ({ w: 10, section: 'workers', isPerWorker: true, ...field }));

const WORK_FIELDS = [
  {
    key: 'totalHours',
    label: FIELD_LABELS.totalMinutes,
    w: 12,
    getValue: ({ timesheet }) => formatDecimalHours(timesheet.totalMinutes),
  },
  {
    key: 'totalDuration',
    label: 'Gesamt in Std:Min',
    w: 12,
    variantOf: 'totalHours',
    getValue: ({ timesheet }) => formatDuration(timesheet.totalMinutes),
  },
  {
    key: 'totalTravelTime',
    label: 'Fahrzeit gesamt',
    w: 12,
    section: 'workers',
    getValue: ({ timesheet }) => {
      const travelMinutes = calculateTotalTravelMinutes(
        timesheet.workerEntries,
      );
      return travelMinutes > 0 && formatMinutes(travelMinutes);
    },
  },
  {
    key: 'workDescription',
    label: FIELD_LABELS.workDescription,
    type: 'multiline',
    w: 80,
    h: 14,
    section: 'description',
    getValue: ({ timesheet }) => timesheet.workDescription,
  },
  {
    key: 'materialLines',
    label: FIELD_LABELS.materialLines,
    type: 'multiline',
    w: 80,
    h: 10,
    section: 'materials',
    getValue: ({ timesheet, template }) =>
      template.showMaterials &&
      timesheet.materialLines
        .map(line => joinDetails([formatQuantity(line), line.description]))
        .join('\n'),
  },
];

const SIGNATURE_FIELDS = [
  {
    key: 'signature',
    label: 'Unterschrift',
    type: 'signature',
    w: 34,
    h: 7,
    getValue: ({ signature }) => signature?.svgPath,
  },
  {
    key: 'signerName',
    label: SIGNER_NAME_LABEL,
    w: 30,
    getValue: ({ signature }) => signature?.signerName,
  },
  {
    key: 'signingDate',
    label: 'Datum der Unterschrift',
    getValue: ({ signature }) => signature && formatDate(signature.signedAt),
  },
  {
    key: 'signedAt',
    label: 'Datum mit Uhrzeit',
    variantOf: 'signingDate',
    getValue: ({ signature }) =>
      signature && formatTimestamp(signature.signedAt),
  },
  {
    key: 'remark',
    label: REMARK_LABEL,
    type: 'multiline',
    w: 50,
    h: 5,
    getValue: ({ signature }) => signature?.remark,
  },
  {
    key: 'confirmationSentence',
    label: 'Bestätigungssatz',
    w: 50,
    isOptional: true,
    getValue: () => CONFIRMATION_SENTENCE,
  },
  {
    key: 'signatureChecksum',
    label: 'Prüfcode',
    w: 30,
    isOptional: true,
    getValue: ({ signature }) =>
      signature && formatSignatureChecksum(signature.signatureChecksum),
  },
];

const LETTERHEAD_FIELDS = [
  {
    key: 'companyName',
    label: 'Firmenname',
    w: 36,
    isOptional: true,
    getValue: ({ settings }) => settings.companyName,
  },
  {
    key: 'companyAddress',
    label: 'Anschrift',
    type: 'multiline',
    w: 36,
    h: 5,
    isOptional: true,
    getValue: ({ settings }) => settings.companyAddress,
  },
  {
    key: 'companyLogo',
    label: 'Firmenlogo',
    type: 'image',
    h: 6,
    isOptional: true,
    getValue: ({ settings }) => settings.logoUri,
  },
  {
    key: 'templateLogo',
    label: 'Logo des Kunden',
    type: 'image',
    h: 6,
    isOptional: true,
    getValue: ({ template }) => template.headerLogoUri,
  },
  {
    key: 'title',
    label: 'Überschrift',
    isOptional: true,
    getValue: ({ template }) => template.title,
  },
  {
    key: 'footerText',
    label: 'Fußzeile',
    w: 80,
    isOptional: true,
    getValue: ({ template }) => template.footerText,
  },
];

export const FORM_FIELD_GROUPS = [
  { title: 'Auftrag', fields: JOB_FIELDS },
  { title: 'Mitarbeiterzeilen', fields: WORKER_FIELDS },
  { title: 'Summen, Arbeiten und Material', fields: WORK_FIELDS },
  { title: 'Bestätigung', fields: SIGNATURE_FIELDS },
  { title: 'Betrieb und Vorlage', fields: LETTERHEAD_FIELDS },
];

/** Maps each key to its field, with the defaults filled in. */
export const FORM_FIELDS = Object.fromEntries(
  FORM_FIELD_GROUPS.flatMap(group => group.fields).map(field => [
    field.key,
    { type: 'text', w: 22, h: 2.6, ...field },
  ]),
);
