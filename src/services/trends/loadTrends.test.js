import { buildTestStream } from '../../../test/builders';
import { addActivity, createTestContext } from '../../../test/createTestContext';
import { buildPointSample, createSyncContext, getLocalInstant } from '../../../test/health/syncFixtures';
import { syncHealthData } from '../health/syncHealthData';
import { loadTrends } from './loadTrends';

// Today is Tuesday 12 January 2027. By default an activity is a one-hour ride of 100 TSS.
function buildRide(dayOffset, overrides) {
  return { startAt: getLocalInstant(dayOffset, 10), avgPowerW: 250, ...overrides };
}

function buildRecording(dayOffset, sport, columns) {
  const stream = buildTestStream(600, columns);
  return {
    source: 'fit',
    externalKey: `${sport}${dayOffset}`,
    sport,
    startAt: getLocalInstant(dayOffset, 10),
    stream,
  };
}

async function loadTrendsOf(activities, { followsLastActivity, profile } = {}) {
  const context = await createTestContext({ profile });
  for (const activity of activities) await addActivity(context, activity);
  return loadTrends(context, 'sixWeeks', followsLastActivity);
}

async function loadRecoveryOf(samples) {
  const context = await createSyncContext({ samples });
  await syncHealthData(context);
  return (await loadTrends(context, 'sixWeeks')).recovery;
}

describe('the range', () => {
  test.each([
    ['sixWeeks', '2026-12-02'],
    ['threeMonths', '2026-10-14'],
    ['oneYear', '2026-01-13'],
  ])('%s runs from %s to today', async (rangeName, expectedFromDate) => {
    const { dates } = await loadTrends(await createTestContext(), rangeName);
    expect([dates[0], dates.at(-1)]).toEqual([expectedFromDate, '2027-01-12']);
  });

  test('has no last activity in an empty app', async () => {
    expect(await loadTrendsOf([])).toMatchObject({ lastActivityDate: null, hasActivities: false });
  });

  test('includes an activity on its first date', async () => {
    expect(await loadTrendsOf([buildRide(-41)])).toMatchObject({ hasActivities: true });
  });

  test('reports the date of an older last activity', async () => {
    expect(await loadTrendsOf([buildRide(-42)])).toMatchObject({
      lastActivityDate: '2026-12-01',
      hasActivities: false,
    });
  });

  test('ends on an older last activity with followsLastActivity', async () => {
    const trends = await loadTrendsOf([buildRide(-42)], { followsLastActivity: true });
    expect(trends).toMatchObject({ toDate: '2026-12-01', hasActivities: true });
  });

  test('ends today with followsLastActivity when the last activity is recent', async () => {
    const trends = await loadTrendsOf([buildRide(-3)], { followsLastActivity: true });
    expect(trends.toDate).toBe('2027-01-12');
  });
});

test('the load is null before the first activity, then that of the end of each day', async () => {
  const { load } = await loadTrendsOf([buildRide(-1)]);
  expect(load.ctl.slice(-3)).toEqual([null, expect.closeTo(2.381), expect.closeTo(2.324)]);
});

describe('weekly TSS', () => {
  test('is summed by sport, in weeks from Monday to Sunday', async () => {
    const run = { startAt: getLocalInstant(-3, 10), sport: 'run', rpe: 5 };
    const { weeklyTss } = await loadTrendsOf([buildRide(-8), buildRide(-2), buildRide(-1), run]);
    expect(weeklyTss).toEqual([
      { sport: 'ride', values: [0, 0, 0, 0, 0, 200, 100] },
      { sport: 'run', values: [0, 0, 0, 0, 0, 25, 0] },
    ]);
  });

  test('has a whole first week', async () => {
    const { weekStartDates, weeklyTss } = await loadTrendsOf([buildRide(-43), buildRide(-41)]);
    expect([weekStartDates[0], weeklyTss[0].values[0]]).toEqual(['2026-11-30', 200]);
  });

  test('averages the finished weeks since the first activity', async () => {
    const { averageWeeklyTss } = await loadTrendsOf([buildRide(-10), buildRide(-1)]);
    expect(averageWeeklyTss).toBe(50);
  });

  test('has no average during the first week', async () => {
    expect((await loadTrendsOf([buildRide(-1)])).averageWeeklyTss).toBeNull();
  });
});

describe('time in zones', () => {
  const getCurrentWeek = ({ weeklyZoneSec }) => weeklyZoneSec.map((weeklySec) => weeklySec.at(-1));

  test('counts a ride with power and heart rate once, by power', async () => {
    const trends = await loadTrendsOf([buildRecording(-1, 'ride', { powerW: 250, hr: 140 })]);
    expect(getCurrentWeek(trends)).toEqual([0, 0, 0, 600, 0]);
  });

  test('counts a run by heart rate', async () => {
    const trends = await loadTrendsOf([buildRecording(-1, 'run', { powerW: 250, hr: 140 })]);
    expect(getCurrentWeek(trends)).toEqual([0, 600, 0, 0, 0]);
  });

  test('is empty without a recorded activity', async () => {
    expect((await loadTrendsOf([buildRide(-1)])).weeklyZoneSec).toEqual([]);
  });
});

test('VO2max carries an estimate from before the range until it expires', async () => {
  const { vo2max } = await loadTrendsOf([buildRecording(-68, 'ride', { powerW: 280 })]);
  expect(vo2max).toEqual([{ sport: 'ride', values: [expect.closeTo(50.2), ...Array(41).fill(null)] }]);
});

describe('ramp rate', () => {
  test('is that of each Sunday, and of today in the current week', async () => {
    const { rampRates } = await loadTrendsOf([buildRide(-2)]);
    expect(rampRates.slice(-3)).toEqual([null, expect.closeTo(2.381), expect.closeTo(2.269)]);
  });

  test('does not count the starting fitness as a rise', async () => {
    const { rampRates } = await loadTrendsOf([buildRide(-2)], { profile: { startingWeeklyHours: 6 } });
    expect(rampRates.at(-2)).toBeCloseTo(1.381);
  });
});

describe('recovery', () => {
  test('is null when the score comes from form alone', async () => {
    expect((await loadTrendsOf([buildRide(-1)])).recovery).toBeNull();
  });

  test('leaves a gap for a day without a value', async () => {
    const samples = [buildPointSample('a', -2, 'restingHr', 48), buildPointSample('b', 0, 'restingHr', 52)];
    expect((await loadRecoveryOf(samples)).restingHr.values.slice(-3)).toEqual([48, null, 52]);
  });

  test('never judges one kind of HRV by the normal range of another', async () => {
    const sdnnSamples = [-8, -7, -6, -5, -4, -3, -2, -1].map((dayOffset) =>
      buildPointSample(`sdnn${dayOffset}`, dayOffset, 'hrvSdnn', 60),
    );
    const { hrvSeries } = await loadRecoveryOf([
      ...sdnnSamples,
      buildPointSample('rmssd', 0, 'hrvRmssd', 35),
    ]);
    expect(
      hrvSeries.map(({ kind, values, lowerValues }) => [kind, values.slice(-2), lowerValues.slice(-2)]),
    ).toEqual([
      ['sdnn', [60, null], [60, null]],
      ['rmssd', [null, 35], [null, null]],
    ]);
  });
});
