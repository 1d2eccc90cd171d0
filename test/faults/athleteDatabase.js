// The database file that the fault tests start from.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { saveThreshold } from '../../src/services/thresholds';
import { buildTestStream, buildThreshold } from '../builders';
import { addActivity, createTestAdapters, createTestContext } from '../createTestContext';
import { buildPointSample, buildSleepSample, buildWorkout, getLocalInstant } from '../health/syncFixtures';

export const IDS = { firstThreshold: '001', datedThreshold: '002', fitRide: '003', healthRide: '005' };

/** Builds a one-minute health ride at 10:00 on the date `dayOffset` days from TEST_NOW. */
export function buildShortWorkout(key, dayOffset, { powerW = 200 } = {}) {
  const [startAt, endAt] = [10, 10 + 1 / 60].map((hour) => getLocalInstant(dayOffset, hour));
  const interval = { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
  const series = { hr: [{ ...interval, value: 140 }], powerW: [{ ...interval, value: powerW }] };
  return buildWorkout({ key, startAt, endAt, series });
}

function fillHealthStore(healthSource) {
  healthSource.setState('granted');
  healthSource.setSamples([buildSleepSample('sleep', 0, -1, 6), buildPointSample('hrv', 0, 'hrvSdnn', 60)]);
  healthSource.addWorkouts([buildShortWorkout('ride', -2)]);
}

/** Creates the adapters of one launch on `databasePath`. The health store holds what has been synced. */
export function createLaunchAdapters(databasePath) {
  const adapters = createTestAdapters({ databasePath });
  fillHealthStore(adapters.healthSource);
  return adapters;
}

/** Stores two thresholds, a FIT ride (8 January), a manual ride (9 January) and a health ride (10 January). */
async function writeAthleteDatabase(databasePath) {
  const context = await createTestContext({ databasePath });
  await saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-09', ftpW: 260 }));
  await addActivity(context, {
    source: 'fit',
    externalKey: 'ride-hash',
    startAt: getLocalInstant(-4, 10),
    stream: buildTestStream(60, { powerW: 250, hr: 150 }),
    laps: [{ movingSec: 60, distanceM: 500, avgHr: 150, avgPowerW: 250 }],
  });
  await addActivity(context, { startAt: getLocalInstant(-3, 10), movingSec: 60, rpe: 5, notes: 'Windy' });
  fillHealthStore(context.healthSource);
  await syncHealthData(context);
  await context.database.close();
}

/** Registers the hooks of a test file. Returns functions that create database paths in a temporary directory. */
export function setUpDatabaseFiles() {
  const directory = mkdtempSync(path.join(tmpdir(), 'formline-faults-'));
  const createEmptyPath = () => path.join(mkdtempSync(directory + path.sep), 'formline.db');
  const templatePath = createEmptyPath();
  beforeAll(() => writeAthleteDatabase(templatePath));
  afterAll(() => rmSync(directory, { recursive: true }));

  function copyAthleteDatabase() {
    const databasePath = createEmptyPath();
    copyFileSync(templatePath, databasePath);
    return databasePath;
  }

  return { createEmptyPath, copyAthleteDatabase };
}
