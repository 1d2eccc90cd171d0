import {
  buildHealthConnectRecord,
  createHealthConnectLibrary,
} from '../../../test/health/createHealthConnectLibrary';
import { getInstant, listKeys, readAllPages } from '../../../test/health/readAllPages';
import { createHealthConnectSource } from './createHealthConnectSource';

const HRV = 'HeartRateVariabilityRmssd';
const ALL_TYPES = [
  HRV,
  'RestingHeartRate',
  'Weight',
  'SleepSession',
  'ExerciseSession',
  'HeartRate',
  'Power',
  'Distance',
];

let library, store, source;

beforeEach(async () => {
  ({ library, store } = createHealthConnectLibrary());
  store.grantedTypes = ALL_TYPES;
  source = createHealthConnectSource(library);
  await source.getPermissionStatus();
});

const buildInterval = (startMin, endMin) => ({
  startTime: getInstant(startMin),
  endTime: getInstant(endMin),
});
const buildHrv = (id, minute) =>
  buildHealthConnectRecord({ id, time: getInstant(minute), heartRateVariabilityMillis: 40 });
const buildHrvRecords = (count) => Array.from({ length: count }, (_, index) => buildHrv(`h${index}`, index));

function buildSleep(stageTypes) {
  const stages = stageTypes.map((stage, index) => ({ stage, ...buildInterval(index, index + 1) }));
  return buildHealthConnectRecord({ id: 's1', ...buildInterval(0, 480), stages });
}

function buildHeartRate(id, minutes, fields) {
  const samples = minutes.map((minute) => ({ time: getInstant(minute), beatsPerMinute: 140 }));
  return buildHealthConnectRecord({ id, ...buildInterval(minutes[0], minutes.at(-1)), samples, ...fields });
}

function readRide(fields) {
  store.addRecords('ExerciseSession', [
    buildHealthConnectRecord({
      id: 'w1',
      ...buildInterval(600, 660),
      exerciseType: 8,
      segments: [],
      ...fields,
    }),
  ]);
  return readAllPages(source);
}

const readRideSeries = async () => source.readWorkoutSeries((await readRide()).workouts[0]);

describe('permission', () => {
  test.each([1, 2])('SDK status %i is unavailable', async (sdkStatus) => {
    store.sdkStatus = sdkStatus;
    expect([await source.getPermissionStatus(), await source.requestPermission()]).toEqual([
      'unavailable',
      'unavailable',
    ]);
  });

  test('one granted type is reported as granted', async () => {
    store.grantedTypes = ['Weight'];
    expect(await source.getPermissionStatus()).toBe('granted');
  });

  test('a dismissed dialog is reported as denied', async () => {
    expect(await source.requestPermission()).toBe('denied');
  });

  test('only read access is requested, including history', async () => {
    await source.requestPermission();
    expect(library.requestPermission).toHaveBeenCalledWith(
      [...ALL_TYPES, 'ReadHealthDataHistory'].map((recordType) => ({ accessType: 'read', recordType })),
    );
  });
});

