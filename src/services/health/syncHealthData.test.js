import {
  createTestAdapters,
  createTestContext,
  readAllTables,
  readTable,
} from '../../../test/createTestContext';
import {
  buildPointSample,
  buildSleepSample,
  buildWorkout,
  createSyncContext,
  createSyncedContext,
  findWellnessDay,
  getLocalInstant,
} from '../../../test/health/syncFixtures';
import { openContext } from '../openContext';
import { loadHealthStatus } from './healthStatus';
import { syncHealthData } from './syncHealthData';

const EIGHT_HOUR_NIGHT = buildSleepSample('s1', 0, -2, 6);
const listSampleKeys = async (context) => (await readTable(context, 'HealthSample')).map(({ key }) => key);

afterEach(() => jest.useRealTimers());

describe('samples', () => {
  test('the first sync reads 90 days', async () => {
    const context = await createSyncedContext({
      samples: [buildPointSample('a', -90, 'weight', 70), buildPointSample('b', -91, 'weight', 70)],
    });
    expect(await listSampleKeys(context)).toEqual(['a']);
  });

  test('an edit of a stored sample that is older than 90 days replaces it', async () => {
    const context = await createSyncedContext({ samples: [buildPointSample('a', 0, 'weight', 70)] });
    context.clock.setNow(getLocalInstant(100, 9));
    await syncHealthData(context);
    // Health Connect reports the edits of records of any age.
    jest.spyOn(context.healthSource, 'readSince').mockResolvedValueOnce({
      samples: [buildPointSample('a', 0, 'weight', 71)],
      workouts: [],
      deletedRecordIds: ['a'],
    });
    await syncHealthData(context);
    expect(await readTable(context, 'HealthSample')).toMatchObject([{ key: 'a', value: 71 }]);
  });

  test('a sync after the clock was a year ahead stores the new samples', async () => {
    const context = await createSyncContext();
    context.clock.setNow(getLocalInstant(365, 9));
    await syncHealthData(context);
    context.clock.setNow(getLocalInstant(0, 9));
    context.healthSource.addSamples([EIGHT_HOUR_NIGHT]);
    await syncHealthData(context);
    expect(await listSampleKeys(context)).toEqual(['s1']);
  });

  test('syncing twice changes nothing', async () => {
    const context = await createTestContext();
    context.healthSource.setState('granted');
    context.healthSource.setIncludesWorkouts(true);
    await syncHealthData(context);
    const expectedTables = await readAllTables(context);

    expect(await syncHealthData(context)).toEqual({
      status: 'synced',
      sampleCount: 0,
      importedCount: 0,
      updatedCount: 0,
    });
    expect(await readAllTables(context)).toEqual(expectedTables);
  });

  test('two apps that each write sleep for 23:00–05:00 give 360 minutes', async () => {
    const context = await createSyncedContext({
      samples: [buildSleepSample('a', 0, -1, 5), buildSleepSample('b', 0, -1, 5, 'com.example.ring')],
    });
    expect((await findWellnessDay(context)).sleepMin).toBe(360);
  });

  test('RMSSD 35 after 30 nights of SDNN 60 does not lower the score', async () => {
    const sdnnSamples = Array.from({ length: 30 }, (_, index) =>
      buildPointSample(`h${index}`, index - 30, 'hrvSdnn', 60),
    );
    const context = await createSyncedContext({
      samples: [...sdnnSamples, buildPointSample('r', 0, 'hrvRmssd', 35), EIGHT_HOUR_NIGHT],
    });
    expect(await findWellnessDay(context)).toMatchObject({ hrvMs: 35, hrvKind: 'rmssd', recoveryScore: 100 });
  });

  test('a night that arrives two weeks late reaches its own date', async () => {
    const context = await createSyncedContext({ samples: [EIGHT_HOUR_NIGHT] });
    context.healthSource.addSamples([buildSleepSample('late', -14, -1, 6)]);
    await syncHealthData(context);
    expect((await findWellnessDay(context, '2026-12-29')).sleepMin).toBe(420);
  });

  test('a sync after six months without one leaves no gap', async () => {
    const context = await createSyncedContext();
    context.healthSource.addSamples([buildPointSample('a', 10, 'weight', 70)]);
    context.clock.setNow(new Date(getLocalInstant(180, 8)));
    await syncHealthData(context);
    expect(await listSampleKeys(context)).toEqual(['a']);
  });

  test('a sample that is deleted in the store leaves its date', async () => {
    const context = await createSyncedContext({ samples: [buildPointSample('a', -20, 'weight', 70)] });
    context.healthSource.deleteRecord('a');
    await syncHealthData(context);
    expect(await findWellnessDay(context, '2026-12-23')).toBeNull();
  });

  test('deleting a record removes all of its parts and no other record', async () => {
    const keys = ['s1#0', 's1#12', 's10#0', 's1-a'];
    const context = await createSyncedContext({ samples: keys.map((key) => buildSleepSample(key, 0, 0, 6)) });
    context.healthSource.deleteRecord('s1');
    await syncHealthData(context);
    expect(await listSampleKeys(context)).toEqual(['s1-a', 's10#0']);
  });

  test('a sample that is edited to a later date leaves its old date', async () => {
    const context = await createSyncedContext({ samples: [buildPointSample('a', -20, 'weight', 70)] });
    context.healthSource.addSamples([buildPointSample('a', -1, 'weight', 71)]);
    await syncHealthData(context);
    const weighedDays = (await readTable(context, 'WellnessDay')).filter(({ weightKg }) => weightKg);
    expect(weighedDays).toMatchObject([{ date: '2027-01-11', weightKg: 71 }]);
  });

  test('implausible samples are skipped', async () => {
    const context = await createSyncedContext({
      samples: [
        buildPointSample('a', 0, 'hrvSdnn', 0),
        buildPointSample('b', 0, 'weight', 7200),
        buildSleepSample('c', 0, -30, 6),
        buildPointSample('d', 0, 'restingHr', 48),
      ],
    });
    expect(await listSampleKeys(context)).toEqual(['d']);
  });
});

