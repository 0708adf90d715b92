import { AppError } from '../domain/AppError';

// MIGRATIONS[n] upgrades a database from user_version n to n + 1.
const MIGRATIONS = [
  `
  CREATE TABLE clients (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    contact TEXT NOT NULL,
    notes TEXT NOT NULL,
    templateId TEXT REFERENCES templates (id) DEFERRABLE INITIALLY DEFERRED,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE templates (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT NOT NULL UNIQUE REFERENCES clients (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    headerLogoUri TEXT,
    footerText TEXT NOT NULL,
    accentColor TEXT NOT NULL,
    showMaterials INTEGER NOT NULL,
    showDistance INTEGER NOT NULL,
    showBreak INTEGER NOT NULL,
    backgroundImageUri TEXT,
    fieldPositions TEXT NOT NULL,
    workerRowSpacing REAL NOT NULL
  );

  CREATE TABLE timesheets (
    id TEXT PRIMARY KEY NOT NULL,
    jobNumber TEXT NOT NULL CHECK (length(jobNumber) BETWEEN 1 AND 40),
    jobNumberKey TEXT NOT NULL UNIQUE,
    jobNumberStem TEXT NOT NULL,
    jobNumberSequence INTEGER,
    baseJobNumber TEXT,
    clientId TEXT REFERENCES clients (id),
    billingDate TEXT NOT NULL,
    dayType TEXT NOT NULL CHECK (dayType IN ('normal', 'weekend', 'holiday')),
    location TEXT NOT NULL,
    distanceKm REAL NOT NULL CHECK (distanceKm >= 0),
    status TEXT NOT NULL
      CHECK (status IN ('draft', 'signed', 'invalidated', 'exported')),
    totalMinutes INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    workDescription TEXT NOT NULL
  );
  -- Covers the list's order, filter, search and month totals.
  CREATE INDEX timesheetsByDate ON timesheets
    (billingDate, createdAt, id, status, totalMinutes, clientId, searchText);
  CREATE INDEX timesheetsByClient ON timesheets (clientId, billingDate, createdAt);
  CREATE INDEX timesheetsByBaseJobNumber ON timesheets (baseJobNumber)
    WHERE baseJobNumber IS NOT NULL;
  CREATE INDEX timesheetsBySequence ON timesheets (jobNumberStem, jobNumberSequence)
    WHERE jobNumberSequence IS NOT NULL;
  CREATE INDEX timesheetsByCreation ON timesheets (createdAt)
    WHERE jobNumberSequence IS NOT NULL;

  CREATE TABLE workerEntries (
    id TEXT PRIMARY KEY NOT NULL,
    timesheetId TEXT NOT NULL REFERENCES timesheets (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position BETWEEN 1 AND 4),
    name TEXT NOT NULL,
    start TEXT,
    "end" TEXT,
    breakMinutes INTEGER NOT NULL CHECK (breakMinutes >= 0),
    minutes INTEGER NOT NULL,
    qualification TEXT NOT NULL,
    travelMinutes INTEGER,
    UNIQUE (timesheetId, position)
  );

  CREATE TABLE materialLines (
    id TEXT PRIMARY KEY NOT NULL,
    timesheetId TEXT NOT NULL REFERENCES timesheets (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    description TEXT NOT NULL,
    quantity REAL,
    unit TEXT NOT NULL,
    UNIQUE (timesheetId, position)
  );

  CREATE TABLE signatures (
    id TEXT PRIMARY KEY NOT NULL,
    timesheetId TEXT NOT NULL REFERENCES timesheets (id) ON DELETE CASCADE,
    valid INTEGER NOT NULL,
    signerName TEXT NOT NULL,
    signedAt TEXT NOT NULL,
    signatureChecksum TEXT NOT NULL,
    remark TEXT NOT NULL,
    clientSnapshot TEXT NOT NULL,
    contentSnapshot TEXT NOT NULL,
    svgPath TEXT NOT NULL
  );
  CREATE INDEX signaturesByTimesheet ON signatures (timesheetId, signedAt);
  CREATE INDEX signaturesBySigningTime ON signatures (signedAt);
  CREATE INDEX signaturesByChecksum ON signatures (signatureChecksum);
  CREATE UNIQUE INDEX validSignatureByTimesheet ON signatures (timesheetId)
    WHERE valid = 1;

  CREATE TABLE exports (
    id TEXT PRIMARY KEY NOT NULL,
    timesheetId TEXT NOT NULL REFERENCES timesheets (id) ON DELETE CASCADE,
    fileUri TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    signedVersion INTEGER NOT NULL,
    contentSnapshot TEXT NOT NULL
  );
  CREATE INDEX exportsByTimesheet ON exports (timesheetId, createdAt);

  -- Files of deleted exports that are still on disk. A restored export keeps its file.
  CREATE TABLE pendingRemovals (fileUri TEXT NOT NULL);
  CREATE TRIGGER cancelPendingRemoval AFTER INSERT ON exports BEGIN
    DELETE FROM pendingRemovals WHERE fileUri = NEW.fileUri;
  END;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    companyName TEXT NOT NULL,
    companyAddress TEXT NOT NULL,
    logoUri TEXT,
    defaultBreak INTEGER NOT NULL,
    jobPrefix TEXT NOT NULL,
    holidayState TEXT,
    lastBackupAt TEXT,
    backupReminderDismissedAt TEXT
  );
  `,
];

export async function migrateDatabase(database) {
  const { user_version: storedVersion } = await database.getFirst(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `Unsupported database: user_version=${storedVersion}, supported=${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.runInTransaction(transaction =>
      transaction.runScript(
        `${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`,
      ),
    );
  }
}
