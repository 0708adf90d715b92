import { generateRecords } from '../../dev/sampleData/generateRecords';
import { getCurrentDate } from '../../src/domain/dates';
import {
  MAX_DISTANCE_KM,
  MAX_MATERIAL_LINE_COUNT,
  MAX_QUANTITY,
  MAX_TEXT_LENGTHS,
  MAX_WORKER_COUNT,
} from '../../src/domain/limits';

const JONAS = {
  name: 'Jonas Weber',
  start: '07:00',
  end: '15:30',
  breakMinutes: 30,
};
const EMRE = { ...JONAS, name: 'Emre Yılmaz', start: '07:30' };

/** Describes a complete timesheet "K-1001" of today for `app.open`. */
export function describeTimesheet(overrides) {
  return {
    jobNumber: 'K-1001',
    billingDate: getCurrentDate(),
    location: 'Halle 2, Werkstraße 14, Augsburg',
    distanceKm: 12,
    workerEntries: [JONAS],
    ...overrides,
  };
}

function buildLongestText(limitName, prefix = '') {
  const text =
    prefix +
    'Donaudampfschifffahrtsgesellschaft Wärmepumpenwartung Süd '.repeat(100);
  return `${text.slice(0, MAX_TEXT_LENGTHS[limitName] - 1)}.`;
}

function buildLongestRecords() {
  const client = {
    name: buildLongestText('clientName', 'Beispiel GmbH '),
    contact: buildLongestText('clientContact'),
    notes: buildLongestText('clientNotes'),
  };
  const template = {
    title: buildLongestText('templateTitle'),
    footerText: buildLongestText('footerText'),
    accentColor: '#FFE600',
  };
  const workerEntry = {
    start: '22:00',
    end: '21:30',
    breakMinutes: 30,
    qualification: buildLongestText('qualification'),
    travelMinutes: 1440,
  };
  return {
    settings: {
      companyName: buildLongestText('companyName'),
      companyAddress: buildLongestText('companyAddress'),
      holidayState: 'MV',
    },
    client: { ...client, template },
    timesheet: {
      jobNumber: buildLongestText('jobNumber', 'K-1091 '),
      location: buildLongestText('location'),
      distanceKm: MAX_DISTANCE_KM,
      workDescription: buildLongestText('workDescription'),
      signerName: buildLongestText('signerName'),
      remark: buildLongestText('remark'),
      workerEntries: Array.from({ length: MAX_WORKER_COUNT }, (_, index) => ({
        ...workerEntry,
        name: buildLongestText('workerName', `${index + 1} `),
      })),
      materialLines: Array(MAX_MATERIAL_LINE_COUNT).fill({
        description: buildLongestText('materialDescription', 'Mantelleitung '),
        quantity: MAX_QUANTITY,
        unit: buildLongestText('unit'),
      }),
    },
  };
}

const ORDINARY_TIMESHEET = {
  jobNumber: 'K-1091',
  workDescription:
    'Unterverteilung in Halle 2 getauscht, Zuleitung neu aufgelegt und alle Stromkreise beschriftet.',
  workerEntries: [JONAS, EMRE],
  materialLines: [
    {
      description: 'Mantelleitung NYM-J 5 × 10 mm²',
      quantity: 12.5,
      unit: 'm',
    },
    { description: 'Leitungsschutzschalter B16', quantity: 9, unit: 'Stk.' },
  ],
};

/** The sample data, led by a signed timesheet "K-1091" of "Beispiel GmbH". */
export function buildScreenRecords({ hasLongestContent }) {
  const sample = generateRecords({ timesheetCount: 90 });
  const [firstClient, ...otherClients] = sample.clients;
  const { settings, client, timesheet } = hasLongestContent
    ? buildLongestRecords()
    : {
        settings: sample.settings,
        client: firstClient,
        timesheet: ORDINARY_TIMESHEET,
      };
  return {
    settings,
    clients: [client, ...otherClients],
    timesheets: [
      ...sample.timesheets,
      describeTimesheet({
        ...timesheet,
        clientName: client.name,
        status: 'signed',
      }),
    ],
  };
}
