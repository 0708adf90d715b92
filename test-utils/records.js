import { saveClient } from '../src/services/clients';
import { signTimesheet } from '../src/services/signTimesheet';
import { getTimesheet, saveTimesheet } from '../src/services/timesheets';
import { buildSignerInput, buildTimesheet } from './builders';

export function createClient(database, overrides) {
  return saveClient(database, { name: 'Beispiel GmbH', ...overrides });
}

export function createTimesheet(database, overrides) {
  return saveTimesheet(database, buildTimesheet(overrides));
}

export async function createSignedTimesheet(
  database,
  overrides,
  signerOverrides,
) {
  const { id } = await createTimesheet(database, overrides);
  await signTimesheet(database, id, buildSignerInput(signerOverrides));
  return getTimesheet(database, id);
}
