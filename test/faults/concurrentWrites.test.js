// Import, sync and edits run at once, in seeded interleavings.
import * as fc from 'fast-check';
import { deleteActivity } from '../../src/services/activities/deleteActivity';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { startApp } from '../../src/services/startApp';
import { buildRideFile, importBytes } from '../archive/importFixtures';
import { buildActivity } from '../builders';
import { readTable } from '../createTestContext';
import { buildShortWorkout, createLaunchAdapters, IDS, setUpDatabaseFiles } from './athleteDatabase';
import { recomputeDerivedTables } from './inspectDatabase';
import { RUN_FACTOR, SEED } from './seed';
import { ATOMIC_OPERATIONS } from './writeOperations';

const RUN_COUNT = 10 * RUN_FACTOR;
const FILES = {
  '5.fit': buildRideFile(5, { durationSec: 60 }),
  '6.fit': buildRideFile(6, { durationSec: 60 }),
};

const { copyAthleteDatabase } = setUpDatabaseFiles();

/** Returns `context` with a database whose tasks enter the queue in the order that `scheduler` picks. */
function scheduleDatabase(context, scheduler) {
  const scheduleTasks = (enqueueTask) => async (task) => {
    await scheduler.schedule(Promise.resolve());
    return enqueueTask(task);
  };
  const { runRead, runTransaction } = context.database;
  return {
    ...context,
    database: { runRead: scheduleTasks(runRead), runTransaction: scheduleTasks(runTransaction) },
  };
}

/** Runs all `operations` at once and then `checkResult(context)`, in each of RUN_COUNT interleavings. */
function assertInterleavings(operations, checkResult) {
  const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
    const context = await startApp(createLaunchAdapters(copyAthleteDatabase()));
    const scheduledContext = scheduleDatabase(context, scheduler);
    await scheduler.waitFor(Promise.all(operations.map((operation) => operation(scheduledContext))));
    await checkResult(context);
    await Promise.all([context.database.close(), context.fileAccess.deleteAllFiles()]);
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

async function listActivities(context) {
  const activities = await readTable(context, 'Activity');
  return activities.map(({ localDate, source }) => `${localDate} ${source}`).sort();
}

const importFiles = (context) => importBytes(context, FILES);

/** Syncs a ride that a file has too, a ride that none has, and an edit of the stored health ride. */
function syncWorkouts(context) {
  context.healthSource.addWorkouts([
    buildShortWorkout('alsoInFile', -6),
    buildShortWorkout('new', -5),
    { ...buildShortWorkout('ride', -2, { powerW: 210 }), isIndoor: true },
  ]);
  return syncHealthData(context);
}

const ALL_OPERATIONS = [
  importFiles,
  syncWorkouts,
  ATOMIC_OPERATIONS.addActivity,
  ATOMIC_OPERATIONS.editThreshold,
];

test('two imports, two syncs and edits at once store each activity once', () => {
  return assertInterleavings([...ALL_OPERATIONS, importFiles, syncWorkouts], async (context) => {
    expect(await listActivities(context)).toEqual([
      '2027-01-05 fit',
      '2027-01-06 fit',
      '2027-01-07 health',
      '2027-01-08 fit',
      '2027-01-09 manual',
      '2027-01-10 health',
      '2027-01-11 manual',
    ]);
  });
});

test('import, sync and edits at once give the derived data of a computation from scratch', () => {
  return assertInterleavings(ALL_OPERATIONS, async (context) => {
    const { stored, recomputed } = await recomputeDerivedTables(context);
    expect(stored).toEqual(recomputed);
  });
});

test('a note that is saved while a sync updates the workout is kept with the update', () => {
  const saveNote = (context) =>
    saveActivity(context, { activityId: IDS.healthRide, changes: { notes: 'Hot' } });
  return assertInterleavings([syncWorkouts, saveNote], async (context) => {
    expect(await readTable(context, 'Activity')).toContainEqual(
      expect.objectContaining({ id: IDS.healthRide, notes: 'Hot', avgPowerW: 210 }),
    );
  });
});

test('a workout that is deleted while a sync updates it stays deleted', () => {
  const deleteRide = (context) => deleteActivity(context, IDS.healthRide);
  return assertInterleavings([syncWorkouts, deleteRide], async (context) => {
    expect(await listActivities(context)).not.toContain('2027-01-10 health');
  });
});

test('two saves of one manual activity at once store it once', () => {
  const saveRide = (context) => saveActivity(context, { changes: buildActivity({ rpe: 5 }) });
  return assertInterleavings([saveRide, saveRide], async (context) => {
    expect((await listActivities(context)).slice(3)).toEqual(['2027-01-11 manual']);
  });
});
