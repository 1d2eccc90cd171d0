import { buildHealthKitSample, createHealthKitLibrary } from '../../../test/health/createHealthKitLibrary';
import { getInstant, listKeys, readAllPages } from '../../../test/health/readAllPages';
import { createHealthKitSource } from './createHealthKitSource';

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const CYCLING_POWER = 'HKQuantityTypeIdentifierCyclingPower';
const CYCLING_DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';
const WORKOUT = 'HKWorkoutTypeIdentifier';

let library, store, source;

beforeEach(() => {
  ({ library, store } = createHealthKitLibrary());
  source = createHealthKitSource(library);
});

const buildQuantity = (uuid, minute, quantity, fields) =>
  buildHealthKitSample({ uuid, startAt: getInstant(minute), quantity, ...fields });
const buildHrvSamples = (count) =>
  Array.from({ length: count }, (_, index) => buildQuantity(`h${index}`, index, 60));
const buildInterval = (startMin, endMin) => ({
  startDate: new Date(getInstant(startMin)),
  endDate: new Date(getInstant(endMin)),
});

async function readRide(fields) {
  const interval = { startAt: getInstant(600), endAt: getInstant(660) };
  const duration = { unit: 's', quantity: 3300 };
  store.addSamples(WORKOUT, [
    buildHealthKitSample({ uuid: 'w1', ...interval, workoutActivityType: 13, duration, ...fields }),
  ]);
  return readAllPages(source);
}

describe('permission', () => {
  test.each([
    [1, 'notRequested'],
    [2, 'requested'],
  ])('request status %i is reported as %s', async (requestStatus, expected) => {
    store.requestStatus = requestStatus;
    expect(await source.getPermissionStatus()).toBe(expected);
  });

  test('a device without HealthKit is unavailable', async () => {
    store.isAvailable = false;
    expect(await source.requestPermission()).toBe('unavailable');
  });

  test('only read access is requested, and only for types that this iOS version has', async () => {
    store.unsupportedTypes = [CYCLING_POWER];
    await source.requestPermission();
    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        HRV,
        'HKQuantityTypeIdentifierRestingHeartRate',
        'HKQuantityTypeIdentifierBodyMass',
        SLEEP,
        WORKOUT,
        HEART_RATE,
        'HKQuantityTypeIdentifierRunningPower',
        CYCLING_DISTANCE,
        'HKQuantityTypeIdentifierDistanceWalkingRunning',
        'HKQuantityTypeIdentifierDistanceSwimming',
      ],
    });
  });
});

describe('samples', () => {
  test('an empty store produces one empty page without recovery access', async () => {
    expect(await source.readSince('2026-03-01')).toMatchObject({
      samples: [],
      workouts: [],
      hasMore: false,
      hasRecoveryAccess: false,
    });
  });

  test('an HRV sample becomes an SDNN sample', async () => {
    store.addSamples(HRV, [buildQuantity('h1', 90, 61.5)]);
    const startAt = '2026-06-10T01:30:00.000Z';
    expect((await readAllPages(source)).samples).toEqual([
      {
        key: 'h1',
        metric: 'hrvSdnn',
        startAt,
        endAt: startAt,
        value: 61.5,
        source: 'com.apple.health.watch',
      },
    ]);
  });

  test('every quantity is read in a fixed unit', async () => {
    await source.readSince('2026-03-01');
    expect(library.queryQuantitySamplesWithAnchor.mock.calls.map(([, { unit }]) => unit)).toEqual([
      'ms',
      'count/min',
      'kg',
    ]);
  });

  test('in-bed and awake intervals are not sleep', async () => {
    store.addSamples(
      SLEEP,
      [0, 1, 2, 3, 4, 5].map((value) =>
        buildHealthKitSample({ uuid: `s${value}`, startAt: getInstant(value), value }),
      ),
    );
    expect(listKeys((await readAllPages(source)).samples)).toEqual(['s1', 's3', 's4', 's5']);
  });

  test('all samples of several pages are read', async () => {
    store.addSamples(HRV, buildHrvSamples(2500));
    expect(new Set(listKeys((await readAllPages(source)).samples)).size).toBe(2500);
  });

  test('the first of several pages includes the newest sample', async () => {
    store.addSamples(HRV, buildHrvSamples(2500));
    expect(listKeys((await source.readSince('2026-03-01')).samples)).toContain('h2499');
  });

  test('the next read returns only a late sample with an old timestamp', async () => {
    store.addSamples(HRV, [buildQuantity('recent', 0, 60)]);
    const { cursor } = await readAllPages(source);
    store.addSamples(HRV, [buildQuantity('late', -20_000, 55)]);
    expect(listKeys((await readAllPages(source, cursor)).samples)).toEqual(['late']);
  });

  test('a deleted sample is reported', async () => {
    store.addSamples(HRV, buildHrvSamples(1));
    const { cursor } = await readAllPages(source);
    store.deleteSample(HRV, 'h0');
    expect((await readAllPages(source, cursor)).deletedRecordIds).toEqual(['h0']);
  });

  test('a type that is granted later is read from the start', async () => {
    store.addSamples(HRV, buildHrvSamples(2));
    store.deniedTypes = [HRV];
    const { cursor } = await readAllPages(source);
    store.deniedTypes = [];
    expect(listKeys((await readAllPages(source, cursor)).samples)).toEqual(['h0', 'h1']);
  });

  test('having no new samples keeps recovery access', async () => {
    store.addSamples(HRV, buildHrvSamples(1));
    const { cursor } = await readAllPages(source);
    expect((await readAllPages(source, cursor)).hasRecoveryAccess).toBe(true);
  });

  test('revoked access ends recovery access and deletes nothing', async () => {
    store.addSamples(HRV, buildHrvSamples(1));
    const { cursor } = await readAllPages(source);
    store.deniedTypes = [HRV, SLEEP];
    expect(await readAllPages(source, cursor)).toMatchObject({
      hasRecoveryAccess: false,
      deletedRecordIds: [],
    });
  });

  test('a corrupt anchor restarts its type', async () => {
    store.addSamples(HRV, buildHrvSamples(1));
    const { samples } = await readAllPages(source, { seriesTypes: [], states: { [HRV]: '%%' } });
    expect(listKeys(samples)).toEqual(['h0']);
  });

  test('a locked device rejects with an explanation', async () => {
    store.isLocked = true;
    await expect(source.readSince('2026-03-01')).rejects.toThrow(
      'Apple Health can’t be read while your iPhone is locked.',
    );
  });
});

