import { addActivity, readTable } from '../../../test/createTestContext';
import {
  buildSeries,
  buildWorkout,
  createSyncContext,
  createSyncedContext,
  getLocalInstant,
} from '../../../test/health/syncFixtures';
import { deleteActivity } from '../activities/deleteActivity';
import { changeActivity } from '../activities/storeActivity';
import { runEdit } from '../derived/updateDerivedData';
import { syncHealthData } from './syncHealthData';

const readActivityRows = (context) => readTable(context, 'Activity');

function syncAt(context, dayOffset, hour) {
  context.clock.setNow(new Date(getLocalInstant(dayOffset, hour)));
  return syncHealthData(context);
}

function addFitRide(context) {
  return addActivity(context, {
    source: 'fit',
    externalKey: 'hash',
    sport: 'ride',
    startAt: getLocalInstant(-1, 10),
  });
}

describe('import', () => {
  test('an hour at 200 W becomes a ride with TSS 64', async () => {
    const context = await createSyncContext({ workouts: [buildWorkout()] });
    expect((await syncHealthData(context)).importedCount).toBe(1);
    expect(await readActivityRows(context)).toMatchObject([
      {
        source: 'health',
        externalKey: 'w1',
        distanceM: 30_000,
        avgHr: 140,
        tss: expect.closeTo(64),
        tssSource: 'power',
      },
    ]);
  });

  test('a synced workout has power and heart rate zones', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout()] });
    expect((await readTable(context, 'ZoneTime')).filter(({ seconds }) => seconds > 0)).toMatchObject([
      { kind: 'hr', zone: 2, seconds: 3600 },
      { kind: 'power', zone: 3, seconds: 3600 },
    ]);
  });

  test('an invalid workout is skipped and the others are imported', async () => {
    const context = await createSyncedContext({
      workouts: [buildWorkout({ key: 'long', startAt: getLocalInstant(-3, 10) }), buildWorkout()],
    });
    expect(await readActivityRows(context)).toMatchObject([{ externalKey: 'w1' }]);
  });

  test('a workout that starts in the future is not imported', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ dayOffset: 0 })] });
    expect(await readActivityRows(context)).toEqual([]);
  });

  test('a workout that started in the future is imported once its start has passed', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ dayOffset: 0 })] });
    expect((await syncAt(context, 0, 12)).importedCount).toBe(1);
  });

  test('one workout that two apps wrote is imported once', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout(), buildWorkout({ key: 'w2' })] });
    expect(await readActivityRows(context)).toHaveLength(1);
  });

  test('a workout that always fails does not block older ones', async () => {
    const context = await createSyncContext({
      workouts: [buildWorkout(), buildWorkout({ key: 'older', dayOffset: -5 })],
    });
    const { readWorkoutSeries } = context.healthSource;
    context.healthSource.readWorkoutSeries = (workout) =>
      workout.key === 'w1' ? Promise.reject(new Error('Read failed')) : readWorkoutSeries(workout);

    await expect(syncHealthData(context)).rejects.toThrow();
    await expect(syncHealthData(context)).rejects.toThrow();
    expect(await readActivityRows(context)).toMatchObject([{ externalKey: 'older' }]);
  });
});

describe('deletion', () => {
  test('a deleted workout is not imported when the store lists it again', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ series: {} })] });
    await deleteActivity(context, (await readActivityRows(context))[0].id);
    context.healthSource.addWorkouts([buildWorkout()]);

    expect((await syncHealthData(context)).importedCount).toBe(0);
    expect(await readActivityRows(context)).toEqual([]);
  });

  test('a workout does not replace the FIT file of the same ride', async () => {
    const context = await createSyncContext({ workouts: [buildWorkout()] });
    await addFitRide(context);
    await syncHealthData(context);
    expect(await readActivityRows(context)).toMatchObject([{ source: 'fit' }]);
  });

  test('a workout that a FIT file replaced does not return', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ series: {} })] });
    await addFitRide(context);
    await syncHealthData(context);
    expect(await readActivityRows(context)).toMatchObject([{ source: 'fit' }]);
  });

  test('deleting a workout in the store keeps its activity', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout()] });
    context.healthSource.deleteRecord('w1');
    await syncHealthData(context);
    expect(await readActivityRows(context)).toHaveLength(1);
  });
});

