import fs from 'node:fs';
import os from 'node:os';
import { startApp } from '../src/services/startApp';
import { createNodeFileSystem, nodeZipArchive } from './nodeFileSystem';
import { openSqliteConnection } from './sqliteConnection';

const cleanupTasks = [];

afterAll(async () => {
  for (const runCleanup of cleanupTasks.splice(0)) {
    await runCleanup();
  }
});

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(`${os.tmpdir()}/stundensiegel-`);
  cleanupTasks.push(() =>
    fs.rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}

function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/** The adapters of one empty device. A "PDF" holds its HTML, and components are host elements. */
export function createTestAdapters() {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  const connection = openSqliteConnection();
  cleanupTasks.push(connection.close);
  return {
    openDatabase: jest.fn(async () => connection),
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(),
    renderPdf: jest.fn(({ html }, outputPath) =>
      fileSystem.writeFile(outputPath, html, 'utf8'),
    ),
    renderPdfPage: jest.fn(),
    shareFile: jest.fn(async () => 'completed'),
    pickImage: jest.fn(async () => {
      const path = `${fileSystem.cacheDirectory}/picked.png`;
      await fileSystem.writeFile(path, 'image bytes', 'utf8');
      return { path, width: 420, height: 594 };
    }),
    pickDocument: jest.fn(async () => null),
    zipArchive: { ...nodeZipArchive },
    orientation: { lockLandscape: jest.fn(), restoreDefault: jest.fn() },
    haptics: { triggerLightImpact: jest.fn() },
    subscribeToBackButton: jest.fn(() => jest.fn()),
    SignaturePad: 'SignaturePad',
    HtmlView: 'HtmlView',
    DatePicker: 'DatePicker',
    SheetTextInput: 'TextInput',
  };
}

export function createTestDependencies() {
  return startApp(createTestAdapters());
}

export async function openTestDatabase() {
  return (await createTestDependencies()).database;
}

export function readLastSharedFile({ shareFile }) {
  return fs.readFileSync(shareFile.mock.lastCall[0].path, 'utf8');
}
