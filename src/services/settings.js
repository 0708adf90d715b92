import { selectSettings, upsertSettings } from '../database/settingsRepository';

export function getSettings(database) {
  return selectSettings(database);
}

export function updateSettings(database, changedSettings) {
  return database.runInTransaction(async transaction => {
    const storedSettings = await selectSettings(transaction);
    await upsertSettings(transaction, {
      ...storedSettings,
      ...changedSettings,
    });
  });
}
