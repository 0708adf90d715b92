import {
  deleteClient,
  findClient,
  listClients,
  saveClient,
} from '../../src/services/clients';
import { getTimesheetDetails } from '../../src/services/timesheets';
import { buildFormTemplate, buildTemplate } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createClient,
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

test('sorts clients in German order', async () => {
  for (const name of ['Zander', 'Özdemir', 'adler']) {
    await createClient(database, { name });
  }

  expect((await listClients(database)).map(client => client.name)).toEqual([
    'adler',
    'Özdemir',
    'Zander',
  ]);
});

test('stores an edited template', async () => {
  const client = await createClient(database, {
    template: buildFormTemplate(),
  });
  const template = { ...client.template, showMaterials: false };

  await saveClient(database, { ...client, template });

  expect((await findClient(database, client.id)).template).toEqual(template);
});

test('refuses to delete a client that has timesheets', async () => {
  const client = await createClient(database);
  await createTimesheet(database, { clientId: client.id });

  await expect(
    deleteClient(dependencies, client.id, { detachesTimesheets: false }),
  ).rejects.toThrow('FOREIGN KEY');
});

test.each([
  ['draft', createTimesheet],
  ['invalidated', createSignedTimesheet],
])(
  'detaching leaves a timesheet without a client and %s',
  async (status, createRecord) => {
    const client = await createClient(database, { template: buildTemplate() });
    const { id } = await createRecord(database, { clientId: client.id });

    await deleteClient(dependencies, client.id, { detachesTimesheets: true });

    expect(await getTimesheetDetails(database, id)).toMatchObject({
      timesheet: { clientId: null, status },
      validSignature: null,
    });
  },
);
