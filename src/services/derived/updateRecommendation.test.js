import { createTestContext, readTable } from '../../../test/createTestContext';
import { seedToday } from '../../../test/seedToday';
import { buildCalibratedSamples, buildDailyRides, buildRide, READY_NIGHT } from '../../../test/todayFixtures';
import { saveRace } from '../race/race';
import { refreshDerivedData } from './updateDerivedData';

async function createReadyContext(activities, options) {
  const context = await createTestContext(options);
  await seedToday(context, { activities, samples: buildCalibratedSamples(READY_NIGHT) });
  return context;
}

async function readRecommendation(context) {
  return (await readTable(context, 'Recommendation'))[0];
}

test('an athlete without data gets the easy workout in the first profile sport', async () => {
  const context = await createTestContext({ profile: { sports: ['run', 'ride'] } });
  expect(await readRecommendation(context)).toMatchObject({
    sport: 'run',
    zone: 2,
    durationMin: 45,
    targetTss: 20,
  });
});

test('the cap is 1.2 times the mean TSS of the 7 days before today', async () => {
  const context = await createReadyContext([buildRide(8), buildRide(7), buildRide(6), buildRide(0)]);
  expect(await readRecommendation(context)).toMatchObject({ zone: 4, targetTss: expect.closeTo(34.29, 2) });
});

test('days before the first activity count as the starting weekly hours', async () => {
  const context = await createReadyContext([buildRide(2)], { profile: { startingWeeklyHours: 5 } });
  // 5 days of 35 TSS, one of 100 and one of 0.
  expect((await readRecommendation(context)).targetTss).toBeCloseTo(47.14, 2);
});

test('the sport ignores activities from 14 days ago', async () => {
  const activities = [buildRide(15), buildRide(14), { ...buildRide(13), sport: 'swim' }];
  expect((await readRecommendation(await createReadyContext(activities))).sport).toBe('swim');
});

test('a new day replaces the row', async () => {
  const context = await createTestContext();
  context.clock.setNow(new Date(2027, 0, 13, 0, 1));
  await refreshDerivedData(context);
  expect(await readTable(context, 'Recommendation')).toMatchObject([{ date: '2027-01-13' }]);
});

describe('with a steady 49 TSS a day', () => {
  async function recommendBeforeRace(date) {
    const context = await createReadyContext(buildDailyRides(7, 175), {
      profile: { startingWeeklyHours: 7 },
    });
    await saveRace(context, { name: 'Spring 10K', date });
    return readRecommendation(context);
  }

  test('a race in 7 days lowers the target and the reason says so', async () => {
    // TSB on race day is 0.505 × (49 − daily TSS), and the plan aims at 9.8.
    expect(await recommendBeforeRace('2027-01-19')).toMatchObject({
      targetTss: expect.closeTo(29.6, 1),
      reason: expect.stringContaining('Your race taper lowers the workout.'),
    });
  });

  test('a race in 30 days changes nothing', async () => {
    expect((await recommendBeforeRace('2027-02-11')).targetTss).toBeCloseTo(58.2, 1);
  });
});
