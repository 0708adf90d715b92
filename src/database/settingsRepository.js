import { pickFields } from '../domain/collections';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { upsertRow } from './statements';

const SETTINGS_COLUMNS = Object.keys(DEFAULT_SETTINGS);

export async function selectSettings(database) {
  const row = await database.getFirst(
    `SELECT ${SETTINGS_COLUMNS.join(', ')} FROM settings`,
  );
  return row ?? DEFAULT_SETTINGS;
}

export function upsertSettings(transaction, settings) {
  return upsertRow(transaction, 'settings', {
    id: 1,
    ...pickFields(settings, SETTINGS_COLUMNS),
  });
}