describe('permission', () => {
  test('a denial leaves synced sleep out of today and keeps the samples', async () => {
    const context = await createSyncedContext({ samples: [EIGHT_HOUR_NIGHT] });
    context.healthSource.setState('denied');

    expect((await syncHealthData(context)).status).toBe('unavailable');
    expect(await findWellnessDay(context)).toMatchObject({ sleepMin: null, band: 'unknown' });
    expect(await listSampleKeys(context)).toEqual(['s1']);
  });

  test('a new grant brings synced sleep back into today', async () => {
    const context = await createSyncedContext({ samples: [EIGHT_HOUR_NIGHT] });
    for (const state of ['denied', 'granted']) {
      context.healthSource.setState(state);
      await syncHealthData(context);
    }
    expect((await findWellnessDay(context)).sleepMin).toBe(480);
  });

  test('nothing is stored before onboarding is complete', async () => {
    const context = await openContext(createTestAdapters());
    context.healthSource.setState('granted');
    expect((await syncHealthData(context)).status).toBe('skipped');
    expect(await listSampleKeys(context)).toEqual([]);
  });
});

describe('failure', () => {
  test('a timeout says so and keeps the score of today', async () => {
    const context = await createSyncedContext({ samples: [EIGHT_HOUR_NIGHT] });
    context.healthSource.setState('slow');
    jest.useFakeTimers();

    const assertion = expect(syncHealthData(context)).rejects.toThrow(
      'Apple Health took too long to answer. Your saved data is unchanged.',
    );
    await jest.advanceTimersByTimeAsync(15_000);
    await assertion;
    expect(await findWellnessDay(context)).toMatchObject({ sleepMin: 480, recoveryScore: 100 });
  });

  test('the error of a failed read is kept until a sync succeeds', async () => {
    const context = await createSyncedContext();
    context.healthSource.setState('failing');
    await expect(syncHealthData(context)).rejects.toThrow();
    expect((await loadHealthStatus(context)).lastError).toBe(
      'Couldn’t sync with Apple Health. Your saved data is unchanged.',
    );

    context.healthSource.setState('granted');
    await syncHealthData(context);
    expect((await loadHealthStatus(context)).lastError).toBeNull();
  });

  test('each page has its own timeout', async () => {
    const context = await createSyncContext();
    const emptyPage = { samples: [], workouts: [], deletedRecordIds: [], hasRecoveryAccess: true };
    context.healthSource.readSince = async (_, { cursor }) => {
      await new Promise((resolve) => setTimeout(resolve, 10_000));
      return { ...emptyPage, cursor: cursor + 1, hasMore: cursor < 4 };
    };
    jest.useFakeTimers();

    const sync = syncHealthData(context);
    await jest.advanceTimersByTimeAsync(50_000);
    expect((await sync).status).toBe('synced');
  });

  test('a failure keeps earlier pages, and the next sync resumes from their cursor', async () => {
    const context = await createSyncContext();
    const page = { samples: [EIGHT_HOUR_NIGHT], workouts: [], deletedRecordIds: [], hasRecoveryAccess: true };
    const readSince = jest
      .spyOn(context.healthSource, 'readSince')
      .mockResolvedValueOnce({ ...page, cursor: 'page2', hasMore: true })
      .mockRejectedValue(new Error('Read failed'));

    await expect(syncHealthData(context)).rejects.toThrow();
    await expect(syncHealthData(context)).rejects.toThrow();
    expect((await findWellnessDay(context)).sleepMin).toBe(480);
    expect(readSince).toHaveBeenLastCalledWith('2026-10-14', { cursor: 'page2' });
  });
});

test('a call that overlaps a sync from before the grant still reads', async () => {
  const context = await createSyncContext({ samples: [EIGHT_HOUR_NIGHT] });
  jest.spyOn(context.healthSource, 'getPermissionStatus').mockResolvedValueOnce('denied');
  const results = await Promise.all([syncHealthData(context), syncHealthData(context)]);
  expect(results.map(({ status }) => status)).toEqual(['unavailable', 'synced']);
});

test('overlapping calls share one read', async () => {
  const context = await createSyncContext({ samples: [EIGHT_HOUR_NIGHT] });
  const readSince = jest.spyOn(context.healthSource, 'readSince');
  const results = await Promise.all([syncHealthData(context), syncHealthData(context)]);
  expect(results.map(({ sampleCount }) => sampleCount)).toEqual([1, 1]);
  expect(readSince).toHaveBeenCalledTimes(1);
});

test.each(['readSince', 'readWorkoutSeries'])(
  'a sync writes nothing after the data is deleted during %s',
  async (method) => {
    const context = await createSyncContext({ samples: [EIGHT_HOUR_NIGHT], workouts: [buildWorkout()] });
    const tableNames = Object.keys(await readAllTables(context));
    const read = context.healthSource[method];
    context.healthSource[method] = async (...parameters) => {
      await context.database.runTransaction((transaction) =>
        transaction.execAsync(tableNames.map((name) => `DELETE FROM ${name};`).join('')),
      );
      return read(...parameters);
    };

    expect((await syncHealthData(context)).status).toBe('skipped');
    expect(Object.values(await readAllTables(context)).flat()).toEqual([]);
  },
);
