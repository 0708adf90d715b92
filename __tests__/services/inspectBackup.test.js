import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_ENTRY_MEGABYTES,
  MAX_BACKUP_MEGABYTES,
} from '../../src/domain/limits';
import { inspectBackup } from '../../src/services/inspectBackup';
import { createTestDependencies } from '../../test-utils/dependencies';
import { listFiles } from '../../test-utils/nodeFileSystem';
import {
  createBackupFile,
  createClient,
  createExportedTimesheet,
  ignoreProgress,
  restoreBackupFile,
  toPickedDocument,
} from '../../test-utils/records';
import { readStoredState } from '../../test-utils/storedState';

const BATCH_NAME = 'timesheets/00001.json';

let archivePath;
let target;

beforeEach(async () => {
  const source = await createTestDependencies();
  await createExportedTimesheet(source, {
    clientId: (await createClient(source.database)).id,
  });
  archivePath = await createBackupFile(source);
  target = await createTestDependencies();
});

/** `editTexts` changes an object from entry path to text. */
function editArchive(editTexts) {
  const convertValues = (object, convert) =>
    Object.fromEntries(
      Object.entries(object).map(([path, value]) => [path, convert(value)]),
    );
  const texts = convertValues(
    unzipSync(new Uint8Array(fs.readFileSync(archivePath))),
    bytes => strFromU8(bytes),
  );
  editTexts(texts);
  fs.writeFileSync(
    archivePath,
    zipSync(convertValues(texts, text => Uint8Array.from(strToU8(text)))),
  );
}

function replaceText(entryPath, pattern, replacement) {
  editArchive(texts => {
    texts[entryPath] = (texts[entryPath] ?? '').replace(pattern, replacement);
  });
}

function removeEntry(pathPrefix) {
  editArchive(
    texts =>
      delete texts[
        Object.keys(texts).find(path => path.startsWith(pathPrefix))
      ],
  );
}

test.each([
  [
    'a truncated file',
    'archiveUnreadable',
    () => fs.truncateSync(archivePath, 500),
  ],
  ['a ZIP without a manifest', 'backupForeign', () => removeEntry('manifest')],
  [
    "another app's manifest",
    'backupForeign',
    () => replaceText('manifest.json', 'stundensiegel', 'other'),
  ],
  [
    'a newer format version',
    'backupTooNew',
    () =>
      replaceText('manifest.json', '"formatVersion":1', '"formatVersion":2'),
  ],
  [
    'a parent path',
    'backupUnsafePath',
    () => replaceText('images/../../x', '', 'x'),
  ],
  ['an absolute path', 'backupUnsafePath', () => replaceText('/x', '', 'x')],
  [
    'a parent path in a record',
    'backupDamaged',
    () => replaceText(BATCH_NAME, 'exports/', 'exports/../'),
  ],
  ['a missing batch', 'backupDamaged', () => removeEntry('timesheets/')],
  ['a missing PDF', 'backupDamaged', () => removeEntry('exports/')],
  [
    'a missing client',
    'backupDamaged',
    () => replaceText('clients.json', /.+/, '[]'),
  ],
  [
    'an edited signature',
    'backupDamaged',
    () => replaceText(BATCH_NAME, 'Maria', 'Mario'),
  ],
  [
    'edited signed content',
    'backupDamaged',
    () => replaceText(BATCH_NAME, '"end":"15:30"', '"end":"18:30"'),
  ],
])(
  'rejects %s with %s and changes nothing',
  async (subject, code, damageArchive) => {
    const originalState = await readStoredState(target);
    damageArchive();

    await expect(restoreBackupFile(target, archivePath)).rejects.toMatchObject({
      code,
    });

    expect(await readStoredState(target)).toEqual(originalState);
    expect(listFiles(target.fileSystem.cacheDirectory)).toEqual([]);
  },
);

test('rejects an oversized file before copying it', async () => {
  const document = {
    sizeBytes: MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE + 1,
    saveTo: jest.fn(),
  };

  await expect(
    inspectBackup(target, document, ignoreProgress),
  ).rejects.toMatchObject({ code: 'backupTooLarge' });

  expect(document.saveTo).not.toHaveBeenCalled();
});

test('rejects an entry that expands past its limit', async () => {
  target.zipArchive.listEntries = async () => [
    {
      path: 'manifest.json',
      size: MAX_BACKUP_ENTRY_MEGABYTES * BYTES_PER_MEGABYTE + 1,
    },
  ];

  await expect(restoreBackupFile(target, archivePath)).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
});

test('rejects a backup that exceeds the free space', async () => {
  target.fileSystem.getFreeBytes = async () => 100;

  await expect(restoreBackupFile(target, archivePath)).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('counts the records of a renamed backup', async () => {
  fs.renameSync(archivePath, `${archivePath} (1).bin`);

  const backup = await inspectBackup(
    target,
    toPickedDocument(target, `${archivePath} (1).bin`),
    ignoreProgress,
  );

  expect(backup.counts).toEqual({
    timesheetCount: 1,
    signatureCount: 1,
    exportCount: 1,
    clientCount: 1,
  });
});
