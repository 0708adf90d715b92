import fc from 'fast-check';
import { createContentSnapshot } from '../../src/domain/snapshot';
import { hasValidSignature } from '../../src/domain/status';
import { deleteClient } from '../../src/services/clients';
import { deleteTimesheet } from '../../src/services/deleteTimesheet';
import { createDuplicateTimesheet } from '../../src/services/drafts';
import { signTimesheet } from '../../src/services/signTimesheet';
import { saveTimesheet } from '../../src/services/timesheets';
import { buildSignerInput, buildTemplate } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createBackupFile,
  createClient,
  createTimesheet,
  exportTimesheet,
  listTimesheets,
  restoreBackupFile,
} from '../../test-utils/records';
import { readStoredState } from '../../test-utils/storedState';

// `moves` lists the status changes that an operation may cause.
const OPERATIONS = {
  edit: {
    moves: ['signed>invalidated', 'exported>invalidated'],
    run: ({ database }, timesheet, stepIndex) =>
      saveTimesheet(database, { ...timesheet, distanceKm: stepIndex % 3 }),
  },
  sign: {
    moves: ['draft>signed', 'invalidated>signed'],
    run: ({ database }, timesheet) =>
      hasValidSignature(timesheet) ||
      signTimesheet(database, timesheet.id, buildSignerInput()),
  },
  share: {
    moves: ['signed>exported'],
    run: (device, { id }) => exportTimesheet(device, id),
  },
  duplicate: {
    moves: [],
    run: async ({ database }, { id }, stepIndex) =>
      saveTimesheet(database, {
        ...(await createDuplicateTimesheet(database, id)),
        jobNumber: `D-${stepIndex}`,
      }),
  },
  detach: {
    moves: ['signed>invalidated', 'exported>invalidated'],
    run: (device, { clientId }) =>
      deleteClient(device, clientId, { detachesTimesheets: true }),
  },
  delete: { moves: [], run: (device, { id }) => deleteTimesheet(device, id) },
  backup: {
    moves: [],
    run: async device =>
      device.archivePaths.push(await createBackupFile(device)),
  },
  restore: {
    moves: [],
    run: (device, timesheet, stepIndex) =>
      restoreBackupFile(
        device,
        device.archivePaths[stepIndex % device.archivePaths.length],
      ),
  },
};

async function createDevice() {
  const dependencies = await createTestDependencies();
  for (const jobNumber of ['K-1', 'K-2', 'K-3']) {
    const client = await createClient(dependencies.database, {
      template: buildTemplate(),
    });
    await createTimesheet(dependencies.database, {
      jobNumber,
      clientId: client.id,
    });
  }
  return {
    ...dependencies,
    archivePaths: [await createBackupFile(dependencies)],
  };
}

function listStatusMoves(previousTimesheets, timesheets) {
  return timesheets.flatMap(({ id, status }) => {
    const previous = previousTimesheets.find(timesheet => timesheet.id === id);
    return previous && previous.status !== status
      ? `${previous.status}>${status}`
      : [];
  });
}

async function expectConsistentState(device, timesheets) {
  const state = await readStoredState(device);
  for (const timesheet of timesheets) {
    const validSignatures = state.signatures.filter(
      ({ timesheetId, valid }) => valid && timesheetId === timesheet.id,
    );
    expect(
      validSignatures.map(({ contentSnapshot }) => contentSnapshot),
    ).toEqual(
      hasValidSignature(timesheet) ? [createContentSnapshot(timesheet)] : [],
    );
  }
  expect(await device.database.getAll('PRAGMA foreign_key_check')).toEqual([]);
  expect(Object.keys(state.files)).toEqual(
    state.exports.map(({ fileUri }) => fileUri).sort(),
  );
}

test('signatures, statuses, rows and files stay consistent under any sequence of operations', async () => {
  const steps = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.nat(9),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 15, maxLength: 30 }),
      async sequence => {
        const device = await createDevice();
        let timesheets = await listTimesheets(device.database);
        for (const [
          stepIndex,
          [operationName, timesheetIndex],
        ] of sequence.entries()) {
          const operation =
            OPERATIONS[timesheets.length > 0 ? operationName : 'restore'];
          const previousTimesheets = timesheets;

          await operation.run(
            device,
            timesheets[timesheetIndex % timesheets.length],
            stepIndex,
          );

          timesheets = await listTimesheets(device.database);
          expect(operation.moves).toEqual(
            expect.arrayContaining(
              listStatusMoves(previousTimesheets, timesheets),
            ),
          );
          await expectConsistentState(device, timesheets);
        }
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
