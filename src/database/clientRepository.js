import { pickFields } from '../domain/collections';
import { buildSearchText } from '../domain/search';
import { STANDARD_TEMPLATE } from '../domain/template';
import { insertRows, upsertRow } from './statements';

const CLIENT_COLUMNS = [
  'id',
  'name',
  'contact',
  'notes',
  'createdAt',
  'updatedAt',
];
const TEMPLATE_COLUMNS = ['id', ...Object.keys(STANDARD_TEMPLATE)];

function toTemplate(templateRow) {
  return {
    ...pickFields(templateRow, TEMPLATE_COLUMNS),
    showMaterials: Boolean(templateRow.showMaterials),
    showDistance: Boolean(templateRow.showDistance),
    showBreak: Boolean(templateRow.showBreak),
    fieldPositions: JSON.parse(templateRow.fieldPositions),
  };
}

function toClient(clientRow, templateRow) {
  return {
    ...pickFields(clientRow, CLIENT_COLUMNS),
    template: templateRow ? toTemplate(templateRow) : null,
  };
}

/** Returns every client with its `template` or null, unsorted. */
export async function selectClients(database) {
  const clientRows = await database.getAll('SELECT * FROM clients');
  const templateRows = await database.getAll('SELECT * FROM templates');
  const templateRowsById = new Map(templateRows.map(row => [row.id, row]));
  return clientRows.map(row =>
    toClient(row, templateRowsById.get(row.templateId)),
  );
}

/** Returns null when `clientId` is null or unknown. */
export async function selectClient(database, clientId) {
  const clientRow = await database.getFirst(
    'SELECT * FROM clients WHERE id = ?',
    [clientId],
  );
  if (!clientRow) {
    return null;
  }
  const templateRow = await database.getFirst(
    'SELECT * FROM templates WHERE id = ?',
    [clientRow.templateId],
  );
  return toClient(clientRow, templateRow);
}

export async function upsertClient(transaction, client) {
  const { template } = client;
  await upsertRow(transaction, 'clients', {
    ...pickFields(client, CLIENT_COLUMNS),
    templateId: template?.id ?? null,
    searchText: buildSearchText([client.name]),
  });
  await transaction.runStatement('DELETE FROM templates WHERE clientId = ?', [
    client.id,
  ]);
  if (template) {
    const templateRow = {
      ...pickFields(template, TEMPLATE_COLUMNS),
      clientId: client.id,
      fieldPositions: JSON.stringify(template.fieldPositions),
    };
    await insertRows(transaction, 'templates', [templateRow]);
  }
}

/** Returns `{ timesheetCount, signedCount }` of the timesheets that refer to the client. */
export function selectClientUsage(database, clientId) {
  return database.getFirst(
    `SELECT count(*) AS timesheetCount, count(signatures.id) AS signedCount
     FROM timesheets LEFT JOIN signatures ON timesheetId = timesheets.id AND valid = 1
     WHERE clientId = ?`,
    [clientId],
  );
}

/** Sets `clientId` to null. That changes signed content, so valid signatures become invalid. */
export async function detachClientTimesheets(transaction, clientId, updatedAt) {
  await transaction.runStatement(
    `UPDATE signatures SET valid = 0
     WHERE valid = 1 AND timesheetId IN (SELECT id FROM timesheets WHERE clientId = ?)`,
    [clientId],
  );
  await transaction.runStatement(
    `UPDATE timesheets
     SET clientId = NULL, updatedAt = ?, status = iif(status = 'draft', 'draft', 'invalidated')
     WHERE clientId = ?`,
    [updatedAt, clientId],
  );
}

export async function deleteClientRow(transaction, clientId) {
  await transaction.runStatement('DELETE FROM clients WHERE id = ?', [
    clientId,
  ]);
}
