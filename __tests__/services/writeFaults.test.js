import { deleteClient } from '../../src/services/clients';
import { deleteTimesheet } from '../../src/services/deleteTimesheet';
import { importPhoto } from '../../src/services/images';
import { signTimesheet } from '../../src/services/signTimesheet';
import { startApp } from '../../src/services/startApp';
import { saveTimesheet } from '../../src/services/timesheets';
import {
  buildMaterialLine,
  buildSignerInput,
  buildTemplate,
} from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { injectWriteFault } from '../../test-utils/faults';
import {
  createBackupFile,
  createClient,
  createExportedTimesheet,
  createInvalidatedTimesheet,
  createSignedTimesheet,
  exportTimesheet,
  restoreBackupFile,
} from '../../test-utils/records';
import { readStoredState } from '../../test-utils/storedState';

// Each scenario prepares a device and returns the operation under test.
const SCENARIOS = {
  async save({ database }) {
    const timesheet = await createSignedTimesheet(database);
    return () =>
      saveTimesheet(database, {
        ...timesheet,
        materialLines: [buildMaterialLine()],
      });
  },
  async sign({ database }) {
    const { id } = await createInvalidatedTimesheet(database);
    return () => signTimesheet(database, id, buildSignerInput());
  },
  async share(dependencies) {
    const { id } = await createSignedTimesheet(dependencies.database);
    return () => exportTimesheet(dependencies, id);
  },
  async delete(dependencies) {
    const { id } = await createExportedTimesheet(dependencies);
    return async () => {
      await deleteTimesheet(dependencies, id);
      // The next start finishes a file removal that failed.
      await startApp(dependencies);
    };
  },
  async detach(dependencies) {
    const { database } = dependencies;
    const client = await createClient(database);
    await createSignedTimesheet(database, { clientId: client.id });
    return () =>
      deleteClient(dependencies, client.id, { detachesTimesheets: true });
  },
  async restore(dependencies) {
    const source = await createTestDependencies();
    const client = await createClient(source.database, {
      template: buildTemplate({
        headerLogoUri: await importPhoto(source, 'logo'),
      }),
    });
    await createExportedTimesheet(source, { clientId: client.id });
    const archivePath = await createBackupFile(source);
    return () => restoreBackupFile(dependencies, archivePath);
  },
};

/** Describes the stored state without ids and timestamps, which differ between runs. */
async function summarizeState(dependencies) {
  const state = await readStoredState(dependencies);
  return {
    counts: Object.entries(state).map(([name, records]) => [
      name,
      Object.keys(records).length,
    ]),
    statuses: state.timesheets.map(({ status }) => status),
    validFlags: state.signatures.map(({ valid }) => valid).sort(),
  };
}

/** Runs the operation with one failing write, and once more if it failed. */
async function runWithFault(prepareScenario, writeIndex) {
  const dependencies = await createTestDependencies();
  const runOperation = await prepareScenario(dependencies);
  const originalState = await readStoredState(dependencies);
  const fault = await injectWriteFault(dependencies, writeIndex);

  await runOperation().catch(async error => {
    expect(error.code).toBe('storageFull');
    expect(await readStoredState(dependencies)).toEqual(originalState);
    await runOperation();
  });

  return {
    hasFaultOccurred: fault.hasOccurred,
    finalState: await summarizeState(dependencies),
  };
}

test.each(Object.entries(SCENARIOS))(
  '%s is atomic and can be retried, whichever write fails',
  async (operationName, prepareScenario) => {
    const results = [];
    do {
      results.push(await runWithFault(prepareScenario, results.length));
    } while (results.at(-1).hasFaultOccurred);

    const faultFreeResult = results.pop();
    expect(results.length).toBeGreaterThan(2);
    expect(results.map(({ finalState }) => finalState)).toEqual(
      results.map(() => faultFreeResult.finalState),
    );
  },
);
