import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../dev/emulatorConfig.js';
import { runScheduledFunction } from '../../dev/scheduler/scheduledFunctions.js';
import indexConfig from '../../firestore.indexes.json';
import { findMissingIndexes } from './findMissingIndexes.js';

/** The emulator runs any query without an index, but records the ones that Firestore would need. */
async function readIndexReports() {
  const projectPath = `projects/${PROJECT_ID}`;
  const origin = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}`;
  const response = await fetch(
    `${origin}/emulator/v1/${projectPath}:indexUsage?database=${projectPath}/databases/(default)`,
  );
  return (await response.json()).reports;
}

beforeAll(() => runScheduledFunction('sweepCommands'));

test('firestore.indexes.json declares every index that the tested queries need', async () => {
  expect(findMissingIndexes(await readIndexReports(), indexConfig)).toEqual([]);
});

test('an empty index file lacks the index of the command sweep', async () => {
  const missingIndexes = findMissingIndexes(await readIndexReports(), {
    indexes: [],
    fieldOverrides: [],
  });

  expect(missingIndexes).toContainEqual({
    collectionGroup: 'commands',
    queryScope: 'COLLECTION_GROUP',
    fields: [
      { fieldPath: 'status', order: 'ASCENDING' },
      { fieldPath: 'createdAt', order: 'ASCENDING' },
    ],
  });
});