describe('samples', () => {
  test('an empty store produces one empty page', async () => {
    expect(await source.readSince('2026-03-01')).toMatchObject({ samples: [], workouts: [], hasMore: false });
  });

  test.each([
    [HRV, { heartRateVariabilityMillis: 35.5 }, 'hrvRmssd', 35.5],
    ['RestingHeartRate', { beatsPerMinute: 48 }, 'restingHr', 48],
    ['Weight', { weight: { inKilograms: 72.5, inPounds: 159.8 } }, 'weight', 72.5],
  ])('a %s record becomes a sample with a normalized instant', async (type, fields, metric, value) => {
    store.addRecords(type, [buildHealthConnectRecord({ id: 'r1', time: '2026-06-10T05:00:00Z', ...fields })]);
    const startAt = '2026-06-10T05:00:00.000Z';
    expect((await readAllPages(source)).samples).toEqual([
      { key: 'r1', metric, startAt, endAt: startAt, value, source: 'com.example.watch' },
    ]);
  });

  test.each([
    ['its asleep stages', [0, 1, 2, 3, 4, 5, 6, 7], [3, 5, 6, 7]],
    ['its unknown stages when none is asleep', [1, 0], [2]],
    ['its whole duration when it has no stages', [], [480]],
    ['nothing when every stage is awake', [1, 7], []],
  ])('a sleep session counts %s', async (_, stageTypes, expectedEndMinutes) => {
    store.addRecords('SleepSession', [buildSleep(stageTypes)]);
    expect((await readAllPages(source)).samples.map(({ endAt }) => endAt)).toEqual(
      expectedEndMinutes.map(getInstant),
    );
  });

  test.each([null, ''])(
    'several pages are read, newest first, until the token is %p',
    async (lastPageToken) => {
      store.lastPageToken = lastPageToken;
      store.addRecords(HRV, buildHrvRecords(2500));
      const keys = listKeys((await readAllPages(source)).samples);
      expect([keys.length, keys[0], keys.at(-1)]).toEqual([2500, 'h2499', 'h0']);
    },
  );

  test('the next read returns only late records, across several pages of changes', async () => {
    store.addRecords(HRV, [buildHrv('recent', 20_000)]);
    const { cursor } = await readAllPages(source);
    store.addRecords(HRV, buildHrvRecords(1500));
    expect((await readAllPages(source, cursor)).samples).toHaveLength(1500);
  });

  test('a record that is written and deleted between two reads is reported as deleted only', async () => {
    const { cursor } = await readAllPages(source);
    store.addRecords(HRV, buildHrvRecords(1));
    store.deleteRecord(HRV, 'h0');
    expect(await readAllPages(source, cursor)).toMatchObject({ samples: [], deletedRecordIds: ['h0'] });
  });

  test('an edited sleep session replaces all of its intervals', async () => {
    store.addRecords('SleepSession', [buildSleep([4, 5, 6])]);
    const { cursor } = await readAllPages(source);
    store.addRecords('SleepSession', [buildSleep([4])]);
    expect(await readAllPages(source, cursor)).toMatchObject({
      samples: [{ key: 's1#0' }],
      deletedRecordIds: ['s1'],
    });
  });

  test('an expired changes token restarts the read', async () => {
    const { cursor } = await readAllPages(source);
    store.addRecords(HRV, buildHrvRecords(1));
    store.areTokensExpired = true;
    expect(listKeys((await readAllPages(source, cursor)).samples)).toEqual(['h0']);
  });

  test('a rejected page token restarts its type on the next read', async () => {
    store.addRecords(HRV, buildHrvRecords(1));
    const states = { [HRV]: { changesToken: `${HRV}@1`, startTime: getInstant(0), pageToken: 'stale' } };
    const { cursor } = await readAllPages(source, { seriesTypes: [], states });
    expect(listKeys((await readAllPages(source, cursor)).samples)).toEqual(['h0']);
  });

  test('a partial grant without HRV and sleep reads the other types', async () => {
    store.grantedTypes = ['ExerciseSession'];
    expect(await readRide()).toMatchObject({ workouts: [{ key: 'w1' }], hasRecoveryAccess: false });
  });

  test('a type that is granted later is read from the start', async () => {
    store.addRecords(HRV, buildHrvRecords(1));
    store.grantedTypes = ['Weight'];
    const { cursor } = await readAllPages(source);
    store.grantedTypes = ALL_TYPES;
    expect(listKeys((await readAllPages(source, cursor)).samples)).toEqual(['h0']);
  });

  test('revoking every type is reported by the permission status', async () => {
    store.grantedTypes = [];
    expect(await source.getPermissionStatus()).toBe('notRequested');
  });

  test('a read that the store refuses rejects', async () => {
    library.readRecords.mockRejectedValue(
      Object.assign(new Error('Rate limited'), { code: 'SERVICE_UNAVAILABLE' }),
    );
    await expect(source.readSince('2026-03-01')).rejects.toThrow('Rate limited');
  });
});

describe('workouts', () => {
  test.each([
    [8, 'ride', false],
    [9, 'ride', true],
    [56, 'run', false],
    [57, 'run', true],
    [73, 'swim', false],
    [74, 'swim', true],
    [79, 'other', false],
  ])('exercise type %i is sport %s with isIndoor %p', async (exerciseType, sport, isIndoor) => {
    expect((await readRide({ exerciseType })).workouts).toMatchObject([{ sport, isIndoor }]);
  });

  test('pause segments become pauses, and rest segments do not', async () => {
    const segments = [
      { segmentType: 39, ...buildInterval(610, 615) },
      { segmentType: 44, ...buildInterval(620, 625) },
    ];
    expect((await readRide({ segments })).workouts[0].pauses).toEqual([
      { startAt: '2026-06-10T10:10:00.000Z', endAt: '2026-06-10T10:15:00.000Z' },
    ]);
  });

  test('power is read in watts and distance in metres', async () => {
    const interval = buildInterval(600, 660);
    const samples = [{ time: getInstant(601), power: { inWatts: 210, inKilocaloriesPerDay: 4336 } }];
    store.addRecords('Power', [buildHealthConnectRecord({ id: 'p1', ...interval, samples })]);
    store.addRecords('Distance', [
      buildHealthConnectRecord({ id: 'd1', ...interval, distance: { inMeters: 30_000, inMiles: 18.6 } }),
    ]);
    expect(await readRideSeries()).toMatchObject({
      powerW: [{ value: 210 }],
      distanceM: [{ value: 30_000 }],
    });
  });

  test('a heart rate record that starts before the workout is clipped to it', async () => {
    store.addRecords('HeartRate', [buildHeartRate('r1', [570, 610, 670])]);
    expect((await readRideSeries()).hr).toMatchObject([{ startMs: Date.parse('2026-06-10T10:10:00Z') }]);
  });

  test('heart rate of several pages is read', async () => {
    store.addRecords(
      'HeartRate',
      Array.from({ length: 1200 }, (_, index) => buildHeartRate(`r${index}`, [610])),
    );
    expect((await readRideSeries()).hr).toHaveLength(1200);
  });

  test('the app that wrote the workout supplies its heart rate when two apps have some', async () => {
    store.addRecords('HeartRate', [
      buildHeartRate('r1', [610]),
      buildHeartRate('r2', [611, 612], { source: 'com.example.ring' }),
    ]);
    expect((await readRideSeries()).hr).toMatchObject([{ source: 'com.example.watch' }]);
  });

  test('series that are not granted are empty', async () => {
    store.addRecords('HeartRate', [buildHeartRate('r1', [610])]);
    store.grantedTypes = ['ExerciseSession'];
    expect(await readRideSeries()).toEqual({ hr: [], powerW: [], distanceM: [] });
  });
});
