import * as fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setUpDatabaseFiles } from './athleteDatabase';
import { inspectNextLaunch } from './inspectDatabase';
import { runLaunch } from './runLaunch';
import { RUN_FACTOR, SEED } from './seed';

const RUN_COUNT = 2 * RUN_FACTOR;
const SCRIPT_PATH = path.join(__dirname, 'killAtStatement.js');

const { createEmptyPath, copyAthleteDatabase } = setUpDatabaseFiles();

function killProcess(operationName, databasePath, killIndex) {
  const { signal, stderr } = spawnSync(
    process.execPath,
    [SCRIPT_PATH, operationName, databasePath, killIndex],
    {
      encoding: 'utf8',
    },
  );
  if (signal !== 'SIGKILL')
    throw new Error(`Expected SIGKILL at statement ${killIndex}, received: ${stderr}`);
}

/**
 * Kills `operationName` before its last statement, and before RUN_COUNT seeded ones. Resolves what the next
 * launch finds after each of these `kills`, and also `earlier` and when it has `completed`.
 */
async function killAndRelaunch(operationName, createDatabasePath) {
  const completedPath = createDatabasePath();
  const statements = [];
  await runLaunch(operationName, completedPath, (sql) => statements.push(sql));
  const seededIndexes = fc.sample(fc.noBias(fc.nat(statements.length - 2)), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });

  const kills = [];
  for (const killIndex of new Set([...seededIndexes, statements.length - 1])) {
    const databasePath = createDatabasePath();
    killProcess(operationName, databasePath, killIndex);
    kills.push(await inspectNextLaunch(databasePath));
  }
  const earlier = await inspectNextLaunch(createDatabasePath());
  return { kills, earlier, completed: await inspectNextLaunch(completedPath) };
}

test.each([
  ['editThreshold', copyAthleteDatabase],
  ['restoreBackup', copyAthleteDatabase],
  ['migrateSchema', createEmptyPath],
])(
  'a kill during %s leaves the earlier or the completed tables',
  async (operationName, createDatabasePath) => {
    const { kills, earlier, completed } = await killAndRelaunch(operationName, createDatabasePath);
    for (const { integrity, tables } of kills) {
      expect(integrity).toBe('ok');
      expect([earlier.tables, completed.tables]).toContainEqual(tables);
    }
  },
  240_000,
);

describe('after a kill during an import, the next launch', () => {
  let launches;
  beforeAll(async () => {
    launches = await killAndRelaunch('importFiles', copyAthleteDatabase);
  }, 240_000);

  test('opens an intact file', () => {
    for (const { integrity } of launches.kills) expect(integrity).toBe('ok');
  });

  test('has each activity once, as it was or wholly replaced', () => {
    const { kills, earlier, completed } = launches;
    for (const { activities } of kills) {
      expect(activities).toHaveLength(3);
      activities.forEach((activity, index) => {
        expect([earlier.activities[index], completed.activities[index]]).toContainEqual(activity);
      });
    }
  });

  test('has the derived data of a computation from scratch', () => {
    for (const { derived } of launches.kills) expect(derived.stored).toEqual(derived.recomputed);
  });

  test('has no unfinished import job', () => {
    const statuses = launches.kills.flatMap(({ tables }) => tables.ImportJob.map(({ status }) => status));
    expect(statuses.filter((status) => ['pending', 'parsing'].includes(status))).toEqual([]);
  });
});