describe('workouts', () => {
  test('an indoor ride keeps its timer time and distance', async () => {
    const { workouts } = await readRide({
      metadata: { HKIndoorWorkout: true },
      totalDistance: { unit: 'meters', quantity: 30_000 },
    });
    expect(workouts).toMatchObject([
      { key: 'w1', sport: 'ride', isIndoor: true, movingSec: 3300, distanceM: 30_000 },
    ]);
  });

  test('a pause lasts until its resume event, or else until the end', async () => {
    const events = [
      [1, 610],
      [2, 615],
      [3, 620],
      [5, 650],
    ].map(([type, minute]) => ({ type, ...buildInterval(minute, minute) }));
    expect((await readRide({ events })).workouts[0].pauses).toEqual([
      { startAt: '2026-06-10T10:10:00.000Z', endAt: '2026-06-10T10:15:00.000Z' },
      { startAt: '2026-06-10T10:50:00.000Z', endAt: '2026-06-10T11:00:00.000Z' },
    ]);
  });

  test('a multisport workout becomes its legs, without transitions', async () => {
    const activities = [46, 83, 13, 83, 37].map((activityType, index) => ({
      activityType,
      duration: 600,
      ...buildInterval(600 + index * 10, 610 + index * 10),
    }));
    expect((await readRide({ workoutActivityType: 82, activities })).workouts).toMatchObject([
      { key: 'w1#0', sport: 'swim', startAt: '2026-06-10T10:00:00.000Z' },
      { key: 'w1#1', sport: 'ride', startAt: '2026-06-10T10:20:00.000Z' },
      { key: 'w1#2', sport: 'run', startAt: '2026-06-10T10:40:00.000Z' },
    ]);
  });

  test('workouts are listed again when heart rate becomes readable', async () => {
    store.addSamples(HEART_RATE, [buildQuantity('r1', 610, 140)]);
    store.deniedTypes = [HEART_RATE];
    const { cursor } = await readRide();
    store.deniedTypes = [];
    expect(listKeys((await readAllPages(source, cursor)).workouts)).toEqual(['w1']);
  });

  test('samples linked to the workout are preferred to others in its time range', async () => {
    store.addSamples(CYCLING_POWER, [
      buildQuantity('p1', 610, 200, { workoutUuid: 'w1' }),
      buildQuantity('p2', 611, 90),
    ]);
    const { workouts } = await readRide();
    expect((await source.readWorkoutSeries(workouts[0])).powerW).toMatchObject([{ value: 200 }]);
  });

  test('without linked samples, another app supplies heart rate but not distance', async () => {
    store.addSamples(HEART_RATE, [buildQuantity('r1', 610, 140), buildQuantity('r2', 700, 70)]);
    store.addSamples(CYCLING_DISTANCE, [buildQuantity('d1', 610, 500)]);
    const { workouts } = await readRide({ source: 'com.example.bike' });
    expect(await source.readWorkoutSeries(workouts[0])).toMatchObject({
      hr: [{ value: 140 }],
      distanceM: [],
    });
  });
});
