import {
  deleteClientRow,
  detachClientTimesheets,
  selectClient,
  selectClients,
  selectClientUsage,
  upsertClient,
} from '../database/clientRepository';
import { getCurrentTimestamp } from '../domain/dates';
import { createId } from '../domain/ids';
import { compareGermanText } from '../domain/text';
import { COLLECTION_OWNER_ID, removeSharedCopies } from './files';

export async function listClients(database) {
  const clients = await selectClients(database);
  return clients.sort((left, right) =>
    compareGermanText(left.name, right.name),
  );
}

/** Stores `client` with its `template` and returns it. A new client needs only `name`. */
export async function saveClient(database, client) {
  const timestamp = getCurrentTimestamp();
  const savedClient = {
    id: createId(),
    contact: '',
    notes: '',
    createdAt: timestamp,
    ...client,
    template: client.template ? { id: createId(), ...client.template } : null,
    updatedAt: timestamp,
  };
  await database.runInTransaction(transaction =>
    upsertClient(transaction, savedClient),
  );
  return savedClient;
}

export function getClientUsage(database, clientId) {
  return selectClientUsage(database, clientId);
}

/** Without `detachesTimesheets` the foreign key rejects deleting a client that has timesheets. */
export async function deleteClient(
  { database, fileSystem },
  clientId,
  { detachesTimesheets },
) {
  await database.runInTransaction(async transaction => {
    if (detachesTimesheets) {
      await detachClientTimesheets(
        transaction,
        clientId,
        getCurrentTimestamp(),
      );
    }
    await deleteClientRow(transaction, clientId);
  });
  // The deletion is committed. The next start repeats a removal that fails here.
  await Promise.allSettled([
    removeSharedCopies(fileSystem, COLLECTION_OWNER_ID),
  ]);
}

/** Returns null when `clientId` is null or unknown. */
export function findClient(database, clientId) {
  return selectClient(database, clientId);
}
