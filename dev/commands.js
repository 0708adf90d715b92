import { connectDatabase } from '../src/database/connectDatabase';
import { clearKeyValueStore } from './adapters/keyValueStore';
import { takeQueuedCommand } from './public/previewState';
import { generateRecords } from './sampleData/generateRecords';
import { insertRecords } from './sampleData/insertRecords';

async function resetData({ fileSystem }) {
  // expo-sqlite keeps its files in the origin private file system.
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  await fileSystem.removePath(fileSystem.documentDirectory);
  clearKeyValueStore();
}

async function loadRecords(adapters, records) {
  const database = await connectDatabase(adapters.openDatabase);
  try {
    await insertRecords(database, records);
  } finally {
    await database.close();
  }
}

const COMMANDS = {
  resetData,
  loadRecords,
  loadSampleData: (adapters, timesheetCount = 90) =>
    loadRecords(adapters, generateRecords({ timesheetCount })),
};

export async function runQueuedCommand(adapters) {
  const command = takeQueuedCommand();
  if (command) {
    await COMMANDS[command.name](adapters, command.parameter);
  }
}
