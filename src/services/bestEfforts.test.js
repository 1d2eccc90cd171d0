import { buildRecording } from '../../test/buildRecording';
import { addActivity } from '../../test/createTestContext';
import { setUpTestContext } from '../../test/setUpTestContext';
import { replaceWellnessInputs } from '../database/wellnessRepository';
import { saveActivity } from './activities/saveActivity';
import { loadActivityEfforts, loadRangeEfforts } from './bestEfforts';

const context = setUpTestContext();

async function addRecording(columns, options) {
  const { activity } = await addActivity(context, buildRecording(columns, { movingSec: 1500, ...options }));
  return activity.id;
}

function storeWeights(weightsByDate) {
  const days = Object.entries(weightsByDate).map(([date, weightKg]) => ({ date, weightKg }));
  return context.database.runTransaction((transaction) =>
    replaceWellnessInputs(transaction, days[0].date, days),
  );
}

const switchOffPower = (activityId) =>
  saveActivity(context, { activityId, changes: { isPowerIgnored: true } });
const findRow = (comparison, target) => comparison.find((row) => row.target === target);

async function loadFiveMinuteRow(activityId, measure = 'watts') {
  return findRow((await loadActivityEfforts(context, activityId)).powerCurve[measure], 300);
}

describe('loadActivityEfforts', () => {
  test('compares with a ride 90 days earlier but not with one 91 days earlier', async () => {
    await addRecording({ powerW: 300 }, { date: '2026-10-12' });
    const recentId = await addRecording({ powerW: 240 }, { date: '2026-10-13' });
    expect(await loadFiveMinuteRow(await addRecording({ powerW: 250 }))).toMatchObject({
      current: { value: 250 },
      reference: { value: 240, activityId: recentId, localDate: '2026-10-13' },
      newBest: 'recent',
    });
  });

  test('ignores later rides', async () => {
    await addRecording({ powerW: 200 }, { date: '2027-01-01' });
    const activityId = await addRecording({ powerW: 250 }, { date: '2027-01-05' });
    await addRecording({ powerW: 300 });
    expect(await loadFiveMinuteRow(activityId)).toMatchObject({
      reference: { value: 200 },
      newBest: 'allTime',
    });
  });

  test('marks nothing on the first ride', async () => {
    const { powerCurve } = await loadActivityEfforts(context, await addRecording({ powerW: 250 }));
    expect(powerCurve.watts.map(({ newBest }) => newBest)).toEqual(Array(12).fill(null));
  });

  test('never compares a ride with run power', async () => {
    await addRecording({ powerW: 350 }, { sport: 'run', date: '2027-01-05' });
    expect((await loadFiveMinuteRow(await addRecording({ powerW: 250 }))).reference).toBeNull();
  });

  test('divides each effort by the weight on its own date', async () => {
    await addRecording({ powerW: 240 }, { date: '2027-01-05' });
    const activityId = await addRecording({ powerW: 300 });
    await storeWeights({ '2026-06-01': 80, '2027-01-11': 75 });
    expect(await loadFiveMinuteRow(activityId, 'wattsPerKg')).toMatchObject({
      current: { value: 4 },
      reference: { value: 3 },
    });
  });

  test('uses the profile weight without an earlier measurement', async () => {
    expect((await loadFiveMinuteRow(await addRecording({ powerW: 280 }), 'wattsPerKg')).current.value).toBe(
      4,
    );
  });

  test('has no power curve when power is switched off', async () => {
    const activityId = await addRecording({ powerW: 250 });
    await switchOffPower(activityId);
    expect((await loadActivityEfforts(context, activityId)).powerCurve).toBeNull();
  });

  test('lists only the distances that the run reached', async () => {
    await addRecording({ speedMps: 4 }, { sport: 'run', date: '2027-01-05', movingSec: 3000 });
    const activityId = await addRecording({ speedMps: 5 }, { sport: 'run' });
    expect((await loadActivityEfforts(context, activityId)).bestTimes).toMatchObject([
      { target: 1000, current: { value: 200 }, reference: { value: 250 }, newBest: 'allTime' },
      { target: 5000, current: { value: 1000 }, reference: { value: 1250 }, newBest: 'allTime' },
    ]);
  });

  test('keeps the times of a run whose power is switched off', async () => {
    const activityId = await addRecording({ speedMps: 5, powerW: 300 }, { sport: 'run' });
    await switchOffPower(activityId);
    expect((await loadActivityEfforts(context, activityId)).bestTimes).toHaveLength(2);
  });

  test('resolves no efforts for an unknown activityId', async () => {
    expect(await loadActivityEfforts(context, 'unknown')).toEqual({ powerCurve: null, bestTimes: null });
  });
});

describe('loadRangeEfforts', () => {
  const loadJanuary = () => loadRangeEfforts(context, '2027-01-01', '2027-01-12');

  test('compares the range with all time', async () => {
    await addRecording({ powerW: 300 }, { date: '2026-12-31' });
    await addRecording({ powerW: 250 }, { date: '2027-01-01' });
    expect(findRow((await loadJanuary()).powerCurves[0].watts, 1200)).toMatchObject({
      current: { value: 250, localDate: '2027-01-01' },
      reference: { value: 300, localDate: '2026-12-31' },
    });
  });

  test('has one curve for rides and one for runs', async () => {
    await addRecording({ powerW: 250 });
    await addRecording({ powerW: 350 }, { sport: 'run' });
    await addRecording({ powerW: 400 }, { sport: 'other' });
    const { powerCurves } = await loadJanuary();
    expect(powerCurves.map(({ sport, watts }) => [sport, watts[0].reference.value])).toEqual([
      ['ride', 250],
      ['run', 350],
    ]);
  });

  test('leaves out a ride whose power is switched off', async () => {
    await addRecording({ powerW: 250 }, { date: '2027-01-05' });
    await switchOffPower(await addRecording({ powerW: 900 }));
    expect((await loadJanuary()).powerCurves[0].watts[0].reference.value).toBe(250);
  });

  test('keeps all-time run times when the range has no run', async () => {
    await addRecording({ speedMps: 4 }, { sport: 'run', date: '2026-05-01' });
    expect(findRow((await loadJanuary()).bestTimes, 5000)).toMatchObject({
      current: null,
      reference: { value: 1250 },
    });
  });

  test('resolves no efforts for manual entries', async () => {
    await addActivity(context, { avgPowerW: 250 });
    expect(await loadJanuary()).toEqual({ powerCurves: [], bestTimes: [] });
  });
});
