import { AppError } from '../src/domain/AppError';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

/** Makes SQLite itself report a full disk: it caps the page count and then needs more pages. */
async function exhaustDatabase({ executeScript }) {
  await executeScript('PRAGMA max_page_count = 1');
  try {
    await executeScript(
      'INSERT INTO pendingRemovals VALUES (hex(zeroblob(2000000)))',
    );
  } finally {
    await executeScript('PRAGMA max_page_count = 1000000');
  }
}

/** Fails the database or file write with index `writeIndex`, once. `fault.hasOccurred` tells if it did. */
export async function injectWriteFault(
  { openDatabase, fileSystem },
  writeIndex = 0,
) {
  const connection = await openDatabase();
  const originalConnection = { ...connection };
  const fault = { hasOccurred: false };
  let writeCount = 0;

  function shouldFail() {
    const isFailingWrite = writeCount++ === writeIndex;
    fault.hasOccurred ||= isFailingWrite;
    return isFailingWrite;
  }

  for (const methodName of ['executeStatement', 'executeScript']) {
    connection[methodName] = (sql, parameters) =>
      WRITE_STATEMENT.test(sql) && shouldFail()
        ? exhaustDatabase(originalConnection)
        : originalConnection[methodName](sql, parameters);
  }
  for (const methodName of [
    'writeFile',
    'copyFile',
    'moveFile',
    'removePath',
  ]) {
    const originalMethod = fileSystem[methodName];
    fileSystem[methodName] = async (...parameters) => {
      if (shouldFail()) {
        throw new AppError('storageFull', `ENOSPC: methodName=${methodName}`);
      }
      return originalMethod(...parameters);
    };
  }
  return fault;
}
