import fs from 'node:fs';
import { connectDatabase } from '../../src/database/connectDatabase';
import {
  createTemporaryDirectory,
  openTestDatabase,
} from '../../test-utils/dependencies';
import { createTimesheet, listTimesheets } from '../../test-utils/records';
import { openSqliteConnection } from '../../test-utils/sqliteConnection';

const INSERT_ROW = "INSERT INTO pendingRemovals VALUES ('x')";
const SELECT_ROWS = 'SELECT * FROM pendingRemovals';

async function insertAndFail(transaction) {
  await transaction.runStatement(INSERT_ROW);
  throw new Error('Task failed');
}

test('turns foreign keys on', async () => {
  const database = await openTestDatabase();

  await expect(
    createTimesheet(database, { clientId: 'unknown' }),
  ).rejects.toThrow('FOREIGN KEY');
});

test('rolls a failed transaction back', async () => {
  const database = await openTestDatabase();

  await expect(database.runInTransaction(insertAndFail)).rejects.toThrow(
    'Task failed',
  );

  expect(await database.getAll(SELECT_ROWS)).toEqual([]);
});

test('hides the rows of an open transaction from a concurrent read', async () => {
  const database = await openTestDatabase();
  let concurrentRead;

  await Promise.allSettled([
    database.runInTransaction(async transaction => {
      await transaction.runStatement(INSERT_ROW);
      concurrentRead = database.getAll(SELECT_ROWS);
      await insertAndFail(transaction);
    }),
  ]);

  expect(await concurrentRead).toEqual([]);
});

test('queues concurrent transactions', async () => {
  const database = await openTestDatabase();

  await Promise.all(
    ['K-1', 'K-2'].map(jobNumber => createTimesheet(database, { jobNumber })),
  );

  expect(await listTimesheets(database)).toHaveLength(2);
});

test('reports a full disk as storageFull', async () => {
  const database = await openTestDatabase();
  await database.getAll('PRAGMA max_page_count = 1');

  await expect(
    createTimesheet(database, { workDescription: 'ä'.repeat(5000) }),
  ).rejects.toMatchObject({ code: 'storageFull' });
});

test('refuses the database of a newer release without changing its file', async () => {
  const filePath = `${createTemporaryDirectory()}/newer.db`;
  const connection = openSqliteConnection(filePath);
  await connection.executeScript('PRAGMA user_version = 99');
  const originalBytes = fs.readFileSync(filePath);

  await expect(connectDatabase(async () => connection)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(fs.readFileSync(filePath)).toEqual(originalBytes);
});
