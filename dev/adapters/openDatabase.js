import { openDatabase as openSqliteDatabase } from '../../src/adapters/openDatabase';
import { isSwitchOn } from '../public/previewState';

/** The phone's adapter on expo-sqlite's WebAssembly build, with the "fill the disk" switch. */
export async function openDatabase() {
  const connection = await openSqliteDatabase();
  return {
    ...connection,
    async executeStatement(sql, parameters) {
      if (/^(INSERT|UPDATE)/.test(sql) && isSwitchOn('fillDisk')) {
        throw new Error('database or disk is full');
      }
      return connection.executeStatement(sql, parameters);
    },
  };
}
