export const STATUS_LABELS = {
  draft: 'Entwurf',
  signed: 'Unterschrieben',
  invalidated: 'Unterschrift ungültig',
  exported: 'Exportiert',
};

export const DAY_TYPE_LABELS = {
  normal: 'Werktag',
  weekend: 'Wochenende',
  holiday: 'Feiertag',
};

export const STEP_LABELS = {
  job: 'Auftrag',
  workers: 'Mitarbeiter',
  description: 'Ausgeführte Arbeiten',
  materials: 'Material und Fahrt',
  review: 'Prüfen',
};

export const FIELD_LABELS = {
  jobNumber: 'Auftragsnummer',
  clientId: 'Kunde',
  billingDate: 'Abrechnungsdatum',
  dayType: 'Tagesart',
  location: 'Einsatzort',
  distanceKm: 'Fahrtstrecke',
  workDescription: 'Ausgeführte Arbeiten',
  totalMinutes: 'Gesamtstunden',
  workerEntries: 'Mitarbeiter',
  name: 'Name',
  start: 'Beginn',
  end: 'Ende',
  breakMinutes: 'Pause',
  qualification: 'Qualifikation',
  travelMinutes: 'Fahrzeit',
  materialLines: 'Material',
  description: 'Bezeichnung',
  quantity: 'Menge',
  unit: 'Einheit',
};

export const NEW_TIMESHEET_LABEL = 'Neuer Stundenzettel';
export const BREAK_INPUT_LABEL = 'Pause (Min.)';
export const NEW_CLIENT_LABEL = 'Neuer Kunde';
export const CREATE_BACKUP_LABEL = 'Sicherung erstellen';
export const IMPORT_BACKUP_LABEL = 'Sicherung einlesen';
export const NO_CLIENT_LABEL = 'Ohne Kunde';
export const NO_NAME_LABEL = 'Ohne Namen';
export const EARLIER_VERSION_LABEL = 'Frühere Fassung';
export const NEXT_DAY_LABEL = '+1 Tag';
export const SIGNER_NAME_LABEL = 'Name in Druckbuchstaben';
export const MONTHLY_REPORT_LABEL = 'Monatsübersicht';
export const REMARK_LABEL = 'Anmerkung des Kunden';
export const CONFIRMATION_SENTENCE =
  'Mit meiner Unterschrift bestätige ich diese Angaben.';
