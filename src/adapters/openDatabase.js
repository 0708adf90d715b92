import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'stundensiegel.db';

async function executeStatement(sqliteDatabase, sql, parameters) {
  const statement = await sqliteDatabase.prepareAsync(sql);
  try {
    const result = await statement.executeAsync(parameters);
    return await result.getAllAsync();
  } finally {
    // Finalizing fails only after a failed step, and would replace that step's error.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export async function openDatabase() {
  const sqliteDatabase = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeStatement: (sql, parameters) =>
      executeStatement(sqliteDatabase, sql, parameters),
    executeScript: sql => sqliteDatabase.execAsync(sql),
    isInTransaction: () => sqliteDatabase.isInTransactionAsync(),
    close: () => sqliteDatabase.closeAsync(),
  };
}
