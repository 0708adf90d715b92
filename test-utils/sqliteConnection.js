import { Database } from 'node-sqlite3-wasm';

/** Real SQLite behind the interface of the `openDatabase` adapter; in memory without `filePath`. */
export function openSqliteConnection(filePath) {
  const sqliteDatabase = new Database(filePath);
  // This library enables foreign keys by default, and a phone does not.
  sqliteDatabase.exec('PRAGMA foreign_keys = OFF');
  return {
    executeStatement: async (sql, parameters) =>
      sqliteDatabase.all(sql, parameters),
    executeScript: async sql => sqliteDatabase.exec(sql),
    isInTransaction: async () => sqliteDatabase.inTransaction,
    close: async () => sqliteDatabase.isOpen && sqliteDatabase.close(),
  };
}
