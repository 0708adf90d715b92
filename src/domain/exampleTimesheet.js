import { getCurrentDate, getCurrentTimestamp } from './dates';
import { EMPTY_CONTENT, EMPTY_WORKER_ENTRY } from './timesheet';
import { addDerivedMinutes } from './workingTime';

export const EXAMPLE_CLIENT_NAME = 'Musterkunde';

const WORKER_NAMES = [
  'Max Mustermann',
  'Erika Musterfrau',
  'Paul Beispiel',
  'Anna Muster',
];

const EXAMPLE_SVG_PATH =
  'M0 60Q18 0 26 2Q30 4 28 52Q46 0 54 4Q58 8 56 56Q72 30 80 34Q78 58 88 54Q102 30 108 34Q104 58 116 54Q136 22 140 10Q128 60 146 54Q166 38 160 34Q148 40 158 54Q176 56 214 36';

/** Returns the sample values that the template preview and the field editor show. */
export function buildExamplePrintData({ client, template, settings }) {
  // Optional values appear only where they have a position; otherwise they would add an attachment.
  const { workerQualification, workerTravelTime, totalTravelTime, remark } =
    template.fieldPositions;
  const timesheet = addDerivedMinutes({
    ...EMPTY_CONTENT,
    jobNumber: 'MUSTER-1',
    billingDate: getCurrentDate(),
    dayType: 'normal',
    location: 'Musterstraße 12, Musterstadt',
    distanceKm: 12,
    workDescription: 'Hier steht die Beschreibung der ausgeführten Arbeiten.',
    workerEntries: WORKER_NAMES.map(name => ({
      ...EMPTY_WORKER_ENTRY,
      name,
      start: '07:00',
      end: '15:30',
      breakMinutes: 30,
      qualification: workerQualification ? 'Geselle' : '',
      travelMinutes: workerTravelTime || totalTravelTime ? 45 : null,
    })),
    materialLines: [
      { description: 'Montagematerial', quantity: 4, unit: 'Stk.' },
      { description: 'Leitung', quantity: 12.5, unit: 'm' },
    ],
  });
  const signature = {
    signerName: 'Maria Muster',
    remark: remark ? 'Hier steht die Anmerkung des Kunden.' : '',
    svgPath: EXAMPLE_SVG_PATH,
    signedAt: getCurrentTimestamp(),
    signatureChecksum: '0000000000000000',
    valid: true,
  };
  return {
    timesheet,
    client: {
      name: client.name || EXAMPLE_CLIENT_NAME,
      contact: client.contact,
    },
    signature,
    template,
    settings,
  };
}
