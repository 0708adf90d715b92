import fs from 'node:fs';
import { listFiles } from './nodeFileSystem';

const TABLE_NAMES = [
  'clients',
  'templates',
  'timesheets',
  'workerEntries',
  'materialLines',
  'signatures',
  'exports',
  'settings',
];

/** Returns every row by table name, and under `files` the content of every stored file. */
export async function readStoredState({
  database,
  fileSystem: { documentDirectory },
}) {
  const state = {
    files: Object.fromEntries(
      listFiles(documentDirectory).map(fileUri => [
        fileUri,
        fs.readFileSync(`${documentDirectory}/${fileUri}`, 'utf8'),
      ]),
    ),
  };
  for (const tableName of TABLE_NAMES) {
    state[tableName] = await database.getAll(
      `SELECT * FROM ${tableName} ORDER BY id`,
    );
  }
  return state;
}

export function listStoredFiles({ fileSystem }) {
  return listFiles(fileSystem.documentDirectory);
}
