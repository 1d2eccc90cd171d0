import { buildTestStream } from '../../../test/builders';
import { addActivity, createTestContext, readTable } from '../../../test/createTestContext';
import { deleteActivity } from '../activities/deleteActivity';
import { updateProfile } from '../profile';
import { saveCheckIn } from '../today/checkIn';
import { refreshDerivedData } from './updateDerivedData';

async function readVo2max(context) {
  const [activity] = await readTable(context, 'Activity');
  return activity.vo2maxEst;
}

describe('DailyLoad', () => {
  test('runs from the first activity date to today', async () => {
    const context = await createTestContext();
    await addActivity(context, { avgPowerW: 250 });
    expect(await readTable(context, 'DailyLoad')).toEqual([
      { date: '2027-01-11', tss: 100, ctl: expect.closeTo(2.381), atl: expect.closeTo(14.286), tsb: 0 },
      {
        date: '2027-01-12',
        tss: 0,
        ctl: expect.closeTo(2.324),
        atl: expect.closeTo(12.245),
        tsb: expect.closeTo(-11.905),
      },
    ]);
  });

  test('extends to a new day', async () => {
    const context = await createTestContext();
    await addActivity(context, { avgPowerW: 250 });
    context.clock.setNow(new Date(2027, 0, 14, 8));
    await refreshDerivedData(context);
    expect((await readTable(context, 'DailyLoad')).at(-1).date).toBe('2027-01-14');
  });

  test('is empty after the only activity is deleted', async () => {
    const context = await createTestContext();
    const { activity } = await addActivity(context, { avgPowerW: 250 });
    await deleteActivity(context, activity.id);
    expect(await readTable(context, 'DailyLoad')).toEqual([]);
  });

  test('starts from the starting fitness', async () => {
    const context = await createTestContext();
    await addActivity(context, { avgPowerW: 250 });
    await updateProfile(context, { startingWeeklyHours: 6 });
    expect((await readTable(context, 'DailyLoad'))[0].ctl).toBeCloseTo(43.381);
  });
});

describe('recovery', () => {
  test('the band is unknown without any input', async () => {
    const [today] = await readTable(await createTestContext(), 'WellnessDay');
    expect(today).toMatchObject({ date: '2027-01-12', recoveryScore: null, band: 'unknown' });
  });

  test('the score follows TSB alone when nothing else is known', async () => {
    const context = await createTestContext();
    await addActivity(context, { avgPowerW: 250 });
    expect(await readTable(context, 'WellnessDay')).toMatchObject([{ recoveryScore: 45, band: 'easy' }]);
  });
});

describe('VO2max', () => {
  const stream = buildTestStream(600, { powerW: 300 });

  test('follows a change of the profile weight', async () => {
    const context = await createTestContext();
    await addActivity(context, { stream });
    await updateProfile(context, { weightKg: 60 });
    expect(await readVo2max(context)).toBeCloseTo(61);
  });

  test('uses a weight typed before the activity', async () => {
    const context = await createTestContext();
    await addActivity(context, { stream });
    await saveCheckIn(context, { date: '2027-01-03', changes: { weightKg: 81 } });
    expect(await readVo2max(context)).toBeCloseTo(47);
  });

  test('ignores a weight typed after the activity', async () => {
    const context = await createTestContext({ profile: { weightKg: 60 } });
    await addActivity(context, { stream });
    await saveCheckIn(context, { date: '2027-01-12', changes: { weightKg: 81 } });
    expect(await readVo2max(context)).toBeCloseTo(61);
  });
});
