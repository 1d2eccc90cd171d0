// Runs the sync service on the two real sources, over stand-ins for their native libraries.
import { createHealthConnectSource } from '../../src/adapters/health/createHealthConnectSource';
import { createHealthKitSource } from '../../src/adapters/health/createHealthKitSource';
import { loadHealthStatus } from '../../src/services/health/healthStatus';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { createTestContext, readTable } from '../createTestContext';
import { buildHealthConnectRecord, createHealthConnectLibrary } from './createHealthConnectLibrary';
import { buildHealthKitSample, createHealthKitLibrary } from './createHealthKitLibrary';
import { findWellnessDay, getLocalInstant } from './syncFixtures';

let context, store;

describe('HealthKit', () => {
  const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

  beforeEach(async () => {
    const healthKit = createHealthKitLibrary();
    store = healthKit.store;
    context = { ...(await createTestContext()), healthSource: createHealthKitSource(healthKit.library) };
    store.addSamples(SLEEP, [
      buildHealthKitSample({
        uuid: 's1',
        startAt: getLocalInstant(0, -1),
        endAt: getLocalInstant(0, 6),
        value: 3,
      }),
    ]);
    await syncHealthData(context);
  });

  test('a revocation shows the banner and leaves sleep out of today', async () => {
    store.deniedTypes = [SLEEP];
    await syncHealthData(context);
    expect(await loadHealthStatus(context)).toMatchObject({ permission: 'requested', isUnavailable: true });
    expect((await findWellnessDay(context)).sleepMin).toBeNull();
  });

  test('a locked device keeps the sleep of today', async () => {
    store.isLocked = true;
    await expect(syncHealthData(context)).rejects.toThrow('while your iPhone is locked');
    expect((await findWellnessDay(context)).sleepMin).toBe(420);
  });

  test('a run is scored from its linked heart rate', async () => {
    const interval = { startAt: getLocalInstant(-1, 10), endAt: getLocalInstant(-1, 11) };
    const duration = { unit: 's', quantity: 3600 };
    store.addSamples('HKWorkoutTypeIdentifier', [
      buildHealthKitSample({ uuid: 'w1', ...interval, workoutActivityType: 37, duration }),
    ]);
    store.addSamples('HKQuantityTypeIdentifierHeartRate', [
      buildHealthKitSample({ uuid: 'r1', ...interval, quantity: 136, workoutUuid: 'w1' }),
    ]);
    await syncHealthData(context);
    expect(await readTable(context, 'Activity')).toMatchObject([
      { sport: 'run', tssSource: 'hr', tss: expect.closeTo(64) },
    ]);
  });
});

describe('Health Connect', () => {
  const buildInterval = (dayOffset, startHour, endHour) => ({
    startTime: getLocalInstant(dayOffset, startHour),
    endTime: getLocalInstant(dayOffset, endHour),
  });

  beforeEach(async () => {
    const healthConnect = createHealthConnectLibrary();
    store = healthConnect.store;
    context = {
      ...(await createTestContext()),
      healthSource: createHealthConnectSource(healthConnect.library),
    };
    store.grantedTypes = ['SleepSession', 'ExerciseSession'];
  });

  test('a sleep session that is edited to fewer stages shortens the night', async () => {
    const stages = [
      { stage: 4, ...buildInterval(0, -1, 3) },
      { stage: 6, ...buildInterval(0, 3, 6) },
    ];
    for (const stageCount of [2, 1]) {
      store.addRecords('SleepSession', [
        buildHealthConnectRecord({
          id: 's1',
          ...buildInterval(0, -1, 6),
          stages: stages.slice(0, stageCount),
        }),
      ]);
      await syncHealthData(context);
    }
    expect((await findWellnessDay(context)).sleepMin).toBe(240);
  });

  test('granting distance later adds it to an old workout', async () => {
    const interval = buildInterval(-40, 10, 11);
    store.addRecords('ExerciseSession', [
      buildHealthConnectRecord({ id: 'w1', ...interval, exerciseType: 56, segments: [] }),
    ]);
    store.addRecords('Distance', [
      buildHealthConnectRecord({ id: 'd1', ...interval, distance: { inMeters: 10_000 } }),
    ]);
    await syncHealthData(context);
    store.grantedTypes.push('Distance');
    await syncHealthData(context);
    expect(await readTable(context, 'Activity')).toMatchObject([{ externalKey: 'w1', distanceM: 10_000 }]);
  });

  test('a phone without Health Connect shows the banner', async () => {
    store.sdkStatus = 2;
    expect((await syncHealthData(context)).status).toBe('unavailable');
    expect(await loadHealthStatus(context)).toMatchObject({ permission: 'unavailable', isUnavailable: true });
  });
});
