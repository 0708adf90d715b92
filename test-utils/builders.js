import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { createSignature } from '../src/domain/signature';
import { STANDARD_TEMPLATE } from '../src/domain/template';
import {
  createDraft,
  createMaterialLine,
  createWorkerEntry,
} from '../src/domain/timesheet';
import { addDerivedMinutes } from '../src/domain/workingTime';

export function buildWorkerEntry(overrides) {
  return createWorkerEntry({
    name: 'Jonas Weber',
    start: '07:00',
    end: '15:30',
    breakMinutes: 30,
    ...overrides,
  });
}

export function buildMaterialLine(overrides) {
  return createMaterialLine({
    description: 'Mantelleitung NYM-J',
    quantity: 12.5,
    unit: 'm',
    ...overrides,
  });
}

/** Returns a complete, unsaved draft of 8 hours. */
export function buildTimesheet(overrides) {
  const draft = createDraft(
    {
      jobNumber: 'K-1001',
      billingDate: '2027-01-08',
      location: 'Halle 2, Werkstraße 14',
      workerEntries: [buildWorkerEntry()],
    },
    null,
  );
  return addDerivedMinutes({ ...draft, ...overrides });
}

export function buildTemplate(overrides) {
  return { ...STANDARD_TEMPLATE, ...overrides };
}

/** Returns one looping stroke. */
export function buildStrokes(pointCount = 60) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    x: 40 + index * 4 + 14 * Math.cos(index * 0.7),
    y: 80 + (40 - index / 2) * Math.sin(index * 0.7),
  }));
  return [points];
}

export function buildSignerInput(overrides) {
  return {
    signerName: 'Maria Berger',
    remark: '',
    strokes: buildStrokes(),
    ...overrides,
  };
}

/** Returns an unsaved, valid signature of `timesheet`. */
export function buildSignature(timesheet, overrides) {
  return createSignature({
    timesheet,
    client: null,
    signedAt: new Date(2027, 0, 8, 15, 42).toISOString(),
    ...buildSignerInput(overrides),
  });
}

/** Returns the input of the PDF builders. `signer` is null for an unsigned timesheet. */
export function buildTestPrintData({
  timesheet: timesheetOverrides,
  template,
  settings,
  client = null,
  signer = {},
} = {}) {
  const timesheet = buildTimesheet(timesheetOverrides);
  return {
    timesheet,
    client,
    signature: signer && buildSignature(timesheet, { client, ...signer }),
    template: buildTemplate(template),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

const FORM_FIELD_KEYS = [
  'billingDate',
  'location',
  'dayType',
  'totalHours',
  'signerName',
  'signingDate',
  'signature',
];
const WORKER_FIELD_KEYS = [
  'workerName',
  'workerStart',
  'workerEnd',
  'workerBreak',
  'workerHours',
];

/** Returns a form template with a position for every value of `buildTimesheet()`. */
export function buildFormTemplate({
  backgroundImageUri = 'images/form_210x297.png',
  fieldPositions,
} = {}) {
  return buildTemplate({
    backgroundImageUri,
    fieldPositions: {
      ...Object.fromEntries(
        FORM_FIELD_KEYS.map((key, index) => [
          key,
          { x: 5 + index, y: 10 + index * 6, w: 30, h: 3 },
        ]),
      ),
      ...Object.fromEntries(
        WORKER_FIELD_KEYS.map((key, index) => [
          key,
          { x: 5 + index * 18, y: 70, w: 17, h: 3 },
        ]),
      ),
      ...fieldPositions,
    },
  });
}
