import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';
import { toIsoDate } from '../../src/domain/dates';
import { getDefaultDayType } from '../../src/domain/dayType';

const SETTINGS = {
  companyName: 'Elektro Weber GmbH',
  companyAddress: 'Lindenweg 3\n86150 Augsburg',
  jobPrefix: 'K-',
  holidayState: 'BY',
};

const CLIENTS = [
  {
    name: 'Beispiel GmbH',
    contact: 'Maria Berger, Bauleitung',
    template: {
      title: 'Regiebericht',
      accentColor: '#1B7F46',
      footerText: 'Bitte Auftragsnummer angeben.',
    },
  },
  {
    name: 'Bäckerei Sonnleitner',
    contact: 'Franz Sonnleitner',
    template: { accentColor: '#C2550A' },
  },
  { name: 'Hausverwaltung Öztürk', contact: 'Aylin Öztürk' },
  {
    name: 'Kühlhaus Nord',
    contact: 'Sven Petersen, Technik',
    template: { title: 'Arbeitsnachweis', accentColor: '#65309C' },
  },
  { name: 'Stadtwerke Lechfeld', contact: 'Petra Maurer' },
];

const WORKERS = [
  { name: 'Jonas Weber', qualification: 'Meister' },
  { name: 'Emre Yılmaz', qualification: 'Geselle' },
  { name: 'Lena Vogt' },
  { name: 'Paweł Nowak' },
];
const LOCATIONS = [
  'Halle 2, Werkstraße',
  'Lager Süd, Industriering',
  'Bahnhofstraße',
  'Am Mühlbach',
  'Gögginger Straße',
];
const SENTENCES = [
  'Unterverteilung getauscht, Zuleitung neu aufgelegt und alle Stromkreise beschriftet.',
  'Isolationsmessung und Funktionsprüfung ohne Mängel.',
  'Beleuchtung auf LED umgerüstet.',
  'Störung an der Torsteuerung gesucht und behoben.',
];
const MATERIALS = [
  { description: 'Mantelleitung NYM-J 5 × 10 mm²', unit: 'm' },
  { description: 'Leitungsschutzschalter B16', unit: 'Stk.' },
  { description: 'Kleinverteiler, dreireihig', unit: 'Stk.' },
  { description: 'Kabelkanal 40 × 60', unit: 'm' },
  { description: 'LED-Feuchtraumleuchte', unit: 'Stk.' },
];
const STATUS_DISTRIBUTION = [
  'draft',
  'invalidated',
  'signed',
  'signed',
  ...Array(8).fill('exported'),
];

/** A seeded Park-Miller generator, so that every run gets the same data. */
function createRandomSource(seed) {
  let state = seed;
  function getInteger(upperBound) {
    state = (state * 48_271) % 2_147_483_647;
    return state % upperBound;
  }
  return {
    getInteger,
    pickItem: items => items[getInteger(items.length)],
    pickSubset: items => items.filter(() => getInteger(2) === 0),
  };
}

/** Returns dates back from `lastDate`: three on each weekday, and one on some weekend days. */
function generateDates(dateCount, lastDate) {
  const dates = [];
  for (let dayOffset = 0; dates.length < dateCount; dayOffset++) {
    const date = subDays(lastDate, dayOffset);
    const weekendCount = date.getDate() % 3 === 0 ? 1 : 0;
    dates.push(
      ...Array(isWeekend(date) ? weekendCount : 3).fill(toIsoDate(date)),
    );
  }
  return dates.slice(0, dateCount);
}

function generateTimesheet(random, jobNumber, billingDate) {
  const client = random.pickItem(CLIENTS);
  const workers = random.pickSubset(WORKERS);
  return {
    jobNumber,
    billingDate,
    dayType: getDefaultDayType(billingDate, SETTINGS.holidayState),
    clientName: client.name,
    signerName: client.contact.split(',')[0],
    status: random.pickItem(STATUS_DISTRIBUTION),
    location: `${random.pickItem(LOCATIONS)} ${1 + random.getInteger(20)}`,
    distanceKm: 2 + random.getInteger(120) / 2,
    workDescription: random.pickSubset(SENTENCES).join(' '),
    workerEntries: (workers.length > 0 ? workers : [WORKERS[0]]).map(
      worker => ({
        ...worker,
        start: random.pickItem(['07:00', '07:30', '08:15']),
        end: random.pickItem(['11:20', '12:00', '15:30']),
        breakMinutes: random.pickItem([30, 45]),
        travelMinutes: random.pickItem([null, null, null, 40]),
      }),
    ),
    materialLines: random
      .pickSubset(MATERIALS)
      .map(material => ({ ...material, quantity: 1 + random.getInteger(24) })),
  };
}

/** Returns the input of `insertRecords`. The newest timesheets are the same for every count. */
export function generateRecords({
  timesheetCount,
  seed = 2027,
  lastDate = new Date(),
}) {
  const random = createRandomSource(seed);
  const timesheets = generateDates(timesheetCount, lastDate).map(
    (billingDate, index) =>
      generateTimesheet(
        random,
        `K-${1000 + timesheetCount - index}`,
        billingDate,
      ),
  );
  return {
    settings: SETTINGS,
    clients: CLIENTS,
    timesheets: timesheets.reverse(),
  };
}
