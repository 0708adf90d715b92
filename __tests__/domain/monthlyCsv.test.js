import Papa from 'papaparse';
import { buildMonthlyCsv } from '../../src/domain/monthlyCsv';
import { buildTimesheet, buildWorkerEntry } from '../../test-utils/builders';

function buildCsv(overrides) {
  return buildMonthlyCsv([
    { ...buildTimesheet(overrides), clientName: 'Müller' },
  ]);
}

function readColumn(csv, columnName) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map(
    row => row[columnName],
  );
}

test('writes a BOM, semicolons, decimal commas and CRLF', () => {
  const workerEntries = [
    buildWorkerEntry({
      end: '15:50',
      qualification: 'Geselle',
      travelMinutes: 40,
    }),
  ];

  expect(
    buildCsv({ location: 'Halle', distanceKm: 1234.5, workerEntries }),
  ).toBe(
    '\ufeffDatum;Auftragsnummer;Kunde;Einsatzort;Tagesart;Mitarbeiter;Qualifikation;Beginn;Ende;Pause (Min.);Arbeitszeit (Min.);Stunden;Fahrzeit (Min.);Fahrtstrecke (km);Status\r\n' +
      '08.01.2027;K-1001;Müller;Halle;Werktag;Jonas Weber;Geselle;07:00;15:50;30;500;8,33;40;1234,5;Entwurf\r\n',
  );
});

test('writes the kilometres once per timesheet', () => {
  const csv = buildCsv({
    distanceKm: 12,
    workerEntries: [buildWorkerEntry(), buildWorkerEntry()],
  });

  expect(readColumn(csv, 'Fahrtstrecke (km)')).toEqual(['12', '']);
});

test('keeps semicolons and quotes inside their cell', () => {
  expect(
    readColumn(buildCsv({ location: 'Tor "A"; Halle' }), 'Einsatzort'),
  ).toEqual(['Tor "A"; Halle']);
});

test.each(['=1+1', '+49 821', '-Keller', '@Lager'])(
  'escapes the formula start of %j',
  location => {
    expect(readColumn(buildCsv({ location }), 'Einsatzort')).toEqual([
      `'${location}`,
    ]);
  },
);

test.each(['0099', '2027-01', '1/26', '1e3', 'MAI-12'])(
  'keeps the number-like job number %j as text',
  jobNumber => {
    expect(readColumn(buildCsv({ jobNumber }), 'Auftragsnummer')).toEqual([
      `="${jobNumber}"`,
    ]);
  },
);
