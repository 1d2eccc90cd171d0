import { createTestContext } from '../../../test/createTestContext';
import { seedToday } from '../../../test/seedToday';
import { buildCalibratedSamples, buildDailyRides, buildRide, READY_NIGHT } from '../../../test/todayFixtures';
import { syncHealthData } from '../health/syncHealthData';
import { saveRace } from '../race/race';
import { loadToday } from './loadToday';

async function loadSeededToday(seed, options) {
  const context = await createTestContext(options);
  await seedToday(context, seed);
  return loadToday(context);
}

function matchLoad(ctl, atl, tsb) {
  return { ctl: expect.closeTo(ctl, 1), atl: expect.closeTo(atl, 1), tsb: expect.closeTo(tsb, 1) };
}

describe('load', () => {
  test('is zero without an activity', async () => {
    const { load } = await loadSeededToday({});
    expect(load).toMatchObject({
      hasActivities: false,
      startOfDay: { ctl: 0, atl: 0, tsb: 0 },
      change: null,
    });
  });

  test('starts from 49 with 7 starting weekly hours', async () => {
    const { load } = await loadSeededToday({}, { profile: { startingWeeklyHours: 7 } });
    expect(load.startOfDay).toEqual({ ctl: 49, atl: 49, tsb: 0 });
  });

  test('is CTL 2.4, ATL 14.3 and TSB −11.9 on the day after 100 TSS', async () => {
    const { load } = await loadSeededToday({ activities: [buildRide(1)] });
    expect(load.startOfDay).toEqual(matchLoad(2.4, 14.3, -11.9));
  });

  test('changes against the start of yesterday', async () => {
    const { load } = await loadSeededToday({ activities: [buildRide(2)] });
    expect(load.change).toEqual(matchLoad(-0.06, -2.04, 1.98));
  });

  test('counts an activity of today in afterTraining only', async () => {
    const { load } = await loadSeededToday({ activities: [buildRide(0)] });
    expect(load).toMatchObject({
      startOfDay: matchLoad(0, 0, 0),
      afterTraining: matchLoad(2.4, 14.3, -11.9),
    });
  });

  test('has 21 days of history, which never include the starting load of an older series', async () => {
    const { load } = await loadSeededToday({ activities: [buildRide(21)] });
    expect(load.history).toHaveLength(21);
    expect(load.history[0]).toEqual(matchLoad(2.4, 14.3, -11.9));
  });

  test('has both warnings after 5 days of 100 TSS', async () => {
    const { load } = await loadSeededToday({ activities: buildDailyRides(5) });
    expect(load).toMatchObject({ warnings: ['highFatigue', 'overtraining'], historyDayCount: 5 });
  });
});

describe('recovery', () => {
  const samples = buildCalibratedSamples(READY_NIGHT);

  test('has no TSB without an activity', async () => {
    const { recovery } = await loadSeededToday({ samples });
    expect(recovery).toMatchObject({ score: 100, tsb: null, hrvBaseline: { meanMs: 60 } });
  });

  test('comes from TSB only once permission is denied', async () => {
    const context = await createTestContext();
    await seedToday(context, { samples, activities: [buildRide(1)] });
    context.healthSource.setState('denied');
    await syncHealthData(context);
    expect((await loadToday(context)).recovery).toMatchObject({
      score: 45,
      inputs: { hrv: null, sleep: null },
    });
  });
});

test('unratedActivities goes back 7 days', async () => {
  const { unratedActivities } = await loadSeededToday({
    activities: [buildRide(8, null), buildRide(7, null), buildRide(1)],
  });
  expect(unratedActivities).toMatchObject([{ localDate: '2027-01-05' }]);
});

test.each([
  ['2027-01-12', 'Spring 10K'],
  ['2027-01-13', null],
])('with a race on %s, raceName is %s', async (date, expectedName) => {
  const context = await createTestContext();
  await saveRace(context, { name: 'Spring 10K', date });
  expect((await loadToday(context)).raceName).toBe(expectedName);
});