describe('later reads', () => {
  test('the series of a complete workout are not read again when the store lists it again', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout()] });
    const readWorkoutSeries = jest.spyOn(context.healthSource, 'readWorkoutSeries');
    context.healthSource.addWorkouts([buildWorkout()]);
    await syncAt(context, 0, 9);
    expect(readWorkoutSeries).not.toHaveBeenCalled();
  });

  test('an incomplete workout is read again with a doubling delay', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ series: {} })] });
    const readWorkoutSeries = jest.spyOn(context.healthSource, 'readWorkoutSeries');
    for (let hourCount = 1; hourCount <= 16; hourCount += 1) await syncAt(context, 0, 7.2 + hourCount);
    // After 1, 2, 4, 8 and 16 hours.
    expect(readWorkoutSeries).toHaveBeenCalledTimes(5);
  });

  test('an old incomplete workout of the first sync is read once', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ dayOffset: -30, series: {} })] });
    const readWorkoutSeries = jest.spyOn(context.healthSource, 'readWorkoutSeries');
    await syncAt(context, 0, 9);
    expect(readWorkoutSeries).not.toHaveBeenCalled();
  });

  test('samples that arrive after a workout that is itself weeks late update its activity', async () => {
    const context = await createSyncedContext();
    context.healthSource.addWorkouts([buildWorkout({ dayOffset: -20, series: {} })]);
    await syncAt(context, 0, 8);
    const [{ id }] = await readActivityRows(context);
    context.healthSource.setWorkoutSeries('w1', buildSeries({ powerW: 200 }, -20));

    expect((await syncAt(context, 0, 9)).updatedCount).toBe(1);
    expect(await readActivityRows(context)).toMatchObject([{ id, tss: expect.closeTo(64) }]);
    expect((await readTable(context, 'DailyLoad'))[0]).toMatchObject({
      date: '2026-12-23',
      tss: expect.closeTo(64),
    });
  });

  test('an update keeps what the athlete entered', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ series: {} })] });
    const edits = { sport: 'run', rpe: 7, notes: 'Windy', distanceM: 12_000, isHrIgnored: 1 };
    const [activity] = await readActivityRows(context);
    await runEdit(context, (transaction) => changeActivity(transaction, activity, edits));
    context.healthSource.setWorkoutSeries('w1', buildSeries({ hr: 140, distanceM: 30_000 }));

    await syncAt(context, 0, 9);
    expect(await readActivityRows(context)).toMatchObject([{ ...edits, avgHr: 140 }]);
  });

  test('an update keeps a matching entry that the athlete saved anyway', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout({ series: {} })] });
    await addActivity(context, { startAt: getLocalInstant(-1, 10), avgPowerW: 250 });
    context.healthSource.setWorkoutSeries('w1', buildSeries({ hr: 140 }));

    await syncAt(context, 0, 9);
    expect(await readActivityRows(context)).toMatchObject([
      { source: 'health', avgHr: 140 },
      { source: 'manual', avgPowerW: 250 },
    ]);
  });

  test('a workout that is edited in the store updates its activity', async () => {
    const context = await createSyncedContext({ workouts: [buildWorkout()] });
    context.healthSource.addWorkouts([buildWorkout({ endAt: getLocalInstant(-1, 10.5) })]);
    await syncHealthData(context);
    expect(await readActivityRows(context)).toMatchObject([{ movingSec: 1800, tss: expect.closeTo(32) }]);
  });

  test('a read that lost heart rate leaves the activity as it is', async () => {
    const context = await createSyncedContext({
      workouts: [buildWorkout({ series: buildSeries({ hr: 140 }) })],
    });
    context.healthSource.setWorkoutSeries('w1', buildSeries({ distanceM: 30_000 }));
    await syncAt(context, 0, 9);
    expect(await readActivityRows(context)).toMatchObject([{ avgHr: 140 }]);
  });
});
