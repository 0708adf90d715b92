import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../../src/adapters/openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function executeWithStatement(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return (await openDatabase()).executeStatement('SELECT 1', []);
}

test('returns the rows and finalizes the statement', async () => {
  const finalizeAsync = jest.fn();

  const rows = await executeWithStatement({
    executeAsync: async () => ({ getAllAsync: async () => [{ id: 1 }] }),
    finalizeAsync,
  });

  expect(rows).toEqual([{ id: 1 }]);
  expect(finalizeAsync).toHaveBeenCalled();
});

test("keeps the statement's error when finalizing fails too", async () => {
  const statement = {
    executeAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () =>
      Promise.reject(new Error('Error finalizing statement')),
  };

  await expect(executeWithStatement(statement)).rejects.toThrow(
    'database or disk is full',
  );
});
