import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';
import { migrateDatabase } from './migrations';

// expo-sqlite errors have no usable code, so the message identifies them.
function rethrowDatabaseError(error) {
  if (error.message.includes('database or disk is full')) {
    throw new AppError('storageFull', error.message, { cause: error });
  }
  if (
    error.message.includes('UNIQUE constraint failed: timesheets.jobNumberKey')
  ) {
    throw new AppError('duplicateJobNumber', error.message, { cause: error });
  }
  throw error;
}

function createExecutor(connection) {
  const executeStatement = (sql, parameters = []) =>
    connection.executeStatement(sql, parameters).catch(rethrowDatabaseError);
  return {
    getAll: executeStatement,
    getFirst: async (sql, parameters) =>
      (await executeStatement(sql, parameters))[0] ?? null,
    runStatement: executeStatement,
    runScript: sql => connection.executeScript(sql).catch(rethrowDatabaseError),
  };
}

function createDatabase(connection, onCommit) {
  const executor = createExecutor(connection);
  // Reads share the queue, so they never see the rows of an open transaction.
  const mutex = new Mutex();

  async function runTransaction(task) {
    await executor.runScript('BEGIN IMMEDIATE');
    try {
      const result = await task(executor);
      await executor.runScript('COMMIT');
      onCommit?.();
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and a second ROLLBACK fails.
      if (await connection.isInTransaction()) {
        await executor.runScript('ROLLBACK');
      }
      throw error;
    }
  }

  return {
    getAll: (sql, parameters) =>
      mutex.runExclusive(() => executor.getAll(sql, parameters)),
    getFirst: (sql, parameters) =>
      mutex.runExclusive(() => executor.getFirst(sql, parameters)),
    /** `task` must query through its `transaction` argument; the database would deadlock. */
    runInTransaction: task => mutex.runExclusive(() => runTransaction(task)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

/** Opens and migrates the database. `onCommit` runs after every transaction. */
export async function connectDatabase(openDatabase, { onCommit } = {}) {
  const connection = await openDatabase();
  try {
    await connection.executeScript(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    const database = createDatabase(connection, onCommit);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
